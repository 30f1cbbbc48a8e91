import {formatMoves, movesOf} from '../../../../../entities/Cube/model';
import {readableStart} from '../readableStart';

test.each([
  ['R U Q F', 'R U'],
  ["F (R U R'", "F R U R'"],
  ['F (R (U Q) D)', 'F R U'],
  ['F [R, U', 'F R'],
  ['R U) F', 'R U'],
])('%j reads as %j so far', (typed, moves) => {
  expect(formatMoves(movesOf(readableStart(typed)))).toBe(moves);
});
