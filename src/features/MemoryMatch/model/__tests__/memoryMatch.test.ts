import fc from 'fast-check';
import {seededRandom} from '../../../../entities/Task/model/__tests__/seededRandom';
import {dealGrid, flipCard, GRID_PAIRS, gridStatus, scoreGrids} from '..';

const flipAll = (grid, cards) =>
  cards.reduce((now, card) => flipCard(now, card, now.elapsedMs + 500), grid);

const play = (...cards) =>
  flipAll(
    {
      ...dealGrid(3, Math.random),
      faces: ['key', 'star', 'bell', 'key', 'star', 'bell'],
    },
    cards,
  );

function playWithoutForgetting(dealt) {
  const {faces} = dealt;
  const unseen = faces.map((_, card) => card);
  const knownPartner = card =>
    faces.findIndex(
      (face, other) =>
        other !== card && face === faces[card] && !unseen.includes(other),
    );
  let grid = dealt;
  while (unseen.length > 0) {
    const first = unseen.shift();
    const second =
      knownPartner(first) >= 0 ? knownPartner(first) : unseen.shift();
    grid = flipAll(grid, [first, second]);
    if (faces[first] !== faces[second] && knownPartner(second) >= 0) {
      grid = flipAll(grid, [second, knownPartner(second)]);
    }
  }
  return grid;
}

test('perfect memory scores 100 whatever the deal', () => {
  fc.assert(
    fc.property(fc.integer(), seed => {
      const random = seededRandom(seed);
      const grids = GRID_PAIRS.map(pairs =>
        playWithoutForgetting(dealGrid(pairs, random)),
      );
      expect(scoreGrids(grids)).toEqual({
        score: 100,
        metrics: {span: 12, errors: 0, pairsFound: 45, meanResponseMs: 500},
      });
    }),
    {seed: 11},
  );
});

test('a mismatch is an error only if earlier cards ruled it out', () => {
  expect(play(0, 1).errors).toBe(0);
  expect(play(0, 1, 2, 3).errors).toBe(0);
  expect(play(0, 1, 2, 1).errors).toBe(1);
  expect(play(0, 1, 3, 2).errors).toBe(1);
});

test('a card does not match itself, and a found pair stays found', () => {
  expect(play(0, 0)).toMatchObject({open: [0], matched: [], flips: 1});
  expect(play(0, 3, 0)).toMatchObject({open: [], matched: [0, 3], flips: 2});
});

test('the fourth error ends the grid, which adds nothing to the span', () => {
  const failed = play(2, 5, 0, 1, 0, 1, 0, 1, 0, 1, 0, 1, 0, 3);
  expect(gridStatus(failed)).toBe('failed');
  const cleared = playWithoutForgetting(dealGrid(2, seededRandom(1)));
  const {score, metrics} = scoreGrids([cleared, failed]);
  expect(metrics).toMatchObject({span: 2, errors: 4, pairsFound: 3});
  expect(score).toBeCloseTo(100 / 45);
  expect(scoreGrids([failed])).toMatchObject({score: 0, metrics: {span: 0}});
});
