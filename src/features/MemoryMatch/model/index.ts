export {
  coverMismatch,
  dealGrid,
  ERROR_LIMIT,
  flipCard,
  GRID_PAIRS,
  gridStatus,
} from './grid';
export type {Grid} from './grid';
export {scoreGrids} from './score';
