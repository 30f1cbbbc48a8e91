import {formatTimedMoves, movesOf} from '../../../../entities/Cube/model';
import {shareText, storedPhases} from '..';
import {CROSS, PAIRS, solve, STEPS} from './solves';

const SPLITS = [1500, 1000, 1200, 1800, 1100, 2400, 3000];
const WORDS = {
  heading: ['12.00', "R U\nR' F"],
  inspection: 'inspection',
  unfinished: 'unfinished',
  describe: phase => phase.name,
};

const durationsOf = ({phases}) => phases.map(at => at.endMs - at.startMs);

/** A move every 100 ms, and a pause of a second before each step. */
function timed(steps, fromMs = 0) {
  let atMs = fromMs - 1100;
  return formatTimedMoves(
    steps.flatMap(step =>
      movesOf(step).map((move, at) => {
        atMs += at === 0 ? 1100 : 100;
        return {...move, atMs};
      }),
    ),
  );
}

test('typed moves get estimates from their share of the turns', () => {
  const result = solve(STEPS);
  expect(result.timeSource).toBe('estimated');
  result.phases.forEach(({startMs, endMs, stmCount, recognitionMs}) => {
    expect(endMs - startMs).toBeCloseTo((12000 * stmCount) / result.stm, -1);
    expect(recognitionMs).toBeNull();
  });
});

test('typed splits replace the estimates', () => {
  const result = solve(STEPS, {splitsMs: SPLITS});
  expect(result.timeSource).toBe('typed');
  expect(durationsOf(result)).toEqual(SPLITS);
  expect(storedPhases(result)[1]).toEqual({
    name: 'f2l1',
    startMs: 1500,
    endMs: 2500,
    stmCount: 4,
  });
});

test('splits never run past the solve', () => {
  expect(durationsOf(solve(STEPS, {splitsMs: SPLITS, timeMs: 4000}))).toEqual([
    1500, 1000, 1200, 300, 0, 0, 0,
  ]);
});

test.each([0, 73000])('timestamps from %i ms split each phase', fromMs => {
  const result = solve(STEPS, {moves: timed(STEPS, fromMs), timeMs: 10800});
  expect(result.timeSource).toBe('measured');
  expect(result.phases.slice(0, 2)).toMatchObject([
    {endMs: 500, recognitionMs: 0, executionMs: 500, tps: 12},
    {endMs: 1900, recognitionMs: 1200, executionMs: 200},
  ]);
  expect(result.phases[6].endMs).toBe(10800);
});

test('a pair that ends inside a half turn ends at its first quarter', () => {
  const opening = [CROSS, PAIRS[0], PAIRS[2]];
  const {phases} = solve([...opening, "R' U' R2 U R'", STEPS[6]], {
    moves: `${timed(opening)} R'@5000 U'@5100 R@5200 R@5300 U@5400 R'@5500`,
  });
  expect(phases[3]).toMatchObject({stmCount: 3, endMs: 5200});
});

test('the time after a cube drops out belongs to no finished phase', () => {
  const result = solve(STEPS, {moves: timed(STEPS.slice(0, 2))});
  expect(durationsOf(result)).toEqual([500, 1400]);
  expect(result.unfinished).toMatchObject({name: 'f2l2', endMs: 12000});
});

test('timestamps that run backwards give no negative time', () => {
  const moves = timed(STEPS).replace('@1900', '@3');
  expect(Math.min(...durationsOf(solve(STEPS, {moves})))).toBeGreaterThan(0);
});

test('the shared text has a commented line for each phase', () => {
  const result = solve(['y', ...STEPS], {splitsMs: SPLITS});
  expect(shareText(result, WORDS).split('\n').slice(0, 5)).toEqual([
    '// 12.00',
    "// R U R' F",
    'y // inspection',
    `${CROSS} // cross (1.500 s)`,
    `${PAIRS[0]} // f2l1 (1.000 s)`,
  ]);
});

test.each([
  ['typed moves', STEPS, {}],
  ['typed splits', STEPS, {splitsMs: SPLITS}],
  ['skips', ['z2', CROSS, ...PAIRS.slice(1), 'y'], {splitsMs: SPLITS}],
  ['a smart cube', STEPS, {moves: timed(STEPS)}],
  ['a dropped smart cube', STEPS, {moves: timed([CROSS, PAIRS[0], "U' R'"])}],
  ['another method', ["(R U F' L2 D M)6"], {}],
])('a solve with %s is the same when pasted back', (_, steps, input) => {
  const result = solve(steps, input);
  expect(solve(steps, {moves: shareText(result, WORDS)})).toEqual({
    ...result,
    timeSource: result.timeSource === 'estimated' ? 'estimated' : 'typed',
  });
});

test('times shared from another solve are not believed', () => {
  const moves = shareText(solve(STEPS, {splitsMs: SPLITS}), WORDS);
  expect(solve(STEPS, {moves, timeMs: 9000}).timeSource).toBe('estimated');
});
