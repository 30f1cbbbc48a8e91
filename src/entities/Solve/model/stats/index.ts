export {keepStats} from './keepStats';
export {
  readPersonalBests,
  readSessionBests,
  type Best,
  type Bests,
} from './readBests';
export {readLines, type SolveLine} from './readLines';
export {
  readCurrentAverages,
  readSolveCounts,
  readTotals,
  type Averages,
  type Totals,
} from './readTotals';
export {readTrend, type Trend} from './readTrend';
export {STATS_TABLE} from './rebuild';
export {
  CATEGORIES,
  CATEGORY_SIZES,
  rollingValues,
  type Category,
} from './rolling';
