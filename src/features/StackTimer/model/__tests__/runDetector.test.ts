import {createRunDetector} from '..';

const LOST = null;

function eventsOf(...times) {
  const runs = createRunDetector();
  return times.flatMap(
    (timeMs, index) =>
      (timeMs === LOST ? runs.loseSignal() : runs.read(timeMs, index * 120)) ??
      [],
  );
}

const solvesOf = times =>
  eventsOf(...times)
    .filter(event => event.type === 'finished')
    .map(event => event.timeMs);

test("a run starts at the first running packet's arrival less its time", () => {
  expect(eventsOf(0, 0, 0, 70, 190, 250, 250, 250)).toEqual([
    {type: 'started', at: 3 * 120 - 70},
    {type: 'finished', timeMs: 250},
  ]);
});

test.each([
  ['a reset', 0],
  ['a lost signal', LOST],
])('%s abandons a run', (_, ending) => {
  expect(eventsOf(0, 70, 190, ending, ending).slice(1)).toEqual([
    {type: 'abandoned'},
  ]);
});

test.each([
  ['a time showing at plug-in', [9870, 9870, 9870, 0], []],
  ['a still time straight after zero', [0, 1500, 1500, 1500], []],
  ['a timer that stopped while unplugged', [0, 70, 190, LOST, 9870, 9870], []],
  ['one time on both sides of a lost signal', [0, 70, 190, LOST, 190], []],
  ['plugging in during a run', [5000, 5120, 5240, 5300, 5300], [5300]],
  ['plugging in again afterwards', [0, 70, 900, 900, LOST, 900, 900], [900]],
  ['swapped digits while running', [0, 70, 910, 310, 430, 430], [430]],
  ['swapped digits afterwards', [0, 70, 3280, 3280, 3820, 3280, 3280], [3280]],
  ['two swaps afterwards', [0, 70, 3280, 3280, 2380, 2830, 3280, 3280], [3280]],
  ['two runs of the same time', [0, 70, 900, 900, 0, 70, 900, 900], [900, 900]],
  [
    'a reset that was missed',
    [0, 70, 900, 900, 100, 220, 340, 400, 400],
    [900, 400],
  ],
])('%s', (_, times, solves) => {
  expect(solvesOf(times)).toEqual(solves);
});
