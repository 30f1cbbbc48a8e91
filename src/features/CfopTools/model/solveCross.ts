import {findCrosses} from '../../../entities/Cross/model';
import {formatMoves, movesOf} from '../../../entities/Cube/model';
import type {Colour} from '../../../entities/Cube/model';

/**
 * Every shortest cross as text, each starting with the rotation, if any, that
 * puts its colour at the bottom. Throws if the scramble is not notation.
 */
export function solveCross(scramble: string, colour: Colour): string[] {
  const {rotation, solutions} = findCrosses(movesOf(scramble), colour);
  return solutions.map(moves => formatMoves(rotation.concat(moves)));
}
