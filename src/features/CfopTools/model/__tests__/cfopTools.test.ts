import {randomTurns} from '../../../../../test/support/randomTurns';
import {
  applyMoves,
  COLOURS,
  formatMoves,
  isSolved,
  movesOf,
  SOLVED_CUBE,
} from '../../../../entities/Cube/model';
import {predictCases, solveCross} from '..';

const predict = (scramble, cross, colour) =>
  predictCases(movesOf(scramble), movesOf(cross), colour);

test('a cross solution starts with the rotation that its colour needs', () => {
  expect(solveCross('R F', 'white')).toEqual(["z2 F' L'"]);
  expect(solveCross('R F', 'yellow')).toEqual(["F' R'"]);
  expect(solveCross('z2 R F', 'white')).toEqual(["F' R'"]);
});

test('over 1,000 seeded scrambles, every predicted continuation solves the cube', () => {
  const seen = new Set();
  randomTurns(1000).forEach((scramble, at) => {
    const colour = COLOURS[at % 6];
    const [cross] = solveCross(scramble, colour);
    const {rotation, pairs, oll, pll} = predict(scramble, cross, colour);
    const cube = applyMoves(SOLVED_CUBE, [
      ...movesOf(`${scramble} ${cross}`),
      ...rotation,
      ...pairs.flatMap(pair => [...pair.freeing, ...pair.moves]),
      ...oll.moves,
      ...pll.moves,
    ]);
    expect([scramble, pairs.length, isSolved(cube)]).toEqual([
      scramble,
      4,
      true,
    ]);
    [...pairs, oll, pll].forEach(
      step => step.algCase && seen.add(step.algCase),
    );
  });
  expect(seen.size).toBe(119);
});

test('it names the cases that a scramble was built from', () => {
  const tPerm = "R U R' U' R' F R2 U' R' U' R U R' F'";
  const scramble = `${tPerm} R U2 R' U' R U' R' R U' R'`;
  const {pairs, oll, pll} = predict(scramble, '', 'yellow');
  expect([...pairs, oll, pll].map(step => step.algCase?.id ?? null)).toEqual([
    ...[null, null, null],
    ...['f2l-4', 'oll-27', 'pll-T'],
  ]);
  expect(pairs[3].colours).toEqual(['green', 'red']);
});

test('a pair in another slot is taken out before its case is named', () => {
  const [pair] = predict("R U' R' U' L' U2 L", '', 'yellow').afterCross;
  expect(pair.stuck).not.toBeNull();
  expect(formatMoves(pair.freeing)).toMatch(/^L' U\S? L$/);
  expect(pair.algCase.set).toBe('f2l');
});

test('skips leave only the last turn of U', () => {
  const {oll, pll} = predict('U', '', 'yellow');
  expect([oll.algCase, pll.algCase]).toEqual([null, null]);
  expect(formatMoves(pll.moves)).toBe("U'");
});

test('moves that make no cross are answered with the wrong edges', () => {
  expect(predict('R F B', "z2 B'", 'white')).toEqual({
    hasCross: false,
    wrongEdges: ['green', 'red'],
    madeInstead: null,
  });
  const [scramble] = randomTurns(1);
  const [blueCross] = solveCross(scramble, 'blue');
  expect(predict(scramble, blueCross, 'white').madeInstead).toBe('blue');
});
