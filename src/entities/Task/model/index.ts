export {drawBetween, drawMany, drawOne} from './draw';
export type {Random} from './draw';
export type {TaskMetrics, TaskOutcome, TaskProps} from './outcome';
export {mean, sum} from './totals';
