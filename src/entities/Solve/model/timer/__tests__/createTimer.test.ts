import {createTimer} from '../createTimer';
import type {TimerEvent} from '../types';

const RULES = {source: 'screen', inspection: true, holdMs: 300} as const;

function begin() {
  const timer = createTimer(RULES);
  const heard: [number, TimerEvent][] = [];
  const activate = () => timer.send({type: 'activate', at: performance.now()});
  timer.onEvent(event => heard.push([performance.now(), event]));
  activate();
  return {timer, heard, activate};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('it wakes itself for the calls and the DNF, and then rests', () => {
  const {heard} = begin();
  jest.runAllTimers();
  expect(heard.map(([at, {type}]) => [at, type])).toEqual([
    [0, 'began'],
    [8000, 'call'],
    [12000, 'call'],
    [17000, 'expired'],
  ]);
});

test('a changed wall clock changes no time, and is reported', () => {
  const {heard, activate} = begin();
  activate();
  jest.advanceTimersByTime(5000);
  jest.setSystemTime(Date.now() + 3600000);
  activate();
  expect(heard.at(-1)![1]).toMatchObject({
    result: {timeMs: 5000},
    caveat: 'clockJumped',
  });
});

test('new rules wait for the attempt to end', () => {
  const {timer} = begin();
  timer.setRules({...RULES, source: 'stackmat'});
  expect(timer.getRules().source).toBe('screen');
  timer.send({type: 'cancel', at: 0});
  expect(timer.getRules().source).toBe('stackmat');
});
