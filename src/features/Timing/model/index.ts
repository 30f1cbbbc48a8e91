export {clockFace} from './clockFace';
export {promptFor} from './prompt';
export {recordSolve, type TimedSolve} from './recordSolve';
export {
  saveFailed,
  solvesSaved,
  solveTimed,
  unsavedSlice,
} from './unsavedSlice';
