import fc from 'fast-check';
import {INPUT_SOURCES} from '../../solve';
import {IDLE} from '../attempt';
import {step} from '../step';
import type {TimerInput} from '../types';
import {play} from './play';

const RUNS = {seed: 2027, numRuns: 2000};
const TOUCHES = [
  'press',
  'release',
  'press',
  'release',
  'press',
  'release',
  'tick',
  'touchCancelled',
  'cancel',
];
const OTHERS = [
  'activate',
  'backgrounded',
  'clockJumped',
  'deviceStart',
  'deviceStop',
  'deviceLost',
];

const anyRules = fc.record({
  source: fc.constantFrom(...INPUT_SOURCES),
  inspection: fc.boolean(),
  holdMs: fc.constantFrom(0, 300, 1000),
});

function inputsOf(types: string[]) {
  const gap = fc.oneof(
    fc.nat(600),
    fc.nat(9000),
    fc.constantFrom(0, 299, 300, 15000, 17000),
  );
  return fc
    .array(fc.tuple(fc.constantFrom(...types), gap), {
      maxLength: 60,
      size: 'max',
    })
    .map(steps => {
      let at = 0;
      return steps.map(
        ([type, ms]) =>
          ({type, at: (at += ms), timeMs: ms}) as TimerInput & {at: number},
      );
    });
}

test('an attempt ends at most once, and one that expired always ends in a result', () => {
  fc.assert(
    fc.property(
      anyRules,
      inputsOf([...TOUCHES, ...OTHERS]),
      (rules, inputs) => {
        const {types, state} = play(rules, inputs, {type: 'cancel', at: 1e9});
        const story = types
          .filter(type => type !== 'armed')
          .map(type => `${type} `);
        expect(story.join('')).toMatch(
          /^(began (call ){0,2}((expired )?finished (corrected )?)?(misfire |signalLost )?)*$/,
        );
        expect(state).toMatchObject({
          phase: 'idle',
          stage: 'early',
          inspectedAt: null,
        });
      },
    ),
    RUNS,
  );
});

test('ticks change no result', () => {
  fc.assert(
    fc.property(
      anyRules,
      inputsOf([...TOUCHES, ...OTHERS]),
      (rules, inputs) => {
        const untimed = inputs.filter(input => input.type !== 'tick');
        expect(play(rules, untimed).results).toEqual(
          play(rules, inputs).results,
        );
      },
    ),
    RUNS,
  );
});

test('every time and penalty follows from the touches that caused it', () => {
  const penaltiesSeen = new Set();
  fc.assert(
    fc.property(anyRules, inputsOf(TOUCHES), (rules, inputs) => {
      let state = IDLE;
      const enteredAt = {idle: 0, inspecting: 0, running: 0};
      for (const input of inputs) {
        const next = step(state, input, {...rules, source: 'screen'});
        for (const event of next.events) {
          if (event.type === 'finished' && event.result.timeMs > 0) {
            const inspected = rules.inspection
              ? enteredAt.running - enteredAt.inspecting
              : 0;
            const penalty = ['none', 'plus2', 'dnf'][
              Number(inspected >= 15000) + Number(inspected >= 17000)
            ];
            expect(input.type).toBe('press');
            expect(event.result).toMatchObject({
              timeMs: input.at - enteredAt.running,
              penalty,
            });
            expect(event.result.timeMs).toBeGreaterThanOrEqual(300);
            penaltiesSeen.add(penalty);
          }
        }
        if (next.state.phase !== state.phase) {
          enteredAt[next.state.phase] = input.at;
          expect(next.state.phase === 'idle' || input.type === 'release').toBe(
            true,
          );
        }
        state = next.state;
      }
    }),
    RUNS,
  );
  expect(penaltiesSeen.size).toBe(3);
});

test('nothing begins on a locked timer', () => {
  fc.assert(
    fc.property(
      anyRules,
      inputsOf([...TOUCHES, ...OTHERS]),
      (rules, inputs) => {
        expect(play({...rules, locked: true}, inputs).events).toEqual([]);
      },
    ),
    RUNS,
  );
});
