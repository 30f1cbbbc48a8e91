export {caseCube, caseName, CASES, cubeSolvedBy, isLocked} from './cases';
export {
  finishingTurn,
  holdWithBottom,
  isStepDone,
  rotationToBottom,
} from './layers';
export {locatePair} from './pair';
export {readProgress} from './progress';
export type {CaseProgress} from './progress';
export {matchCase, recognizeOll, recognizePll} from './recognize';
export {
  GRADES,
  LEAST_EASE,
  ownAlgId,
  REVIEW_CARDS,
  reviewCardId,
  standardAlgId,
  STATUSES,
  USER_ALGS,
} from './records';
export type {Grade, ReviewCard, Status, UserAlg} from './records';
export {joinMoves, turnsOf} from './turns';
export {ALG_SETS} from './types';
export type {AlgCase, AlgSet} from './types';
