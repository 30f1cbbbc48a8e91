import {
  formatMoves,
  invertMoves,
  movesOf,
} from '../../../../entities/Cube/model';
import {reconstruct} from '..';

export const CROSS = "D R' F D2 L B";
export const PAIRS = [
  "U L U L'",
  "U' R' U' R",
  "U2 L' U' L U L' U' L",
  "U R U' R'",
];
export const SUNE = "R U R' U R U2 R'";
export const T_PERM = "R U R' U' R' F R2 U' R' U' R U R' F'";
export const STEPS = [CROSS, ...PAIRS, `U ${SUNE}`, `U ${T_PERM} U'`];

/** The scramble that these moves solve, with the yellow cross on the bottom. */
export function scrambleFor(moves) {
  return formatMoves(invertMoves(movesOf(moves)));
}

export function solve(steps, input = {}) {
  const moves = steps.join('\n');
  const scramble = scrambleFor(moves);
  return reconstruct({scramble, moves, timeMs: 12000, ...input});
}

export function stepsOf({phases}) {
  return phases.map(phase => formatMoves(phase.moves));
}
