import fc from 'fast-check';
import {fitClock} from '../clockFit';

const SOLVE_MS = 20000;

/** A hundred and one turns, each arriving after its delay. */
function readings(rate, delayOf) {
  return Array.from({length: 101}, (_, i) => ({
    cubeMs: 5e8 + (i * SOLVE_MS * rate) / 100,
    arrivalMs: 9e8 + (i * SOLVE_MS) / 100 + delayOf(i),
  }));
}

function errorMs(turns) {
  const fit = fitClock(turns);
  return Math.abs(fit(turns[100].cubeMs) - fit(turns[0].cubeMs) - SOLVE_MS);
}

test('takes out the skew that would cost a 20 s solve 160 ms', () => {
  expect(errorMs(readings(0.992, () => 20))).toBeLessThan(0.01);
});

test('ignores a stall of any length, anywhere in the solve', () => {
  const scatter = i => (i * 37) % 50;
  fc.assert(
    fc.property(
      fc.integer({min: 990, max: 1010}),
      fc.integer({min: 0, max: 100}),
      fc.integer({min: 150, max: 10000}),
      (perMille, from, stallMs) => {
        const held = i => (i < from ? 0 : stallMs - (i - from) * 200);
        const turns = readings(perMille / 1000, i =>
          Math.max(scatter(i), held(i)),
        );
        expect(errorMs(turns)).toBeLessThan(20);
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

test('trusts the cube over two arrivals', () => {
  const fit = fitClock([
    {cubeMs: 0, arrivalMs: 100},
    {cubeMs: 5000, arrivalMs: 5140},
  ]);
  expect(fit(5000) - fit(0)).toBe(5000);
});

test('gives no fit without a turn that has both times', () => {
  expect(
    fitClock([
      {cubeMs: null, arrivalMs: 5},
      {cubeMs: 5, arrivalMs: null},
    ]),
  ).toBeNull();
});
