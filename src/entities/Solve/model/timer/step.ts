import {
  abandon,
  advanceInspection,
  inspect,
  settleDispute,
  start,
  stopByDevice,
  stopByHand,
} from './attempt';
import {elapsedMs, STAGE_FROM_MS} from './inspection';
import type {TimerInput, TimerRules, TimerState, TimerStep} from './types';

/** A second hand can land and lift just after the first has stopped the clock. */
export const BOUNCE_MS = 250;

const BEGINNINGS: TimerInput['type'][] = ['press', 'activate', 'deviceStart'];

const quietly = (state: TimerState): TimerStep => ({state, events: []});

function isHeldLongEnough(
  state: TimerState,
  at: number,
  rules: TimerRules,
): boolean {
  return elapsedMs(state.pressedAt, at) >= rules.holdMs;
}

function tick(before: TimerState, at: number, rules: TimerRules): TimerStep {
  const {state, events} = advanceInspection(before, at, rules);
  return state.touch === 'holding' && isHeldLongEnough(state, at, rules)
    ? {state: {...state, touch: 'armed'}, events: [...events, {type: 'armed'}]}
    : {state, events};
}

function press(state: TimerState, at: number, rules: TimerRules): TimerStep {
  if (state.phase === 'running') {
    return stopByHand({...state, touch: 'spent'}, at, rules);
  }
  if (state.touch !== 'none') {
    return quietly(state);
  }
  if (state.phase === 'idle' && rules.inspection) {
    return quietly({...state, touch: 'tap'});
  }
  return rules.source === 'screen'
    ? tick({...state, touch: 'holding', pressedAt: at}, at, rules)
    : quietly({...state, touch: 'spent'});
}

function release(state: TimerState, at: number, rules: TimerRules): TimerStep {
  const lifted: TimerState = {...state, touch: 'none'};
  if (at - state.stoppedAt < BOUNCE_MS) {
    return quietly(lifted);
  }
  if (state.touch === 'tap') {
    return inspect(lifted, at);
  }
  // The timestamps decide, even if a late tick has shown the timer as armed.
  const wasHeld = state.touch === 'holding' || state.touch === 'armed';
  return wasHeld && isHeldLongEnough(state, at, rules)
    ? start(lifted, at, rules)
    : quietly(lifted);
}

function activate(state: TimerState, at: number, rules: TimerRules): TimerStep {
  if (state.phase === 'running') {
    return stopByHand(state, at, rules);
  }
  if (state.phase === 'idle' && rules.inspection) {
    return inspect(state, at);
  }
  return rules.source === 'screen' ? start(state, at, rules) : quietly(state);
}

function cancel(state: TimerState, at: number, rules: TimerRules): TimerStep {
  return abandon(advanceInspection(state, at, rules).state, rules, []);
}

function mayDeviceStart({phase}: TimerState, rules: TimerRules): boolean {
  if (rules.source === 'smartcube' && rules.inspection) {
    return phase === 'inspecting';
  }
  return rules.source !== 'screen' && phase !== 'running';
}

/** The whole timer: what one input does to one state. It reads no clock. */
export function step(
  state: TimerState,
  input: TimerInput,
  rules: TimerRules,
): TimerStep {
  const running = state.phase === 'running';
  const deviceRunning = running && rules.source !== 'screen';

  if (
    rules.locked &&
    state.phase === 'idle' &&
    BEGINNINGS.includes(input.type)
  ) {
    return quietly(state);
  }

  switch (input.type) {
    case 'press':
      return press(state, input.at, rules);
    case 'release':
      return release(state, input.at, rules);
    case 'touchCancelled':
      return quietly({...state, touch: 'none'});
    case 'activate':
      return activate(state, input.at, rules);
    case 'tick':
      return tick(state, input.at, rules);
    case 'cancel':
      return cancel(state, input.at, rules);
    case 'backgrounded':
      return running
        ? quietly({...state, touch: 'none', backgrounded: true})
        : cancel({...state, touch: 'none'}, input.at, rules);
    case 'clockJumped':
      return quietly(running ? {...state, clockJumped: true} : state);
    case 'deviceStart':
      return mayDeviceStart(state, rules)
        ? start(state, input.at, rules)
        : quietly(state);
    case 'deviceStop':
      return deviceRunning
        ? stopByDevice(state, input, rules)
        : settleDispute(state, input.timeMs, rules);
    case 'deviceLost':
      if (deviceRunning && rules.source === 'stackmat') {
        return abandon(state, rules, [{type: 'signalLost'}]);
      }
      return quietly(deviceRunning ? {...state, deviceLost: true} : state);
    case 'capture':
      if (state.disputed) {
        return quietly({
          ...state,
          disputed: {...state.disputed, capture: input.capture},
        });
      }
      return quietly(
        deviceRunning ? {...state, capture: input.capture} : state,
      );
  }
}

/** When a tick would next change something, or Infinity. */
export function nextTickAt(state: TimerState, rules: TimerRules): number {
  const {phase, inspectedAt, stage, touch, pressedAt} = state;
  const stages =
    phase === 'inspecting' && inspectedAt !== null
      ? Object.values(STAGE_FROM_MS)
          .filter(fromMs => fromMs > STAGE_FROM_MS[stage])
          .map(fromMs => inspectedAt + fromMs)
      : [];
  const armsAt = touch === 'holding' ? pressedAt + rules.holdMs : Infinity;
  return Math.min(armsAt, ...stages);
}
