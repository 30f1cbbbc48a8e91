export {averageOf, meanOf} from './average';
export {readLastSolve} from './lastSolve';
export {MAX_MOVES_LENGTH, MAX_SCRAMBLE_LENGTH, solveSchema} from './schema';
export {
  draftSolve,
  effectiveMs,
  INPUT_SOURCES,
  isMisfire,
  isUnstarted,
  MAX_COMMENT_LENGTH,
  PENALTIES,
  PHASE_NAMES,
  PLUS_TWO_MS,
  type InputSource,
  type Penalty,
  type Phase,
  type PhaseName,
  type Solve,
  type SolveResult,
} from './solve';
export {SOLVES} from './solveKind';
export {createTimer, type TimerHandle} from './timer/createTimer';
export {elapsedMs, inspectionPenalty, STAGE_FROM_MS} from './timer/inspection';
export {BOUNCE_MS} from './timer/step';
export type * from './timer/types';
export {formatResult, formatTime, parseTime} from './timeText';
