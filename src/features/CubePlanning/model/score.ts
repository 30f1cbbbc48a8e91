import {mean, type TaskOutcome} from '../../../entities/Task/model';
import type {Execution, Plan} from './execution';

// Where the scale ends. This is the app's choice, not a norm.
const FULL_SPEED_MS = 1500;

export function scoreCross(
  shortestMoves: number,
  plan: Plan,
  {executionMs, crossSolved, madeMoves, countedByCube}: Execution,
): TaskOutcome<'cubeplan'> {
  const metrics = {
    ...plan,
    ...(madeMoves !== null && {madeMoves}),
    shortestMoves,
    executionMs,
    crossSolved: Number(crossSolved),
    countedByCube: Number(countedByCube),
  };
  if (!crossSolved || !madeMoves) {
    return {score: 0, metrics: {...metrics, planAccuracy: 0}};
  }
  const counts = [plan.plannedMoves, madeMoves];
  const planAccuracy = Math.min(...counts) / Math.max(...counts);
  // A slice is one move but two face turns, so it can beat the solver's count.
  const economy = Math.min(1, shortestMoves / madeMoves);
  const speed = Math.min(1, FULL_SPEED_MS / executionMs);
  return {
    score: 100 * planAccuracy * mean([economy, speed]),
    metrics: {...metrics, planAccuracy},
  };
}
