import {useState} from 'react';
import {PAUSE_MS, useTimeout, useTimeSinceShown} from '../../../entities/Task';
import type {TaskProps} from '../../../entities/Task/model';
import {
  beginAttempt,
  drawProblems,
  reachedGoal,
  scoreTowers,
  tapPeg,
  type Attempt,
} from '../model';

interface TowerRun {
  /** 0 for the practice problem. */
  number: number;
  attempt: Attempt;
  tap(peg: number, at: number): void;
}

export function useTowerRun({onFinish}: TaskProps<'tol'>): TowerRun {
  const [problems] = useState(() => drawProblems(Math.random));
  const [earlier, setEarlier] = useState<Attempt[]>([]);
  const [attempt, setAttempt] = useState(() => beginAttempt(problems[0]));
  const sinceShown = useTimeSinceShown(attempt.problem);

  useTimeout(reachedGoal(attempt), PAUSE_MS, () => {
    const finished = [...earlier, attempt];
    if (finished.length === problems.length) {
      onFinish(scoreTowers(finished.slice(1)));
    } else {
      setEarlier(finished);
      setAttempt(beginAttempt(problems[finished.length]));
    }
  });

  return {
    number: earlier.length,
    attempt,
    tap: (peg, at) => setAttempt(tapPeg(attempt, peg, sinceShown(at))),
  };
}
