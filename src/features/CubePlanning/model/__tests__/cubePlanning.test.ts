import {
  applyMoves,
  movesOf,
  SOLVED_CUBE,
} from '../../../../entities/Cube/model';
import {
  hasCross,
  scoreCross,
  shortestCrossLength,
  witnessedExecution,
} from '..';

const plan = plannedMoves => ({plannedMoves, planningMs: 9000});
const made = (madeMoves, executionMs) => ({
  madeMoves,
  executionMs,
  crossSolved: true,
  countedByCube: false,
});

test('the task is about the white cross', () => {
  expect(hasCross(applyMoves(SOLVED_CUBE, movesOf("z2 R U R'")))).toBe(true);
  expect(hasCross(applyMoves(SOLVED_CUBE, movesOf('U')))).toBe(false);
  expect(shortestCrossLength('D F R')).toBe(2);
});

test('the score is plan accuracy times the mean of economy and speed', () => {
  expect(scoreCross(6, plan(6), made(6, 1200)).score).toBe(100);
  expect(scoreCross(6, plan(5), made(5, 1500)).score).toBe(100);
  const {score, metrics} = scoreCross(4, plan(6), made(8, 3000));
  expect(score).toBe(37.5);
  expect(metrics).toMatchObject({planAccuracy: 0.75, madeMoves: 8});
  expect(scoreCross(4, plan(8), made(6, 3000)).metrics.planAccuracy).toBe(0.75);
});

test('no cross scores 0, and no move count is made up', () => {
  const missed = madeMoves =>
    scoreCross(6, plan(6), {...made(madeMoves, 1200), crossSolved: false});
  expect(missed(6)).toMatchObject({
    score: 0,
    metrics: {planAccuracy: 0, madeMoves: 6},
  });
  expect(missed(null).metrics).not.toHaveProperty('madeMoves');
});

test('a smart cube counts only if it saw every turn', () => {
  const result = {
    moves: 'R@0 U@400',
    incomplete: false,
    penalty: 'none',
    timeMs: 400,
  };
  const witnessed = changes =>
    witnessedExecution(
      {...result, ...changes},
      moves => moves.split(' ').length,
    );
  expect(witnessed({})).toEqual({...made(2, 400), countedByCube: true});
  expect(witnessed({penalty: 'dnf'}).crossSolved).toBe(false);
  expect(witnessed({incomplete: true})).toBeNull();
  expect(witnessed({moves: null})).toBeNull();
});
