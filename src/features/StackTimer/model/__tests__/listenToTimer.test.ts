import {createMat} from '../../../../../dev/pretendStackTimer/mat';
import {microphoneOn} from '../../../../../dev/pretendStackTimer/microphone';
import {createTimer} from '../../../../entities/Solve/model';
import {listenToTimer} from '..';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const wait = ms => jest.advanceTimersByTime(ms);

function plugIn() {
  const mat = createMat();
  const {sampleRate, listen} = microphoneOn(mat);
  const timer = createTimer({source: 'stackmat', inspection: true, holdMs: 0});
  const desk = {mat, timer, events: [], reading: null, peak: 0, stalled: false};
  timer.onEvent(event => desk.events.push(event));

  const queued = [];
  const stop = listenToTimer(
    {
      sampleRate,
      listen: listener =>
        listen(samples => {
          queued.push(samples);
          queued.splice(0, desk.stalled ? 0 : Infinity).forEach(listener);
        }),
    },
    {
      onInput: timer.send,
      onReading: (reading, peak) => Object.assign(desk, {reading, peak}),
    },
  );

  return Object.assign(desk, {
    stop,
    startAfterInspecting(ms) {
      timer.send({type: 'activate', at: performance.now()});
      mat.putHands(performance.now());
      wait(ms);
      mat.liftHands(performance.now());
    },
    finishAfter(ms) {
      wait(ms);
      mat.putHands(performance.now());
      wait(500);
      return desk.events
        .filter(event => event.type === 'finished')
        .map(event => event.result);
    },
  });
}

test.each([
  [14_950, 'none'],
  [15_050, 'plus2'],
  [16_950, 'plus2'],
  [17_050, 'dnf'],
])("a start after %d ms gives the timer's digits and %s", (ms, penalty) => {
  const desk = plugIn();
  desk.startAfterInspecting(ms);
  const results = desk.finishAfter(3287);
  expect(results).toMatchObject([{source: 'stackmat', timeMs: 3287, penalty}]);
  expect(Math.abs(results[0].inspectionMs - ms)).toBeLessThan(25);
});

test('audio that is handled late earns no penalty', () => {
  const desk = plugIn();
  desk.startAfterInspecting(14_900);
  desk.stalled = true;
  wait(800);
  desk.stalled = false;
  expect(desk.finishAfter(1000)).toMatchObject([
    {timeMs: 1800, penalty: 'none'},
  ]);
});

test('a gap under two seconds costs nothing', () => {
  const desk = plugIn();
  desk.startAfterInspecting(1000);
  wait(1000);
  desk.mat.plugged = false;
  wait(1700);
  desk.mat.plugged = true;
  expect(desk.finishAfter(1000)).toMatchObject([{timeMs: 3700}]);
});

test('two seconds of silence lose the timer and its run', () => {
  const desk = plugIn();
  desk.startAfterInspecting(1000);
  wait(1000);
  expect(desk.reading.status).toBe(' ');
  expect(desk.peak).toBeGreaterThan(0.3);

  desk.mat.plugged = false;
  wait(2100);
  expect(desk).toMatchObject({reading: 'notDetected', peak: 0});
  expect(desk.events).toContainEqual({type: 'signalLost'});

  desk.mat.plugged = true;
  expect(desk.finishAfter(1000)).toEqual([]);
  expect(desk.reading).toEqual({status: 'S', timeMs: 4100});
});

test('the clock does not run on once the app stops listening', () => {
  const desk = plugIn();
  desk.startAfterInspecting(1000);
  wait(1000);
  desk.stop();
  expect(desk.timer.getState().phase).toBe('idle');
  expect(jest.getTimerCount()).toBe(0);
});
