import {drawMany, drawOne, type Random} from '../../../entities/Task/model';
import {allTowers, towersByDistance, type Tower} from './tower';

export interface Problem {
  start: Tower;
  goal: Tower;
  minimum: number;
}

const PRACTICE_MINIMUM = 2;

/** The lengths of Krikorian, Bartok and Gay's twelve problems. */
const SCORED_MINIMUMS = [2, 2, 3, 3, 4, 4, 4, 4, 5, 5, 5, 5];

export const SCORED_PROBLEMS = SCORED_MINIMUMS.length;

/** A practice problem, then the scored ones. No two share a start. */
export function drawProblems(random: Random): Problem[] {
  const minimums = [PRACTICE_MINIMUM, ...SCORED_MINIMUMS];
  return drawMany(allTowers(), minimums.length, random).map((start, index) => {
    const minimum = minimums[index];
    const goal = drawOne(towersByDistance(start)[minimum], random);
    return {start, goal, minimum};
  });
}
