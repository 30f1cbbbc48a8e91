export type {Axis} from './layout';
export {LineChart} from './LineChart';
export type {ChartSeries} from './Plot';
