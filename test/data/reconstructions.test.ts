import {formatTimedMoves, movesOf} from '../../src/entities/Cube/model';
import {reconstruct, shareText} from '../../src/features/Reconstruction/model';
import {simulateStream, spansOf} from '../support/simulateStream';
import {readRealSolves} from './realSolves';

/** Cubeast's steps that end our seven phases: it splits OLL and PLL in two. */
const CUBEAST_STEPS = [0, 1, 2, 3, 4, 6, 8];

const typed = readRealSolves('typed');
const labelled = typed.filter(row => row.labels);
const figures = [];

function share(label, count, total) {
  const percent = ((100 * count) / total).toFixed(1);
  figures.push(`${label.padEnd(60)} ${percent}% (${count} of ${total})`);
  return count / total;
}

function shareOf(label, items, holds) {
  return share(label, items.filter(holds).length, items.length);
}

function read({scramble, solution, timeMs}, moves = solution) {
  return reconstruct({scramble, moves, timeMs: timeMs ?? 10000});
}

/** Line breaks go too, since they also show where the steps end. */
function readBare(row) {
  return read(row, row.solution.replace(/\/\/.*/g, '').replace(/\s+/g, ' '));
}

function worstMiss(row) {
  let stm = 0;
  const misses = readBare(row).phases?.map(({name, stmCount}) => {
    stm += stmCount;
    return Math.abs((row.labels[name] ?? stm) - stm);
  });
  return misses?.length === 7 ? Math.max(...misses) : Infinity;
}

afterAll(() => process.stdout.write(`\n${figures.join('\n')}\n\n`));

test('every typed solve is read as typed, with its STM', () => {
  const right = shareOf('Typed solves solved, with their STM', typed, row => {
    const {solved, stm} = read(row);
    return solved && stm === row.stm;
  });
  expect(right).toBe(1);
});

test('the phases end where the reconstructors ended them', () => {
  const isRight = row => worstMiss(row) === 0;
  const heldOut = labelled.filter(({id}) => id.split('-')[1] % 3 === 0);
  const right = shareOf('All seven boundaries right', labelled, isRight);
  shareOf('  of the solves held out from tuning', heldOut, isRight);
  shareOf('All seven within one turn', labelled, row => worstMiss(row) <= 1);
  expect(right).toBeGreaterThanOrEqual(0.88);
});

test('Roux is told from CFOP', () => {
  const isOther = row => readBare(row).phases === null;
  const roux = typed.filter(({method}) => method === 'Roux');
  expect(
    shareOf('Roux solves reported as not CFOP', roux, isOther),
  ).toBeGreaterThanOrEqual(0.9);
  expect(
    shareOf('Labelled solves reported as not CFOP', labelled, isOther),
  ).toBeLessThanOrEqual(0.01);
});

test('no unsolved row is called solved', () => {
  const rows = readRealSolves('unsolved');
  expect(
    shareOf('Unsolved rows called solved', rows, row => read(row).solved),
  ).toBe(0);
});

test('every solve is the same when its shared text is pasted back', () => {
  const words = {
    heading: [],
    inspection: 'inspection',
    unfinished: 'unfinished',
    describe: ({name}) => name,
  };
  for (const row of [...typed, ...readRealSolves('smart')]) {
    const result = read(row, row.moves);
    expect(read(row, shareText(result, words)).phases).toEqual(result.phases);
  }
});

test('smart-cube solves agree with Cubeast', () => {
  const solves = readRealSolves('smart').map(row => ({
    ...reconstruct(row),
    ...row.cubeast,
  }));
  const ends = solves.flatMap(({phases, steps}) =>
    CUBEAST_STEPS.map((step, phase) => phases[phase].endMs - steps[step].endMs),
  );
  const worst = Math.max(
    ...solves.map(({stm, sliceTurns}) => Math.abs(stm / sliceTurns - 1)),
  );
  const same = shareOf("Phase ends equal to Cubeast's", ends, ms => ms === 0);
  figures.push(
    `Totals differ from Cubeast's by at most ${(100 * worst).toFixed(1)}%`,
  );
  expect(same).toBeGreaterThanOrEqual(0.97);
  expect(worst).toBeLessThanOrEqual(0.03);
});

test.each([2, 12])('streams simulated at %i turns a second', tps => {
  const made = [];
  const rebuilt = [];
  typed.forEach((row, seed) => {
    const moves = movesOf(row.solution);
    const stream = simulateStream(moves, tps, seed);
    const timeMs = stream[stream.length - 1].atMs;
    const result = read({...row, timeMs}, formatTimedMoves(stream));
    expect(result.solved).toBe(true);
    const written = spansOf(moves);
    const found = spansOf(result.moves);
    for (const span of written) {
      const match = found.find(
        ({start, end}) => start === span.start && end === span.end,
      );
      made.push({...span, match});
    }
    for (const span of found) {
      const parts = written.filter(
        ({start, end}) => start < span.end && end > span.start,
      );
      const families = new Set(parts.map(({move}) => move.family));
      rebuilt.push({parts: parts.length, families: families.size});
    }
  });
  const at = `Simulated, ${tps} TPS:`;
  const slices = shareOf(
    `${at} slices recovered`,
    made.filter(({isSlice}) => isSlice),
    ({match}) => match?.isSlice,
  );
  const doubles = shareOf(
    `${at} double turns recovered`,
    made.filter(({isSlice, size}) => !isSlice && size === 2),
    ({match}) => match,
  );
  const falseMerges = shareOf(
    `${at} false merges of different moves`,
    rebuilt,
    ({families}) => families > 1,
  );
  shareOf(
    `${at} merges of a move typed twice`,
    rebuilt,
    ({parts, families}) => parts > 1 && families === 1,
  );
  shareOf(
    `${at} moves given the letter typed`,
    made,
    ({move, match}) => match?.move.family === move.family,
  );
  expect(slices).toBeGreaterThan(0.85);
  expect(doubles).toBeGreaterThan(0.99);
  expect(falseMerges).toBeLessThan(0.005);
});
