import {mean, type TaskOutcome} from '../../../entities/Task/model';

// Where the scale ends. This is the app's choice, not a norm.
const FULL_SPEED_MS = 1500;

export interface CrossRun {
  shortestMoves: number;
  plannedMoves: number;
  planningMs: number;
  madeMoves: number;
  executionMs: number;
  crossSolved: boolean;
  countedByCube: boolean;
}

export function scoreCross(run: CrossRun): TaskOutcome<'cubeplan'> {
  const {plannedMoves, madeMoves} = run;
  const planAccuracy = run.crossSolved
    ? Math.min(plannedMoves, madeMoves) / Math.max(plannedMoves, madeMoves)
    : 0;
  // A slice is one move but two face turns, so it can beat the solver's count.
  const economy = Math.min(1, run.shortestMoves / Math.max(1, madeMoves));
  const speed = Math.min(1, FULL_SPEED_MS / run.executionMs);
  return {
    score: 100 * planAccuracy * mean([economy, speed]),
    metrics: {
      ...run,
      planAccuracy,
      crossSolved: Number(run.crossSolved),
      countedByCube: Number(run.countedByCube),
    },
  };
}
