import {
  drawBetween,
  drawOne,
  mean,
  type Random,
} from '../../../entities/Task/model';
import {distance, distanceToPath, resample, type Point} from './geometry';

/** Sizes are layout pixels, and the same on every phone so that runs compare. */
export const FIELD = {width: 288, height: 360};

/** The radius of a dot, and half the width of a lane. */
export const TARGET_RADIUS = 22;

export const FIELD_CENTRE: Point = {x: FIELD.width / 2, y: FIELD.height / 2};

const EDGE_MARGIN = TARGET_RADIUS + 12;
const DOT_SPACING = 140;
const DOT_HEADINGS = 72;
const LANE_LENGTH = 220;
// More than the lane's half width, so a straight swipe leaves the lane.
const LANE_SWING = 32;
const LANE_SEGMENTS = 32;
const STROKE_STEP = 4;

export interface Verdict {
  hit: boolean;
  deviation: number;
}

/** A fixed distance and size keep every tap equally hard (Fitts, 1954). */
export function drawNextDot(previous: Point, random: Random): Point {
  const places = Array.from({length: DOT_HEADINGS}, (_, index) => {
    const heading = (2 * Math.PI * index) / DOT_HEADINGS;
    return {
      x: previous.x + DOT_SPACING * Math.cos(heading),
      y: previous.y + DOT_SPACING * Math.sin(heading),
    };
  });
  const inside = places.filter(
    ({x, y}) =>
      Math.min(x, y, FIELD.width - x, FIELD.height - y) >= EDGE_MARGIN,
  );
  return drawOne(inside, random);
}

/** The centre line of an S-shaped lane, turned and mirrored at random. */
export function drawLane(random: Random): Point[] {
  const heading = drawBetween(0, 2 * Math.PI, random);
  const swing = drawOne([LANE_SWING, -LANE_SWING], random);
  const [cos, sin] = [Math.cos(heading), Math.sin(heading)];
  return Array.from({length: LANE_SEGMENTS + 1}, (_, index) => {
    const share = index / LANE_SEGMENTS;
    const along = (share - 0.5) * LANE_LENGTH;
    const across = swing * Math.sin(2 * Math.PI * share);
    return {
      x: FIELD_CENTRE.x + along * cos - across * sin,
      y: FIELD_CENTRE.y + along * sin + across * cos,
    };
  });
}

export function judgeTap(touch: Point, dot: Point): Verdict {
  const deviation = distance(touch, dot);
  return {hit: deviation <= TARGET_RADIUS, deviation};
}

/** A hit runs from the lane's start to its end without leaving it. */
export function judgeStroke(
  stroke: readonly Point[],
  lane: readonly Point[],
): Verdict {
  const deviations = resample(stroke, STROKE_STEP).map(point =>
    distanceToPath(point, lane),
  );
  const hit =
    judgeTap(stroke[0], lane[0]).hit &&
    judgeTap(stroke[stroke.length - 1], lane[lane.length - 1]).hit &&
    deviations.every(deviation => deviation <= TARGET_RADIUS);
  return {hit, deviation: mean(deviations)};
}
