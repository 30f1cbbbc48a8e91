import {seededRandom} from '../../../../entities/Task/model/__tests__/seededRandom';
import {beginAttempt, reachedGoal, tapPeg} from '../attempt';
import {drawProblems} from '../problems';
import {scoreTowers} from '../score';
import {allTowers, towersByDistance} from '../tower';

const problem = {
  start: [['circle', 'triangle'], ['square'], []],
  goal: [[], ['square', 'circle'], ['triangle']],
  minimum: 2,
};

const play = pegs =>
  pegs.reduce(
    (attempt, peg, index) => tapPeg(attempt, peg, 1000 * (index + 1)),
    beginAttempt(problem),
  );

function solvableIn(attempt, moves) {
  if (reachedGoal(attempt) || moves === 0) {
    return reachedGoal(attempt);
  }
  return [0, 1, 2].some(from =>
    [0, 1, 2].some(to => {
      const next = tapPeg(tapPeg(attempt, from, 0), to, 0);
      return next.moves > attempt.moves && solvableIn(next, moves - 1);
    }),
  );
}

test('the problem space has the known size', () => {
  const layers = allTowers().map(towersByDistance);
  const pairsAt = moves => layers.flatMap(from => from[moves]).length;
  expect(layers).toHaveLength(36);
  expect([2, 3, 4, 5].map(pairsAt)).toEqual([168, 216, 174, 168]);
});

test('a run is a practice problem and twelve with true minimums', () => {
  const random = seededRandom(7);
  const runs = Array.from({length: 20}, () => drawProblems(random));
  for (const run of runs) {
    expect(run.map(({minimum}) => minimum).join('')).toBe('2223344445555');
    for (const drawn of run) {
      expect(solvableIn(beginAttempt(drawn), drawn.minimum)).toBe(true);
      expect(solvableIn(beginAttempt(drawn), drawn.minimum - 1)).toBe(false);
    }
  }
  expect(new Set(runs.map(run => JSON.stringify(run))).size).toBe(20);
});

test('a full peg refuses the ball, which stays in the hand', () => {
  expect(play([0, 2, 0, 2])).toMatchObject({
    moves: 1,
    lifted: 0,
    refused: true,
  });
  expect(play([0, 2, 0, 2, 1])).toMatchObject({moves: 2, refused: false});
});

test('planning runs on while a ball is put back or an empty peg is tapped', () => {
  const attempt = play([2, 1, 1, 0, 2, 0, 1]);
  expect(reachedGoal(attempt)).toBe(true);
  expect(attempt).toMatchObject({moves: 2, planningMs: 4000});
});

test('a solved problem takes no more moves', () => {
  expect(play([0, 2, 0, 1, 1, 0])).toEqual(play([0, 2, 0, 1]));
});

test('the score is the mean of minimum over moves', () => {
  const detour = play([1, 2, 2, 1, 0, 2, 0, 1]);
  expect(scoreTowers([play([2, 0, 2, 0, 1]), detour])).toEqual({
    score: 75,
    metrics: {
      moves: 6,
      minimumMoves: 4,
      problems: 2,
      solvedInMinimum: 1,
      meanPlanningMs: 1500,
    },
  });
});
