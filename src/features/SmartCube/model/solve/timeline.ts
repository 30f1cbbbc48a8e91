import {fitClock} from '../clockFit';
import type {CubeTurn} from '../connection/types';

/** Stands in for the solver's own pace when no two turns show it. */
const USUAL_GAP_MS = 150;

function medianGap(times: readonly (number | null)[]): number {
  const gaps = times
    .flatMap((ms, i) => {
      const earlier = times[i - 1] ?? null;
      return ms === null || earlier === null ? [] : ms - earlier;
    })
    .sort((a, b) => a - b);
  return gaps[gaps.length >> 1] ?? USUAL_GAP_MS;
}

/**
 * Evenly between timed neighbours, or at the solver's pace beside just one,
 * within what the reports before and after it allow.
 */
function guessTime(
  times: readonly (number | null)[],
  index: number,
  {notBeforeMs, atMs}: CubeTurn,
): number {
  let earlier = index;
  let later = index;
  while (times[earlier] === null) {
    earlier--;
  }
  while (times[later] === null) {
    later++;
  }
  const from = times[earlier] ?? null;
  const to = times[later] ?? null;
  const gap =
    from !== null && to !== null
      ? (to - from) / (later - earlier)
      : medianGap(times);
  const guess =
    from === null
      ? (to ?? Infinity) - (later - index) * gap
      : from + (index - earlier) * gap;
  return Math.min(Math.max(guess, notBeforeMs), atMs, to ?? Infinity);
}

/** Each turn's time in whole ms from the first, never going backwards. */
export function timeTurns(turns: readonly CubeTurn[]): number[] {
  const fit = fitClock(turns);
  const measured = turns.map(({cubeMs, arrivalMs, atMs}) =>
    cubeMs === null ? arrivalMs : (fit?.(cubeMs) ?? atMs),
  );
  let latest = -Infinity;
  const times = turns.map((turn, i) => {
    latest = Math.max(latest, measured[i] ?? guessTime(measured, i, turn));
    return latest;
  });
  return times.map(ms => Math.round(ms - times[0]));
}
