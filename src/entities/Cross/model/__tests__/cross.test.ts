import fc from 'fast-check';
import {
  applyMoves,
  centresOf,
  colourOf,
  COLOURS,
  EDGE_STICKERS,
  FAMILIES,
  formatMoves,
  movesOf,
  SOLVED_CUBE,
} from '../../../Cube/model';
import {crossStateOf, FACE_TURNS} from '../crossState';
import {findCrosses} from '../findCrosses';
import {shortestPaths} from '../search';
import {wrongCrossEdges} from '../wrongEdges';

const anyMove = fc.record({
  family: fc.constantFrom(...Object.keys(FAMILIES)),
  amount: fc.constantFrom(1, -1, 2),
});

function placements(edges, count) {
  return count === 0
    ? [[]]
    : edges.flatMap(edge =>
        placements(
          edges.filter(other => other !== edge),
          count - 1,
        ).flatMap(rest => edge.map(sticker => [sticker, ...rest])),
      );
}

test('the lengths of all 190,080 crosses have the known distribution', () => {
  const counts = Array(9).fill(0);
  for (const stickers of placements(EDGE_STICKERS, 4)) {
    counts[shortestPaths(crossStateOf(stickers))[0].length]++;
  }
  expect(counts).toEqual([1, 15, 158, 1394, 9809, 46381, 97254, 34966, 102]);
});

test('every solution leaves the cross solved at the bottom, held as it says', () => {
  fc.assert(
    fc.property(
      fc.array(anyMove, {maxLength: 25, size: 'max'}),
      fc.constantFrom(...COLOURS),
      (scramble, colour) => {
        const {rotation, front, solutions} = findCrosses(scramble, colour);
        expect(solutions.length).toBeGreaterThan(0);
        for (const solution of solutions) {
          const moves = [...scramble, ...rotation, ...solution];
          const cube = applyMoves(SOLVED_CUBE, moves);
          const held = centresOf(cube).map(colourOf);
          expect(wrongCrossEdges(cube, colour)).toEqual([]);
          expect(held.slice(2, 4)).toEqual([front, colour]);
        }
      },
    ),
    {seed: 1, numRuns: 300},
  );
});

test('it finds what trying every sequence finds, with opposite faces in one order', () => {
  const scramble = movesOf("R L F'");
  const cube = applyMoves(SOLVED_CUBE, scramble);
  const tried = FACE_TURNS.flatMap(a =>
    FACE_TURNS.flatMap(b => FACE_TURNS.map(c => [a, b, c])),
  ).filter(
    moves => wrongCrossEdges(applyMoves(cube, moves), 'yellow').length === 0,
  );
  expect(
    findCrosses(scramble, 'yellow').solutions.map(formatMoves).sort(),
  ).toEqual(
    tried
      .map(formatMoves)
      .filter(text => !text.includes("L' R'"))
      .sort(),
  );
});

test('a solved cross has one solution, of no moves', () => {
  expect(findCrosses(movesOf("R U R'"), 'yellow').solutions).toEqual([[]]);
});

test('wrong edges are named by their other colour, in any grip', () => {
  const cube = applyMoves(SOLVED_CUBE, movesOf('F x y'));
  expect(wrongCrossEdges(cube, 'white')).toEqual(['green']);
  expect(wrongCrossEdges(cube, 'blue')).toEqual([]);
  expect(wrongCrossEdges(cube, 'green')).toHaveLength(4);
});
