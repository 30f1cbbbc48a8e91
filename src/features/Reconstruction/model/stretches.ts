import type {Move} from '../../../entities/Cube/model';
import {PHASE_NAMES} from '../../../entities/Solve/model';
import {clamp} from '../../../shared/lib';
import type {StepEnd} from './phases/stepEnd';
import type {Clock} from './timing/clocks';
import type {Turn} from './tracking/trace';
import type {Stretch} from './types';

type Boundary = Pick<StepEnd, 'turn' | 'isMidTurn'>;

export function turnsPerSecond(turns: number, ms: number): number | null {
  return turns > 0 && ms > 0 ? (turns * 1000) / ms : null;
}

/**
 * Cuts the solve at the boundaries. A rotation goes with the turn after it, and
 * the last stretch runs to the end, so that moves and times both add up.
 */
export function cutIntoStretches(
  boundaries: readonly Boundary[],
  moves: readonly Move[],
  turns: readonly Turn[],
  clock: Clock,
  timeMs: number,
): Stretch[] {
  let firstTurn = 0;
  let firstMove = 0;
  let startMs = 0;
  return boundaries.map(({turn: endTurn, isMidTurn}, phase) => {
    const range = {phase, firstTurn, endTurn, isMidTurn};
    const endMove =
      endTurn === turns.length
        ? moves.length
        : (turns[endTurn - 1]?.moveIndex ?? -1) + 1;
    const endMs =
      phase === boundaries.length - 1
        ? timeMs
        : clamp(clock.endMs(range, startMs), startMs, timeMs);
    const durationMs = endMs - startMs;
    const lookedMs = clock.recognitionMs(range, startMs);
    const recognitionMs = lookedMs && clamp(lookedMs, 0, durationMs);
    const turningMs = durationMs - (recognitionMs ?? 0);
    const stretch: Stretch = {
      name: PHASE_NAMES[phase],
      startMs,
      endMs,
      stmCount: endTurn - firstTurn,
      moves: moves.slice(firstMove, endMove),
      firstMove,
      endMove,
      recognitionMs,
      executionMs: recognitionMs === null ? null : turningMs,
      tps: turnsPerSecond(endTurn - firstTurn, turningMs),
    };
    firstTurn = endTurn;
    firstMove = endMove;
    startMs = endMs;
    return stretch;
  });
}
