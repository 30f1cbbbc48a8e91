import type {StepEnd} from './stepEnd';

/** A planned xxcross can take this long, so a shorter start proves nothing. */
const LONGEST_OPENING = 25;
/** Shares of the solve's turns. */
const LATE_CROSS = 0.45;
const LATE_SECOND_PAIR = 0.85;

/**
 * Other methods build their blocks before the cross is whole, or leave most of
 * the first two layers to the last few turns.
 */
export function isCfop(ends: readonly StepEnd[], turnCount: number): boolean {
  const [cross, , secondPair, , lastPair] = ends;
  if (!lastPair || secondPair.turn <= LONGEST_OPENING) {
    return true;
  }
  const latest = secondPair === cross ? LATE_CROSS : LATE_SECOND_PAIR;
  return secondPair.turn <= latest * turnCount;
}
