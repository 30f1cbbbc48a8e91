import {isSideFace} from '../phases/layers';
import type {Layers} from '../phases/layers';
import {isHome} from '../tracking/places';
import type {Trace} from '../tracking/trace';
import type {TimeSource} from '../types';
import type {Split} from './timeNote';
import type {TurnTime} from './turnTimes';

/** The turns of one phase. */
export interface TurnRange {
  readonly phase: number;
  readonly firstTurn: number;
  readonly endTurn: number;
  readonly isMidTurn: boolean;
}

/** Times a phase that starts at `startMs`. The caller keeps it in the solve. */
export interface Clock {
  readonly source: TimeSource;
  endMs(range: TurnRange, startMs: number): number;
  recognitionMs(range: TurnRange, startMs: number): number | null;
}

export function estimatingClock(timeMs: number, turnCount: number): Clock {
  return {
    source: 'estimated',
    endMs: ({endTurn}) => Math.round((timeMs * endTurn) / (turnCount || 1)),
    recognitionMs: () => null,
  };
}

export function splitsClock(splits: readonly Split[]): Clock {
  return {
    source: 'typed',
    endMs: ({phase}, startMs) => startMs + (splits[phase]?.durationMs ?? 0),
    recognitionMs: ({phase}) => splits[phase]?.recognitionMs ?? null,
  };
}

/**
 * Recognition lasts until the first turn of a side face, since turns of the top
 * and bottom layers are made while still looking. The cross has inspection.
 */
export function measuringClock(
  times: readonly TurnTime[],
  {turns, end}: Trace,
  layers: Layers,
  timeMs: number,
): Clock {
  // The turn that solves the cube also takes the time to stop the timer.
  const solvingTurn = isHome(end.places) ? turns.length : null;
  return {
    source: 'measured',
    endMs: ({endTurn, isMidTurn}) =>
      endTurn === solvingTurn
        ? timeMs
        : (times[endTurn - 1]?.[isMidTurn ? 'firstMs' : 'lastMs'] ?? 0),
    recognitionMs({phase, firstTurn, endTurn}, startMs) {
      if (phase === 0 || firstTurn === endTurn) {
        return 0;
      }
      const looking = turns
        .slice(firstTurn, endTurn)
        .findIndex(({face}) => isSideFace(face, layers));
      return times[firstTurn + Math.max(0, looking)].firstMs - startMs;
    },
  };
}
