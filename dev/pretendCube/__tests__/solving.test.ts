import {
  formatMoves,
  invertMoves,
  movesOf,
  SOLVED_CUBE,
} from '../../../src/entities/Cube/model';
import {FIRMWARES} from '../firmware';
import {sensedTurns} from '../hands';
import {after, GAP_MS, inspectedCube, SCRAMBLE, timedCube, wait} from './rig';

const [gen2, gen3, gen4, moyu, qiyi, goCube, giiker] = FIRMWARES;
const SOLUTION = sensedTurns(invertMoves(movesOf(SCRAMBLE)));
const LAST = SOLUTION.length - 1;
const SOLVE_MS = LAST * GAP_MS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function expectWholeSolve(results, {withinMs = 5, timeMs = SOLVE_MS} = {}) {
  expect(results).toMatchObject([
    {incomplete: false, startState: null, penalty: 'none'},
  ]);
  const moves = movesOf(results[0].moves);
  expect(formatMoves(moves)).toBe(formatMoves(SOLUTION));
  expect([moves[0].atMs, moves[LAST].atMs]).toEqual([0, results[0].timeMs]);
  expect(Math.abs(results[0].timeMs - timeMs)).toBeLessThanOrEqual(withinMs);
}

async function solveWithFault(rig, turnsBefore, fault) {
  await rig.turn(SOLUTION.slice(0, turnsBefore));
  rig.radio.set(fault);
  await rig.turn(SOLUTION.slice(turnsBefore));
  await wait(5000);
  return rig.results;
}

describe.each(FIRMWARES)('$name', firmware => {
  test('times a solve from its first turn to its last', async () => {
    expectWholeSolve(
      await solveWithFault(await inspectedCube(firmware), 0, {}),
    );
  });

  test('recovers a lost last turn', async () => {
    const rig = await inspectedCube(firmware);
    expectWholeSolve(await solveWithFault(rig, LAST, {turnsToLose: 1}));
  });

  test('keeps time across a pause that overflows a 16-bit gap', async () => {
    const rig = await inspectedCube(firmware);
    await rig.turn(SOLUTION.slice(0, 10));
    await wait(70000);
    await rig.turn(SOLUTION.slice(10));
    expectWholeSolve(rig.results, {timeMs: SOLVE_MS + 70000, withinMs: 30});
  });
});

describe.each([gen2, gen3, gen4, moyu, qiyi, giiker])('$name', firmware => {
  test.each([0, 5, LAST - 3])(
    'recovers three turns lost after turn %i',
    async turnsBefore => {
      const rig = await inspectedCube(firmware);
      expectWholeSolve(
        await solveWithFault(rig, turnsBefore, {turnsToLose: 3}),
      );
    },
  );

  test.each([252, 253, 254, 255, 256])(
    'recovers turns lost as the counter passes %i',
    async counter => {
      const rig = await timedCube(firmware);
      await rig.turn('U '.repeat(224) + SCRAMBLE, 50);
      rig.tap();
      const turnsBefore = counter - 224 - SOLUTION.length;
      expectWholeSolve(
        await solveWithFault(rig, turnsBefore, {turnsToLose: 3}),
      );
    },
  );
});

describe.each([gen2, gen3, gen4, moyu, qiyi])('$name', firmware => {
  test.each([0, 12, LAST])(
    'loses no time when turn %i arrives 3 s late',
    async turnsBefore => {
      const rig = await inspectedCube(firmware);
      expectWholeSolve(
        await solveWithFault(rig, turnsBefore, {nextDelayMs: 3000}),
        {withinMs: turnsBefore ? 5 : 40},
      );
    },
  );

  test('takes back the DNF of a tap that only overtook the last turn', async () => {
    const rig = await inspectedCube(firmware);
    setTimeout(rig.tap, SOLVE_MS + GAP_MS + 1000);
    expectWholeSolve(await solveWithFault(rig, LAST, {nextDelayMs: 3000}));
  });

  test('keeps the DNF of a tap made before the last turn', async () => {
    const rig = await inspectedCube(firmware);
    setTimeout(rig.tap, SOLVE_MS + GAP_MS / 2);
    expect(await solveWithFault(rig, LAST, {nextDelayMs: 3000})).toMatchObject([
      {penalty: 'dnf'},
    ]);
  });

  test.each([
    [14900, 'none'],
    [15100, 'plus2'],
    [17100, 'dnf'],
  ])(
    'judges a first turn at %i ms as %s though it arrives late',
    async (inspectionMs, penalty) => {
      const rig = await inspectedCube(firmware);
      await wait(inspectionMs - GAP_MS);
      const [result] = await solveWithFault(rig, 0, {nextDelayMs: 3000});
      expect(result.penalty).toBe(penalty);
      expect(Math.abs(result.inspectionMs - inspectionMs)).toBeLessThan(10);
    },
  );
});

test.each([
  [gen2, 8],
  [moyu, 6],
  [qiyi, 12],

  [goCube, 1],
  [
    {
      ...gen4,
      answer: (request, chip) =>
        gen4.answer(request, {
          ...chip,
          turns: chip.turns.map(() => ({move: {family: '?'}})),
        }),
    },
    2,
  ],
])(
  'a loss past recovery marks the solve and never flatters it (%#)',
  async (firmware, turnsToLose) => {
    const [result] = await solveWithFault(await inspectedCube(firmware), 2, {
      turnsToLose,
    });
    expect(result).toMatchObject({incomplete: true, penalty: 'none'});
    expect(result.timeMs).toBeGreaterThan(SOLVE_MS - 5);
    expect(result.timeMs).toBeLessThan(SOLVE_MS + 700);
  },
);

test('scrambling starts nothing, and nor does a turn before the tap', async () => {
  const rig = await timedCube(gen2);
  await rig.turn(`${SCRAMBLE} R`);
  expect(rig.phase()).toBe('idle');
});

test('the end of the scramble starts nothing when it arrives after the tap', async () => {
  const rig = await timedCube(gen2);
  const turns = sensedTurns(movesOf(SCRAMBLE));
  await rig.turn(turns.slice(0, -2));
  rig.radio.set({nextDelayMs: 3000});
  await rig.turn(turns.slice(-2));
  await wait(500);
  rig.tap();
  await wait(4000);
  expect(rig.phase()).toBe('inspecting');
  expectWholeSolve(await solveWithFault(rig, 0, {}));
});

test('with inspection off, the first turn after the scramble starts the clock', async () => {
  const rig = await timedCube(gen2, {inspection: false});
  await rig.turn(`R R' ${SCRAMBLE}`);
  expect(rig.phase()).toBe('idle');
  expectWholeSolve(await solveWithFault(rig, 0, {}));
});

test('a solve from another state keeps the state that it started from', async () => {
  const rig = await timedCube(qiyi);
  rig.tap();
  await rig.turn("R R'", 1000);
  expect(rig.results).toMatchObject([
    {startState: SOLVED_CUBE, moves: "R@0 R'@992"},
  ]);
});

test('a drop leaves the clock running for a manual stop, even once the cube is back', async () => {
  const rig = await inspectedCube(gen4);
  await solveWithFault(rig, 3, {isInRange: false});
  rig.radio.set({isInRange: true});
  await rig.connect();
  await rig.turn("R R'");
  expect(rig.phase()).toBe('running');
  rig.tap();
  expect(rig.results).toMatchObject([{incomplete: true, penalty: 'none'}]);
  expect(movesOf(rig.results[0].moves)).toHaveLength(3);
});

test('a drop calls off an inspection that no turn could end', async () => {
  const rig = await inspectedCube(gen4);
  rig.radio.set({isInRange: false});
  await wait(20000);
  expect([rig.phase(), rig.results]).toEqual(['idle', []]);
  expect(rig.onNoCube).toHaveBeenCalledTimes(1);
});

test('another goal than the solved cube can stop the clock', async () => {
  const rig = await inspectedCube(moyu, {
    isDone: cube => cube === after(`${SCRAMBLE} R U F`),
  });
  await rig.turn('R U F L');
  expect(formatMoves(movesOf(rig.results[0].moves))).toBe('R U F');
});
