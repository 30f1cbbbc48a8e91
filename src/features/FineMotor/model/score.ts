import {mean, type TaskOutcome} from '../../../entities/Task/model';
import type {Try} from './round';
import {TARGET_RADIUS} from './targets';

// Where the scale ends. These are the app's choice, not norms.
const FULL_PACE_TAPS = 45;
const FULL_PACE_TRACES = 12;

export function scoreMotor(
  taps: readonly Try[],
  traces: readonly Try[],
): TaskOutcome<'motor'> {
  const tries = [...taps, ...traces];
  const tapHits = taps.filter(({hit}) => hit).length;
  const traceHits = traces.filter(({hit}) => hit).length;
  const hits = tapHits + traceHits;
  const meanDeviationPx = mean(tries.map(({deviation}) => deviation));
  const pace = mean([
    Math.min(1, tapHits / FULL_PACE_TAPS),
    Math.min(1, traceHits / FULL_PACE_TRACES),
  ]);
  const accuracy = mean(tries.map(({hit}) => Number(hit)));
  const precision = 1 - Math.min(1, meanDeviationPx / TARGET_RADIUS) / 2;
  return {
    score: 100 * pace * accuracy * precision,
    metrics: {
      hits,
      misses: tries.length - hits,
      tapHits,
      traceHits,
      meanDeviationPx,
      meanResponseMs: mean(taps.slice(1).map(({at}, i) => at - taps[i].at)),
    },
  };
}
