import type {Problem} from './problems';
import {hasRoom, moveBall, towerKey, type Tower} from './tower';

export interface Attempt {
  problem: Problem;
  tower: Tower;
  /** The peg whose top ball is in the hand. */
  lifted: number | null;
  /** Whether the last tap tried to put the ball on a full peg. */
  refused: boolean;
  moves: number;
  planningMs: number;
}

export function beginAttempt(problem: Problem): Attempt {
  return {
    problem,
    tower: problem.start,
    lifted: null,
    refused: false,
    moves: 0,
    planningMs: 0,
  };
}

export function reachedGoal({tower, problem}: Attempt): boolean {
  return towerKey(tower) === towerKey(problem.goal);
}

/** Lifts, drops or puts back a ball, `elapsedMs` after the problem appeared. */
export function tapPeg(
  attempt: Attempt,
  peg: number,
  elapsedMs: number,
): Attempt {
  const {tower, lifted, moves} = attempt;
  if (lifted === null) {
    if (tower[peg].length === 0 || reachedGoal(attempt)) {
      return attempt;
    }
    const planningMs = moves === 0 ? elapsedMs : attempt.planningMs;
    return {...attempt, lifted: peg, planningMs};
  }
  const released = {...attempt, lifted: null, refused: false};
  if (peg === lifted) {
    return released;
  }
  return hasRoom(tower, peg)
    ? {...released, tower: moveBall(tower, lifted, peg), moves: moves + 1}
    : {...attempt, refused: true};
}
