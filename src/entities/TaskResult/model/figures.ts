import type {TaskMetrics} from '../../Task/model';
import type {TaskName, TaskResult} from './records';

export type Unit = 'count' | 'ms' | 'px' | 'share' | 'flag';

interface Layout<Metric> {
  metric: Metric;
  unit: Unit;
  outOf?: Metric;
}

/** What a result shows, the figure that sums it up first. */
const LAYOUTS = {
  tol: [
    {metric: 'moves', unit: 'count', outOf: 'minimumMoves'},
    {metric: 'solvedInMinimum', unit: 'count', outOf: 'problems'},
    {metric: 'meanPlanningMs', unit: 'ms'},
  ],
  angle: [
    {metric: 'correct', unit: 'count', outOf: 'items'},
    {metric: 'meanResponseMs', unit: 'ms'},
  ],
  memory: [
    {metric: 'span', unit: 'count'},
    {metric: 'errors', unit: 'count'},
    {metric: 'pairsFound', unit: 'count'},
    {metric: 'meanResponseMs', unit: 'ms'},
  ],
  motor: [
    {metric: 'hits', unit: 'count'},
    {metric: 'misses', unit: 'count'},
    {metric: 'meanDeviationPx', unit: 'px'},
    {metric: 'meanResponseMs', unit: 'ms'},
  ],
  cubeplan: [
    {metric: 'planAccuracy', unit: 'share'},
    {metric: 'executionMs', unit: 'ms'},
    {metric: 'crossSolved', unit: 'flag'},
    {metric: 'plannedMoves', unit: 'count'},
    {metric: 'madeMoves', unit: 'count'},
    {metric: 'shortestMoves', unit: 'count'},
    {metric: 'planningMs', unit: 'ms'},
    {metric: 'countedByCube', unit: 'flag'},
  ],
} satisfies {[Task in TaskName]: Layout<TaskMetrics[Task]>[]};

export interface Figure {
  metric: (typeof LAYOUTS)[TaskName][number]['metric'];
  unit: Unit;
  value: number;
  outOf?: number;
}

/** An imported result may lack some metrics; those are left out. */
export function figuresOf({
  task,
  metrics,
}: Pick<TaskResult, 'task' | 'metrics'>): Figure[] {
  return LAYOUTS[task]
    .filter(({metric}) => metric in metrics)
    .map(layout => ({
      ...layout,
      value: metrics[layout.metric],
      outOf:
        'outOf' in layout ? layout.outOf && metrics[layout.outOf] : undefined,
    }));
}
