export interface ChartPoint {
  x: number;
  y: number;
}

/**
 * At most `limit` of the points, in order: the lowest and the highest of each
 * stretch, so that no best or worst value is lost.
 */
export function thin(
  points: readonly ChartPoint[],
  limit: number,
): readonly ChartPoint[] {
  if (points.length <= limit) {
    return points;
  }
  const stretches = Math.floor(limit / 2);
  const kept: ChartPoint[] = [];
  for (let stretch = 1, at = 0; stretch <= stretches; stretch++) {
    const end = Math.floor((stretch * points.length) / stretches);
    let low = at;
    let high = at;
    for (; at < end; at++) {
      if (points[at].y < points[low].y) {
        low = at;
      } else if (points[at].y >= points[high].y) {
        high = at;
      }
    }
    kept.push(points[Math.min(low, high)], points[Math.max(low, high)]);
  }
  return kept;
}
