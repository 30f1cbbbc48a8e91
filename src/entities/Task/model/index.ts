export {drawBetween, drawMany, drawOne} from './draw';
export type {Random} from './draw';
export type {TaskMetrics, TaskOutcome} from './outcome';
export {mean, sum} from './totals';
