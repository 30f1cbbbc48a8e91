export type {Point} from './geometry';
export {recordTry, ROUND_MS, startRound, WAITING_ROUND} from './round';
export type {Round, Try} from './round';
export {scoreMotor} from './score';
export {
  drawLane,
  drawNextDot,
  FIELD,
  FIELD_CENTRE,
  judgeStroke,
  judgeTap,
  TARGET_RADIUS,
} from './targets';
export type {Verdict} from './targets';
