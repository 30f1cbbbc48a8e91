import {
  CFOP_SOLVE,
  smartCubeSolve,
} from '../../../../../../test/support/cfopSolve';
import {reconstruct} from '../../reconstruct';
import {createPlayer} from '../player';
import {timelineOf} from '../timeline';

const pass = ms => jest.advanceTimersByTime(ms);

function playerOf(solve) {
  const result = reconstruct(solve);
  return {result, player: createPlayer(timelineOf(result, solve.timeMs))};
}

beforeEach(() => {
  jest.useFakeTimers();
  global.requestAnimationFrame = onFrame => setTimeout(onFrame, 10);
  global.cancelAnimationFrame = frame => clearTimeout(frame);
});
afterEach(() => jest.useRealTimers());

test.each([
  ['typed', CFOP_SOLVE],
  [
    'split',
    {...CFOP_SOLVE, splitsMs: [900, 3000, 800, 1000, 2000, 1500, 3140]},
  ],
  ['smart-cube', smartCubeSolve()],
])('the clock of a %s solve agrees with its phases', (_, solve) => {
  const {result, player} = playerOf(solve);
  expect(result.phases).toHaveLength(7);
  for (const phase of result.phases) {
    player.seek(phase.endMove);
    expect(player.state().clockMs).toBeCloseTo(phase.endMs);
  }
});

test('playing waits where the cuber paused, and stops at the end', () => {
  const {result, player} = playerOf(smartCubeSolve());
  const {firstMove} = result.phases[1];
  player.seek(firstMove);
  player.play();
  pass(400);
  expect(player.state()).toMatchObject({position: firstMove, playing: true});
  pass(20000);
  expect(player.state()).toMatchObject({
    position: result.moves.length,
    playing: false,
  });
  expect(jest.getTimerCount()).toBe(0);
});

test('half speed takes twice as long, and a pause rests on a whole move', () => {
  const {player} = playerOf(CFOP_SOLVE);
  const from = player.state().clockMs;
  player.changeSpeed();
  player.play();
  pass(3000);
  expect(player.state().clockMs - from).toBe(1500);
  const {position} = player.state();
  player.pause();
  pass(1000);
  expect(player.state().position).toBe(Math.ceil(position));
});

test('quick steps add up, and stop at the start', () => {
  const {player} = playerOf(CFOP_SOLVE);
  [-1, 1, 1, 1, -1].forEach(direction => {
    player.step(direction);
    pass(30);
  });
  pass(2000);
  expect(player.state().position).toBe(2);
});

test.each([
  {...CFOP_SOLVE, timeMs: 0},
  {...CFOP_SOLVE, moves: 'x y'},
])('a solve with no time or no turns still plays to its end', solve => {
  const {result, player} = playerOf(solve);
  player.play();
  pass(20000);
  expect(player.state().position).toBe(result.moves.length);
});
