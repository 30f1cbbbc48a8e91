import {plainMove, quarterTurns} from '../../Cube/model';
import type {Move, MoveFamily} from '../../Cube/model';

/** No turn first, then the three that there are. */
export function turnsOf(family: MoveFamily): Move[][] {
  return [[], ...[1, -1, 2].map(amount => [{family, amount}])];
}

/** Chains sequences as a cuber would write them: `U` then `y U R` is `y U2 R`. */
export function joinMoves(...sequences: (readonly Move[])[]): Move[] {
  const joined: Move[] = [];
  for (const move of sequences.flat()) {
    const overtakes =
      move.family === 'y' && joined[joined.length - 1]?.family === 'U';
    const at = joined.length - (overtakes ? 1 : 0);
    const before = joined[at - 1];
    if (before?.family === move.family) {
      const sum = plainMove({...move, amount: before.amount + move.amount});
      joined.splice(at - 1, 1, ...(quarterTurns(sum) === 0 ? [] : [sum]));
    } else {
      joined.splice(at, 0, move);
    }
  }
  return joined;
}
