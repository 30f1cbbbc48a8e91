import {
  fromPieces,
  permutationParity,
  type Cube,
} from '../../../entities/Cube/model';
import type {RandomBelow} from './random';

function drawPermutation(size: number, random: RandomBelow): number[] {
  const pieces: number[] = [];
  for (let piece = 0; piece < size; piece++) {
    pieces.splice(random(piece + 1), 0, piece);
  }
  return pieces;
}

/** The last piece is turned so that the total is a whole number of turns. */
function drawOrientation(
  size: number,
  sides: number,
  random: RandomBelow,
): number[] {
  const free = Array.from({length: size - 1}, () => random(sides));
  const total = free.reduce((sum, turn) => sum + turn, 0);
  return [...free, (sides - (total % sides)) % sides];
}

/** Any solvable state, each as likely as the others. */
export function drawCube(random: RandomBelow): Cube {
  const cp = drawPermutation(8, random);
  const ep = drawPermutation(12, random);
  if (permutationParity(cp) !== permutationParity(ep)) {
    // This pairs each unsolvable order with one solvable one, so none gains.
    [ep[0], ep[1]] = [ep[1], ep[0]];
  }
  const co = drawOrientation(8, 3, random);
  const eo = drawOrientation(12, 2, random);
  return fromPieces({cp, co, ep, eo});
}
