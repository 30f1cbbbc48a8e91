import {createEmitter, type Unsubscribe} from '../../../../shared/lib';
import {IDLE} from './attempt';
import {nextTickAt, step} from './step';
import type {TimerEvent, TimerInput, TimerRules, TimerState} from './types';

/** Network time corrections are smaller than this; a sleep is longer. */
const CLOCK_JUMP_MS = 1000;

/** A running state machine, which the screen and the devices all feed. */
export interface TimerHandle {
  getState(): TimerState;
  getRules(): TimerRules;
  /** An attempt that has begun keeps the rules that it began with. */
  setRules(rules: TimerRules): void;
  send(input: TimerInput): void;
  subscribe(listener: () => void): Unsubscribe;
  onEvent(listener: (event: TimerEvent) => void): Unsubscribe;
}

const clockOffset = (): number => Date.now() - performance.now();

export function createTimer(initialRules: TimerRules): TimerHandle {
  const changes = createEmitter();
  const events = createEmitter<TimerEvent>();
  let state = IDLE;
  let wantedRules = initialRules;
  let attemptRules = initialRules;
  let offset = clockOffset();
  let alarm: ReturnType<typeof setTimeout> | undefined;

  const getRules = (): TimerRules =>
    state.phase === 'idle' && state.touch === 'none'
      ? wantedRules
      : attemptRules;

  function apply(input: TimerInput): void {
    attemptRules = getRules();
    const before = state;
    const next = step(before, input, attemptRules);
    state = next.state;

    clearTimeout(alarm);
    const dueIn = nextTickAt(state, attemptRules) - performance.now();
    if (dueIn < Infinity) {
      alarm = setTimeout(
        () => apply({type: 'tick', at: performance.now()}),
        Math.ceil(dueIn),
      );
    }
    next.events.forEach(events.emit);
    if (state !== before) {
      changes.emit();
    }
  }

  return {
    getState: () => state,
    getRules,
    setRules(rules) {
      wantedRules = rules;
    },
    send(input) {
      const offsetBefore = offset;
      offset = clockOffset();
      if (Math.abs(offset - offsetBefore) > CLOCK_JUMP_MS) {
        apply({type: 'clockJumped'});
      }
      apply(input);
    },
    subscribe: changes.on,
    onEvent: events.on,
  };
}
