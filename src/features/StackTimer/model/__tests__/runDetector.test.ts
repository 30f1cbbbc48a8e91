import {createRunDetector} from '../runDetector';

const LOST = null;

function inputsOf(...times) {
  const runs = createRunDetector();
  return times.flatMap(
    (timeMs, index) =>
      (timeMs === LOST ? runs.loseSignal() : runs.read(timeMs, index * 120)) ??
      [],
  );
}

test("a run starts at the first running packet's arrival less its time", () => {
  expect(inputsOf(0, 0, 0, 70, 190, 250, 250, 250)).toEqual([
    {type: 'deviceStart', at: 3 * 120 - 70},
    {type: 'deviceStop', at: 6 * 120, timeMs: 250},
  ]);
});

test.each([
  ['a reset', 0, 'cancel'],
  ['a lost signal', LOST, 'deviceLost'],
])('%s ends a run without a time', (_, ending, type) => {
  expect(inputsOf(0, 70, 190, ending, ending).map(input => input.type)).toEqual(
    ['deviceStart', type],
  );
});

test.each([
  ['a time showing at plug-in', [9870, 9870, 9870, 0], []],
  ['a run under way at plug-in', [5000, 5120, 5240, 5300, 5300], []],
  ['a still time straight after zero', [0, 1500, 1500, 1500], []],
  ['a jump from zero that no run makes', [0, 9000, 9120, 9200, 9200], []],
  ['a timer that stopped while unplugged', [0, 70, 190, LOST, 9870, 9870], []],
  ['one time on both sides of a lost signal', [0, 70, 190, LOST, 190], []],
  ['a few lost packets', [0, 1500, 3000, 3280, 3280], [3280]],
  ['plugging in again afterwards', [0, 70, 900, 900, LOST, 900, 900], [900]],
  ['swapped digits while running', [0, 70, 910, 310, 430, 430], [430]],
  ['swapped digits afterwards', [0, 70, 3280, 3280, 3820, 3280, 3280], [3280]],
  ['two runs of the same time', [0, 70, 900, 900, 0, 70, 900, 900], [900, 900]],
])('%s', (_, times, solves) => {
  expect(inputsOf(...times).flatMap(input => input.timeMs ?? [])).toEqual(
    solves,
  );
});
