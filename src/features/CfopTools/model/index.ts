export {predictCases} from './predictCases';
export type {MissingCross, Prediction} from './predictCases';
export {solveCross} from './solveCross';
