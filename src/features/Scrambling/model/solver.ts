import {initFull, INVERSE_SOLUTION, Search, solve} from 'min2phase.js';
import {
  movesOf,
  SOLVED_CUBE,
  type Cube,
  type Move,
} from '../../../entities/Cube/model';
import type {Sliced} from './slices';

/** min2phase adds to its tables during each of its first solves. */
const TABLE_STEPS = 26;
const PROBES_PER_STEP = 2;
const OUT_OF_PROBES = 'Error 8';

let tableStepsTaken = 0;

/** Without a JIT, a few of these steps hold the thread for several frames. */
export function* finishTables(): Sliced<void> {
  while (tableStepsTaken < TABLE_STEPS) {
    solve(SOLVED_CUBE);
    tableStepsTaken++;
    yield;
  }
  initFull();
}

/**
 * Moves that take a solved cube to this one, the last of them off
 * `barredAxis` (0 is U and D, 1 is R and L, 2 is F and B). Unfinished tables
 * make it slower, and may change which moves it finds.
 */
export function* movesReaching(
  cube: Cube,
  maxMoves: number,
  barredAxis?: number,
): Sliced<readonly Move[]> {
  const search = new Search();
  let answer = search.solution(
    cube,
    maxMoves,
    PROBES_PER_STEP,
    0,
    INVERSE_SOLUTION,
    barredAxis,
  );
  while (answer === OUT_OF_PROBES) {
    yield;
    answer = search.next(PROBES_PER_STEP, 0, INVERSE_SOLUTION);
  }
  return movesOf(answer);
}
