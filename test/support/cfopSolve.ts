import {
  formatTimedMoves,
  applyMove,
  centresOf,
  FACES,
  FAMILIES,
  isRotation,
  movesOf,
  oppositeFace,
  SOLVED_CUBE,
} from '../../src/entities/Cube/model';

/** A white-cross solve of 58 turns, with OLL 7 and a T perm. */
export const CFOP_SOLVE = {
  timeMs: 12340,
  scramble: "L2 F' D' F2 U2 R2 F2 D R2 D L2 U L2 F2 R D U F U R2 F'",
  moves: [
    "z2 D R' F D2 L2 B",
    "U' R U' R' U R U R'",
    "U L' U2 L U2 L' U L",
    "U R' U R U' R' U' R",
    "y' U' L' U L",
    "U r U R' U R U2 r'",
    "U' R U R' U' R' F R2 U' R' U' R U R' F' U2",
  ].join('\n'),
};

/** That solve as a smart cube reports it, with a pause before each phase. */
export function smartCubeSolve() {
  const turns = [];
  let held = SOLVED_CUBE;
  let atMs = 0;
  for (const phase of CFOP_SOLVE.moves.split('\n')) {
    for (const move of movesOf(phase)) {
      const {kind, follows} = FAMILIES[move.family];
      const face = kind === 'wide' ? oppositeFace(follows) : follows;
      const family = centresOf(held)[FACES.indexOf(face)];
      const quarters = isRotation(move) ? 0 : Math.abs(move.amount);
      for (let quarter = 0; quarter < quarters; quarter++) {
        turns.push({family, amount: Math.sign(move.amount), atMs});
        atMs += 137;
      }
      held = applyMove(held, move);
    }
    atMs += 600;
  }
  return {
    ...CFOP_SOLVE,
    source: 'smartcube' as const,
    timeMs: turns[turns.length - 1].atMs,
    moves: formatTimedMoves(turns),
  };
}
