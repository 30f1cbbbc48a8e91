import {isMisfire} from '../solve';
import {
  elapsedMs,
  inspectionPenalty,
  STAGE_FROM_MS,
  stageAt,
} from './inspection';
import type {
  Caveat,
  TimerEvent,
  TimerResult,
  TimerRules,
  TimerState,
  TimerStep,
} from './types';

/** A call that a stalled thread made this late would mislead, so is dropped. */
const STALE_CALL_MS = 1500;

export const IDLE: TimerState = {
  phase: 'idle',
  touch: 'none',
  pressedAt: 0,
  inspectedAt: null,
  stage: 'early',
  startedAt: 0,
  stoppedAt: -Infinity,
  capture: {moves: null, startState: null, incomplete: false},
  deviceLost: false,
  backgrounded: false,
  clockJumped: false,
  disputed: null,
};

/** A finger that is down across a change of phase does nothing more. */
function spend({touch}: TimerState): TimerState['touch'] {
  return touch === 'none' ? 'none' : 'spent';
}

function atRest(state: TimerState): TimerState {
  return {...IDLE, touch: spend(state), stoppedAt: state.stoppedAt};
}

function unstarted({source}: TimerRules): TimerResult {
  const inspectionMs = STAGE_FROM_MS.dnf;
  return {...IDLE.capture, source, timeMs: 0, penalty: 'dnf', inspectionMs};
}

export function inspect(state: TimerState, at: number): TimerStep {
  return {
    state: {
      ...state,
      phase: 'inspecting',
      touch: spend(state),
      inspectedAt: at,
      disputed: null,
    },
    events: [{type: 'began'}],
  };
}

export function advanceInspection(
  state: TimerState,
  at: number,
  rules: TimerRules,
): TimerStep {
  if (state.phase !== 'inspecting' || state.inspectedAt === null) {
    return {state, events: []};
  }
  const inspectionMs = elapsedMs(state.inspectedAt, at);
  const stage = stageAt(inspectionMs);
  if (STAGE_FROM_MS[stage] <= STAGE_FROM_MS[state.stage]) {
    return {state, events: []};
  }
  const events: TimerEvent[] = [];
  if (stage === 'dnf') {
    events.push({type: 'expired', result: unstarted(rules)});
  } else if (
    (stage === 'eight' || stage === 'twelve') &&
    inspectionMs - STAGE_FROM_MS[stage] < STALE_CALL_MS
  ) {
    events.push({type: 'call', stage});
  }
  return {state: {...state, stage}, events};
}

export function start(
  state: TimerState,
  at: number,
  rules: TimerRules,
): TimerStep {
  const inspected = advanceInspection(state, at, rules);
  return {
    state: {
      ...inspected.state,
      phase: 'running',
      touch: spend(state),
      startedAt: at,
      disputed: null,
    },
    events:
      state.phase === 'idle'
        ? [{type: 'began'}]
        : inspected.events.filter(event => event.type !== 'call'),
  };
}

/** Ends an attempt with no time. A DNF from its inspection stands. */
export function abandon(
  state: TimerState,
  rules: TimerRules,
  why: TimerEvent[],
): TimerStep {
  const standing: TimerEvent[] =
    state.stage === 'dnf'
      ? [{type: 'finished', result: unstarted(rules), caveat: null}]
      : [];
  return {
    state: atRest(state),
    events: [...standing, ...why],
  };
}

function finish(
  state: TimerState,
  timeMs: number,
  caveat: Caveat | null,
  rules: TimerRules,
): TimerStep {
  if (isMisfire(timeMs)) {
    return abandon(state, rules, [{type: 'misfire'}]);
  }
  const inspectionMs =
    state.inspectedAt === null
      ? null
      : elapsedMs(state.inspectedAt, state.startedAt);
  const isVoid = caveat === 'slept' || caveat === 'unsolved';
  const result: TimerResult = {
    ...state.capture,
    incomplete: state.capture.incomplete || state.deviceLost,
    source: rules.source,
    timeMs,
    inspectionMs,
    penalty: isVoid ? 'dnf' : inspectionPenalty(inspectionMs),
  };
  return {
    state: {...atRest(state), disputed: caveat === 'unsolved' ? state : null},
    events: [{type: 'finished', result, caveat}],
  };
}

function caveatOf(state: TimerState, {source}: TimerRules): Caveat | null {
  if (state.backgrounded) {
    return state.clockJumped ? 'slept' : 'backgrounded';
  }
  // A cube that saw every turn would have stopped the clock had it been solved.
  if (
    source === 'smartcube' &&
    !state.deviceLost &&
    !state.capture.incomplete
  ) {
    return 'unsolved';
  }
  return state.clockJumped ? 'clockJumped' : null;
}

export function stopByHand(
  state: TimerState,
  at: number,
  rules: TimerRules,
): TimerStep {
  if (rules.source === 'stackmat') {
    return {state, events: []};
  }
  const timeMs = elapsedMs(state.startedAt, at);
  return finish(
    {...state, stoppedAt: at},
    timeMs,
    caveatOf(state, rules),
    rules,
  );
}

export function stopByDevice(
  state: TimerState,
  {at, timeMs}: {at: number; timeMs: number},
  rules: TimerRules,
): TimerStep {
  return finish({...state, stoppedAt: at}, elapsedMs(0, timeMs), null, rules);
}

export function settleDispute(
  state: TimerState,
  timeMs: number,
  rules: TimerRules,
): TimerStep {
  const run = state.disputed;
  const wasSolvedInTime = run && run.startedAt + timeMs <= run.stoppedAt;
  const events = wasSolvedInTime
    ? finish(run, elapsedMs(0, timeMs), null, rules).events
    : [];
  return {
    state: {...state, disputed: null},
    events: events.flatMap(event =>
      event.type === 'finished'
        ? {type: 'corrected', result: event.result}
        : [],
    ),
  };
}
