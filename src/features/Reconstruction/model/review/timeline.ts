import {isRotation} from '../../../../entities/Cube/model';
import {clamp} from '../../../../shared/lib';
import type {Reconstruction} from '../types';
import {phaseLines} from './breakdown';

/** When each move is seen to turn, on the solve's clock. */
export type Timeline = readonly {fromMs: number; toMs: number}[];

/** The longest that a turn takes to play. Any more time before it is a pause. */
export const TURN_MS = 220;

/** A move with no timestamp gets an even share of its phase's execution. */
export function timelineOf(result: Reconstruction, timeMs: number): Timeline {
  const {moves, timeSource} = result;
  const lines = phaseLines(result);
  const firstTurn = moves.findIndex(move => !isRotation(move));

  function finishOf(index: number): number {
    if (index < firstTurn) {
      // Rotations during inspection play before the clock starts.
      return (index - firstTurn) * 2 * TURN_MS;
    }
    const stamp = timeSource === 'measured' ? moves[index].atMs : undefined;
    const line = lines.find(({endMove}) => index < endMove);
    const first = Math.max(firstTurn, line?.firstMove ?? 0);
    const share =
      (index + 1 - first) / ((line?.endMove ?? moves.length) - first);
    const fromMs = (line?.startMs ?? 0) + (line?.recognitionMs ?? 0);
    return stamp ?? fromMs + share * ((line?.endMs ?? timeMs) - fromMs);
  }

  let lastMs = -Infinity;
  return moves.map((_, index) => {
    const toMs = clamp(finishOf(index), lastMs, timeMs);
    const fromMs = Math.max(lastMs, toMs - TURN_MS);
    lastMs = toMs;
    return {fromMs, toMs};
  });
}

/** How many moves have been made by then, with a fraction for one under way. */
export function positionAt(timeline: Timeline, clockMs: number): number {
  const index = timeline.findIndex(({toMs}) => clockMs < toMs);
  if (index < 0) {
    return timeline.length;
  }
  const {fromMs, toMs} = timeline[index];
  return index + Math.max(0, (clockMs - fromMs) / (toMs - fromMs));
}

/** The moment at which this many moves have just been made. */
export function clockAt(timeline: Timeline, made: number): number {
  return timeline[made - 1]?.toMs ?? Math.min(0, timeline[0]?.fromMs ?? 0);
}
