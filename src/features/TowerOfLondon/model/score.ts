import {mean, sum, type TaskOutcome} from '../../../entities/Task/model';
import type {Attempt} from './attempt';

export function scoreTowers(attempts: readonly Attempt[]): TaskOutcome<'tol'> {
  const shares = attempts.map(({problem, moves}) => problem.minimum / moves);
  return {
    score: 100 * mean(shares),
    metrics: {
      moves: sum(attempts.map(({moves}) => moves)),
      minimumMoves: sum(attempts.map(({problem}) => problem.minimum)),
      problems: attempts.length,
      solvedInMinimum: shares.filter(share => share === 1).length,
      meanPlanningMs: mean(attempts.map(({planningMs}) => planningMs)),
    },
  };
}
