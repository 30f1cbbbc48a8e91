import {seededRandom} from '../../../../entities/Task/model/__tests__/seededRandom';
import {directionOf, drawAngleItems, FAN_LINES, scoreAngles} from '..';

test('the fan runs from left to right in steps of 180/14 degrees', () => {
  expect(FAN_LINES).toHaveLength(15);
  for (const line of FAN_LINES) {
    const {x, y} = directionOf(line);
    expect((Math.atan2(-y, -x) * 180) / Math.PI).toBeCloseTo(
      ((line - 1) * 180) / 14,
    );
  }
});

test('each run asks for every line once, in a new order', () => {
  const random = seededRandom(3);
  const lines = () => drawAngleItems(random).map(({line}) => line);
  expect(lines()).not.toEqual(lines());
  expect(lines().sort((a, b) => a - b)).toEqual(FAN_LINES);
});

test('only the exact line is correct', () => {
  const answers = FAN_LINES.map(line => ({
    line,
    chosen: line <= 3 ? line + 1 : line,
    responseMs: 100 * line,
  }));
  expect(scoreAngles(answers)).toEqual({
    score: 80,
    metrics: {correct: 12, items: 15, meanResponseMs: 800},
  });
});
