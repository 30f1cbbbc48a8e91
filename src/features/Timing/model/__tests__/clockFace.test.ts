import {IDLE} from '../../../../entities/Solve/model/timer/attempt';
import {clockFace} from '..';

const SHOWN = {idleText: '9.87', hideTime: false};

test.each([
  [0, '15'],
  [999, '15'],
  [1000, '14'],
  [14999, '1'],
  [15000, '+2'],
])('%d ms of inspection shows %s', (now, text) => {
  const state = {...IDLE, phase: 'inspecting', inspectedAt: 0} as const;
  expect(clockFace(state, now, SHOWN).text).toBe(text);
});

test('a running clock shows tenths, or no digits when hidden', () => {
  const state = {...IDLE, phase: 'running', startedAt: 1000} as const;
  expect(clockFace(state, 63480, SHOWN)).toEqual({
    text: '1:02.4',
    changesInMs: 20,
  });
  expect(clockFace(state, 63480, {...SHOWN, hideTime: true}).text).not.toMatch(
    /\d/,
  );
});
