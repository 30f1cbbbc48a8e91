import {play, touch} from './play';

const inspection = {inspection: true};
const inspectAtZero = touch(-50, 0);

describe('holding', () => {
  test('the time runs from the release to the next press', () => {
    expect(play({}, touch(0, 300.4), touch(12646.1)).results).toMatchObject([
      {timeMs: 12345, penalty: 'none', inspectionMs: null},
    ]);
  });

  test('an early release starts nothing, even after a late tick armed it', () => {
    const [press, release] = touch(0, 299);
    expect(play({}, press, {type: 'tick', at: 400}, release).state.phase).toBe(
      'idle',
    );
  });

  test('a cancelled touch starts nothing', () => {
    const [press, release] = touch(0, 900);
    expect(play({}, press, {type: 'touchCancelled'}, release).state.phase).toBe(
      'idle',
    );
  });

  test('a hold time of 0 arms on the press', () => {
    expect(play({holdMs: 0}, touch(5, 5)).types).toEqual(['armed', 'began']);
  });

  test('the stopping touch starts nothing, however long it stays', () => {
    expect(play({}, touch(0, 400), touch(5000, 9000)).state.phase).toBe('idle');
  });

  test('a second hand just after the stop starts nothing', () => {
    const {state, results} = play(
      {holdMs: 0},
      touch(0),
      touch(5000),
      touch(5100),
    );
    expect(state.phase).toBe('idle');
    expect(results).toHaveLength(1);
  });

  test.each([
    [299, 'misfire'],
    [300, 'finished'],
    [86400000, 'finished'],
    [86400001, 'misfire'],
  ])('%d ms ends as %s', (ms, ending) => {
    expect(play({}, touch(-300, 0), touch(ms)).types).toEqual([
      'began',
      ending,
    ]);
  });
});

describe('inspection', () => {
  test.each([
    [14999, 'none'],
    [15000, 'plus2'],
    [16999, 'plus2'],
    [17000, 'dnf'],
  ])('a start at %d ms, hold included, is %s', (ms, penalty) => {
    const {results} = play(
      inspection,
      inspectAtZero,
      touch(ms - 900, ms),
      touch(ms + 9000),
    );
    expect(results).toMatchObject([{timeMs: 9000, inspectionMs: ms, penalty}]);
  });

  test('each call is made once', () => {
    const ticks = [7999, 8000, 8001, 11999, 12000, 12500].map(at => ({
      type: 'tick' as const,
      at,
    }));
    expect(play(inspection, inspectAtZero, ticks).events).toEqual([
      {type: 'began'},
      {type: 'call', stage: 'eight'},
      {type: 'call', stage: 'twelve'},
    ]);
  });

  test('the DNF is reported at 17 s, and solving anyway adds the time', () => {
    const {events} = play(
      inspection,
      inspectAtZero,
      {type: 'tick', at: 17000},
      touch(19000, 20000),
      touch(32340),
    );
    expect(events).toMatchObject([
      {type: 'began'},
      {type: 'expired', result: {timeMs: 0, penalty: 'dnf'}},
      {type: 'finished', result: {timeMs: 12340, penalty: 'dnf'}},
    ]);
  });

  test('a release before 17 s that is handled after it is only +2', () => {
    const [press, release] = touch(16000, 16990);
    const {results} = play(
      inspection,
      inspectAtZero,
      press,
      {type: 'tick', at: 17100},
      release,
      touch(26990),
    );
    expect(results).toMatchObject([{timeMs: 10000, penalty: 'plus2'}]);
  });

  test('cancelling discards only before 17 s', () => {
    const cancelAt = (at: number) =>
      play(inspection, inspectAtZero, {type: 'cancel', at}).results;
    expect(cancelAt(16999)).toEqual([]);
    expect(cancelAt(17000)).toMatchObject([{timeMs: 0, penalty: 'dnf'}]);
  });

  test('no penalty leaks into the next solve', () => {
    const {results} = play(
      inspection,
      inspectAtZero,
      {type: 'cancel', at: 16000},
      touch(20000),
      touch(21000, 22000),
      touch(30000),
    );
    expect(results).toMatchObject([{timeMs: 8000, penalty: 'none'}]);
  });

  test('leaving the app ends it', () => {
    const {state, results} = play(inspection, inspectAtZero, {
      type: 'backgrounded',
      at: 3000,
    });
    expect([state.phase, results]).toEqual(['idle', []]);
  });
});

describe('an interrupted solve', () => {
  const away = {type: 'backgrounded', at: 2000} as const;
  const jump = {type: 'clockJumped'} as const;

  test.each([
    ['backgrounded', 'none', [away]],
    ['clockJumped', 'none', [jump]],
    ['slept', 'dnf', [away, jump]],
  ])('is marked %s, with penalty %s', (caveat, penalty, inputs) => {
    expect(play({}, touch(0, 1000), inputs, touch(9000)).results).toMatchObject(
      [{timeMs: 8000, caveat, penalty}],
    );
  });
});
