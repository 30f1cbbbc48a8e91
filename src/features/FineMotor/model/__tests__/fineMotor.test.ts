import {seededRandom} from '../../../../entities/Task/model/__tests__/seededRandom';
import {
  drawLane,
  drawNextDot,
  FIELD,
  FIELD_CENTRE,
  judgeStroke,
  judgeTap,
  recordTry,
  scoreMotor,
  startRound,
  TARGET_RADIUS,
  WAITING_ROUND,
} from '..';
import {distance} from '../geometry';

const clearance = ({x, y}) => Math.min(x, y, FIELD.width - x, FIELD.height - y);

test('dots are equally far apart, and dots and lanes fit the field', () => {
  const random = seededRandom(5);
  let dot = FIELD_CENTRE;
  for (let i = 0; i < 1000; i++) {
    const next = drawNextDot(dot, random);
    expect(distance(dot, next)).toBeCloseTo(140);
    expect(
      Math.min(...[next, ...drawLane(random)].map(clearance)),
    ).toBeGreaterThan(TARGET_RADIUS);
    dot = next;
  }
});

test('a tap hits up to the edge of the dot', () => {
  expect(judgeTap({x: 22, y: 0}, {x: 0, y: 0})).toEqual({
    hit: true,
    deviation: 22,
  });
  expect(judgeTap({x: 15, y: 20}, {x: 0, y: 0})).toEqual({
    hit: false,
    deviation: 25,
  });
});

describe('a stroke', () => {
  const lane = drawLane(seededRandom(9));

  test('hits along the centre line', () => {
    expect(judgeStroke(lane, lane)).toEqual({
      hit: true,
      deviation: expect.closeTo(0),
    });
  });

  test.each([
    ['cuts the curve', [lane[0], lane.at(-1)]],
    ['stops short', lane.slice(0, 20)],
    ['starts late', lane.slice(12)],
    ['runs backward', [...lane].reverse()],
    ['is only a tap', [lane[0]]],
  ])('misses if it %s', (_, stroke) => {
    expect(judgeStroke(stroke, lane).hit).toBe(false);
  });

  test('has the same deviation at any sampling rate, and when it rests', () => {
    const straight = [
      {x: 0, y: 0},
      {x: 200, y: 0},
    ];
    const drifting = samples =>
      Array.from({length: samples + 1}, (_, i) => ({
        x: (200 * i) / samples,
        y: (10 * i) / samples,
      }));
    const resting = [...Array(50).fill(straight[0]), ...drifting(10)];
    for (const stroke of [drifting(1), drifting(333), resting]) {
      expect(judgeStroke(stroke, straight).deviation).toBeCloseTo(5, 1);
    }
  });
});

test('a round counts the tries of its 15 seconds only', () => {
  const verdict = {hit: true, deviation: 1};
  expect(recordTry(WAITING_ROUND, verdict, 500).tries).toHaveLength(0);
  const round = startRound(startRound(WAITING_ROUND, 1000), 2000);
  expect(recordTry(round, verdict, 15_999).tries).toHaveLength(1);
  expect(recordTry(round, verdict, 16_000).tries).toHaveLength(0);
});

test('the score is pace times accuracy times precision', () => {
  const tries = (count, hits, deviation) =>
    Array.from({length: count}, (_, i) => ({
      hit: i < hits,
      deviation,
      at: 300 * i,
    }));
  expect(scoreMotor(tries(50, 50, 0), tries(13, 13, 0)).score).toBe(100);
  expect(scoreMotor([], []).score).toBe(0);
  expect(scoreMotor(tries(50, 45, 11), tries(10, 6, 11))).toEqual({
    score: expect.closeTo(100 * 0.75 * 0.85 * 0.75),
    metrics: {
      hits: 51,
      misses: 9,
      tapHits: 45,
      traceHits: 6,
      meanDeviationPx: 11,
      meanResponseMs: 300,
    },
  });
});
