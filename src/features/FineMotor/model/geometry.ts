import {clamp} from '../../../shared/lib';

export interface Point {
  x: number;
  y: number;
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function between(a: Point, b: Point, share: number): Point {
  return {x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share};
}

function distanceToSegment(point: Point, a: Point, b: Point): number {
  const along =
    ((point.x - a.x) * (b.x - a.x) + (point.y - a.y) * (b.y - a.y)) /
    distance(a, b) ** 2;
  return distance(point, between(a, b, clamp(along, 0, 1)));
}

export function distanceToPath(point: Point, path: readonly Point[]): number {
  return Math.min(
    ...path.slice(1).map((end, i) => distanceToSegment(point, path[i], end)),
  );
}

/** A point every `step` along a stroke, however often the screen sampled it. */
export function resample(stroke: readonly Point[], step: number): Point[] {
  const points = [stroke[0]];
  let next = step;
  for (let i = 1; i < stroke.length; i++) {
    const length = distance(stroke[i - 1], stroke[i]);
    for (; next <= length; next += step) {
      points.push(between(stroke[i - 1], stroke[i], next / length));
    }
    next -= length;
  }
  return points;
}
