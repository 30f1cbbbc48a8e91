import {
  applyMove,
  centresOf,
  FACES,
  FAMILIES,
  moveFollowing,
  oppositeFace,
  SOLVED_CUBE,
} from '../../src/entities/Cube/model';
import type {Face, Move} from '../../src/entities/Cube/model';
import type {Puzzle} from './puzzle';

function quarters(family: Face, amount: number): Move[] {
  return Array(Math.abs(amount)).fill({family, amount: Math.sign(amount)});
}

/** What a cube's sensors make of these moves: outer quarter turns, by centre. */
export function sensedTurns(moves: readonly Move[]): Move[] {
  let held = SOLVED_CUBE;
  return moves.flatMap(({family, amount}) => {
    const {kind, follows} = FAMILIES[family];
    const near = centresOf(held)[FACES.indexOf(follows)];
    if (kind === 'face') {
      return quarters(near, amount);
    }
    held = applyMove(held, moveFollowing('rotation', follows, amount));
    return [
      ...quarters(oppositeFace(near), kind === 'rotation' ? 0 : amount),
      ...quarters(near, kind === 'slice' ? -amount : 0),
    ];
  });
}

export async function perform(
  puzzle: Puzzle,
  moves: readonly Move[],
  gapMs: number,
): Promise<void> {
  for (const [i, turn] of sensedTurns(moves).entries()) {
    if (i > 0) {
      await new Promise(next => setTimeout(next, gapMs));
    }
    puzzle.turn(turn);
  }
}
