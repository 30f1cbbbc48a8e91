import type {InputSource, Solve} from '../solve';

export interface TimerRules {
  source: InputSource;
  inspection: boolean;
  holdMs: number;
  /** No attempt may begin. One that has begun can still be finished. */
  locked?: boolean;
}

/** What a smart cube has seen of a solve. */
export type MoveCapture = Pick<Solve, 'moves' | 'startState' | 'incomplete'>;

/**
 * Every `at` is when the thing happened, not when it was handled, in ms on the
 * clock that touches and `performance.now()` share.
 */
export type TimerInput =
  /** The first finger lands. */
  | {type: 'press'; at: number}
  /** The last finger lifts. */
  | {type: 'release'; at: number}
  | {type: 'touchCancelled'}
  /** A screen reader's double tap: the next step, with no hold. */
  | {type: 'activate'; at: number}
  | {type: 'tick'; at: number}
  | {type: 'cancel'; at: number}
  | {type: 'backgrounded'; at: number}
  /** The wall clock moved against this one, as it does over a sleep. */
  | {type: 'clockJumped'}
  /** With inspection on, a smart cube starts only from inspection. */
  | {type: 'deviceStart'; at: number}
  /** `timeMs` is the device's own measure, and is the one saved. */
  | {type: 'deviceStop'; at: number; timeMs: number}
  /** A stack timer's run is dropped; a cube's runs on for a manual stop. */
  | {type: 'deviceLost'}
  /** The moves so far. Sent on each turn, the last before `deviceStop`. */
  | {type: 'capture'; capture: MoveCapture};

export type InspectionStage = 'early' | 'eight' | 'twelve' | 'plus2' | 'dnf';

export interface TimerState {
  phase: 'idle' | 'inspecting' | 'running';
  /**
   * What lifting does: a `tap` starts inspection, `armed` starts the clock,
   * and `holding` (not long enough yet) and `spent` start nothing.
   */
  touch: 'none' | 'tap' | 'holding' | 'armed' | 'spent';
  pressedAt: number;
  inspectedAt: number | null;
  stage: InspectionStage;
  startedAt: number;
  stoppedAt: number;
  capture: MoveCapture;
  deviceLost: boolean;
  backgrounded: boolean;
  clockJumped: boolean;
  /** A run that a tap made a DNF, whose last turns may still be on their way. */
  disputed: TimerState | null;
}

/** Why a result needs a second look. */
export type Caveat = 'backgrounded' | 'clockJumped' | 'slept' | 'unsolved';

export type TimerResult = MoveCapture &
  Pick<Solve, 'timeMs' | 'penalty' | 'inspectionMs' | 'source'>;

export type TimerEvent =
  /** An attempt begins, with its inspection or its clock. */
  | {type: 'began'}
  | {type: 'armed'}
  | {type: 'call'; stage: 'eight' | 'twelve'}
  /** Inspection ran out. `finished` follows for the same attempt. */
  | {type: 'expired'; result: TimerResult}
  | {type: 'finished'; result: TimerResult; caveat: Caveat | null}
  /** Late turns show that the cube was solved before the tap after all. */
  | {type: 'corrected'; result: TimerResult}
  | {type: 'misfire'}
  | {type: 'signalLost'};

export interface TimerStep {
  state: TimerState;
  events: TimerEvent[];
}
