import {findCrosses, wrongCrossEdges} from '../../../entities/Cross/model';
import {movesOf, type Cube} from '../../../entities/Cube/model';
import type {TimerResult} from '../../../entities/Solve/model';

const CROSS_COLOUR = 'white';

export interface Plan {
  plannedMoves: number;
  planningMs: number;
}

export interface Execution {
  executionMs: number;
  crossSolved: boolean;
  /** Null when the user missed the cross and no cube counted. */
  madeMoves: number | null;
  countedByCube: boolean;
}

export function hasCross(cube: Cube): boolean {
  return wrongCrossEdges(cube, CROSS_COLOUR).length === 0;
}

export function shortestCrossLength(scramble: string): number {
  return findCrosses(movesOf(scramble), CROSS_COLOUR).solutions[0].length;
}

/** What a smart cube saw. Null unless it saw every turn, so the user must say. */
export function witnessedExecution(
  {moves, incomplete, penalty, timeMs}: TimerResult,
  countMoves: (moves: string, timeMs: number) => number,
): Execution | null {
  if (moves === null || incomplete) {
    return null;
  }
  return {
    executionMs: timeMs,
    // The timer makes it a DNF when a tap, not the cross, stopped the clock.
    crossSolved: penalty !== 'dnf',
    madeMoves: countMoves(moves, timeMs),
    countedByCube: true,
  };
}
