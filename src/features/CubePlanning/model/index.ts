export {hasCross, shortestCrossLength, witnessedExecution} from './execution';
export type {Execution, Plan} from './execution';
export {scoreCross} from './score';
