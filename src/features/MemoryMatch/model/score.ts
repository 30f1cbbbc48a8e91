import {sum, type TaskOutcome} from '../../../entities/Task/model';
import {GRID_PAIRS, gridStatus, type Grid} from './grid';

export function scoreGrids(grids: readonly Grid[]): TaskOutcome<'memory'> {
  const cleared = grids.filter(grid => gridStatus(grid) === 'cleared');
  const pairsFound = sum(grids.map(grid => grid.matched.length / 2));
  const errors = sum(grids.map(grid => grid.errors));
  const flips = sum(grids.map(grid => grid.flips));
  return {
    score: (100 * Math.max(0, pairsFound - errors / 2)) / sum(GRID_PAIRS),
    metrics: {
      span: Math.max(0, ...cleared.map(grid => grid.faces.length / 2)),
      errors,
      pairsFound,
      meanResponseMs: sum(grids.map(grid => grid.elapsedMs)) / flips,
    },
  };
}
