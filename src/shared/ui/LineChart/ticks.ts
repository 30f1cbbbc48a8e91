/** 1, 2, 5, 10, 20, 50 and so on. */
const DECIMAL_STEPS = Array.from(
  {length: 48},
  (_, at) => [1, 2, 5][at % 3] * 10 ** Math.floor(at / 3),
);

/**
 * At most `most` round values, evenly spaced, that enclose `low` to `high`.
 * `steps` are the spacings that read well in the axis's unit, smallest first.
 */
export function ticksAround(
  low: number,
  high: number,
  most: number,
  steps: readonly number[] = DECIMAL_STEPS,
): number[] {
  const gapsAt = (size: number): number =>
    Math.ceil(high / size) - Math.floor(low / size);
  const step =
    steps.find(size => gapsAt(size) < most) ?? steps[steps.length - 1];
  if (gapsAt(step) === 0) {
    return low === 0 ? [0, step] : [low - step, low, low + step];
  }
  const first = Math.floor(low / step);
  return Array.from({length: gapsAt(step) + 1}, (_, at) => (first + at) * step);
}
