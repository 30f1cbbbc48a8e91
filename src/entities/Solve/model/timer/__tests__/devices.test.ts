import {play, touch} from './play';

const startAt = (at: number) => ({type: 'deviceStart', at}) as const;
const stopWith = (timeMs: number) =>
  ({type: 'deviceStop', at: 60000, timeMs}) as const;

describe('a stack timer', () => {
  const rules = {source: 'stackmat', inspection: true} as const;

  test('gives its own time, with the penalty from inspection', () => {
    expect(
      play(rules, touch(-50, 0), startAt(15000), touch(16000), stopWith(3280))
        .results,
    ).toMatchObject([{timeMs: 3280, penalty: 'plus2', source: 'stackmat'}]);
  });

  test('loses no solve when the cuber skips inspection', () => {
    expect(
      play(rules, startAt(0), stopWith(9000), stopWith(9000)).results,
    ).toMatchObject([{timeMs: 9000, inspectionMs: null}]);
  });

  test('gives no solve when its signal is lost', () => {
    expect(
      play(rules, startAt(0), {type: 'deviceLost'}, stopWith(9000)).types,
    ).toEqual(['began', 'signalLost']);
  });
});

describe('a smart cube', () => {
  const rules = {source: 'smartcube'} as const;
  const capture = {moves: 'R@0', startState: null, incomplete: false};

  test('starts only from inspection, when that is on', () => {
    const inspected = {...rules, inspection: true};
    expect(play(inspected, startAt(0)).state.phase).toBe('idle');
    expect(play(inspected, touch(0), startAt(900)).state.phase).toBe('running');
  });

  test('is never started by the screen', () => {
    expect(play(rules, touch(0, 2000)).state.phase).toBe('idle');
  });

  test('that drops leaves an incomplete solve for a manual stop', () => {
    const {results} = play(
      rules,
      startAt(0),
      {type: 'capture', capture},
      {type: 'deviceLost'},
      touch(9000),
    );
    expect(results).toMatchObject([
      {timeMs: 9000, penalty: 'none', moves: 'R@0', incomplete: true},
    ]);
  });

  test('stopped by hand while unsolved is a DNF', () => {
    expect(play(rules, startAt(0), touch(2000)).results).toMatchObject([
      {penalty: 'dnf', caveat: 'unsolved'},
    ]);
  });
});
