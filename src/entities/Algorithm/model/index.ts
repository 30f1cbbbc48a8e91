export {ALL_CASES, caseName, CASES} from './cases';
export {matchCase, recognizeOll, recognizePll} from './recognize';
export {ALG_SETS} from './types';
export type {AlgCase, AlgSet} from './types';
