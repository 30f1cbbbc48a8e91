import {drawBetween, drawMany, type Random} from '../../../entities/Task/model';

/** The fan's lines, numbered from the left. */
export const FAN_LINES = Array.from({length: 15}, (_, index) => index + 1);

/** Lengths are fractions of the fan's radius. */
export interface AngleItem {
  line: number;
  length: number;
  /** How far the line sits to one side, so that its place gives nothing away. */
  shift: number;
}

/** The unit vector of a fan line, in screen coordinates (y grows downward). */
export function directionOf(line: number): {x: number; y: number} {
  const angle = (Math.PI * (line - 1)) / (FAN_LINES.length - 1);
  return {x: -Math.cos(angle), y: -Math.sin(angle)};
}

/** Every line comes once, so that no run is easier than another. */
export function drawAngleItems(random: Random): AngleItem[] {
  return drawMany(FAN_LINES, FAN_LINES.length, random).map(line => ({
    line,
    length: drawBetween(0.4, 0.6, random),
    shift: drawBetween(-0.7, 0.7, random),
  }));
}
