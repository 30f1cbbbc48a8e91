import {IDLE} from '../attempt';
import {step} from '../step';
import type {TimerEvent, TimerInput, TimerRules} from '../types';

export function touch(downAt: number, upAt = downAt + 50): TimerInput[] {
  return [
    {type: 'press', at: downAt},
    {type: 'release', at: upAt},
  ];
}

export function play(
  changes: Partial<TimerRules>,
  ...inputs: (TimerInput | TimerInput[])[]
) {
  const rules: TimerRules = {
    source: 'screen',
    inspection: false,
    holdMs: 300,
    ...changes,
  };
  let state = IDLE;
  const events: TimerEvent[] = [];
  for (const input of inputs.flat()) {
    const next = step(state, input, rules);
    state = next.state;
    events.push(...next.events);
  }
  const results = events.flatMap(event =>
    event.type === 'finished' ? {...event.result, caveat: event.caveat} : [],
  );
  return {state, events, results, types: events.map(event => event.type)};
}
