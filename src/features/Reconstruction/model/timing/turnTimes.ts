import {isRotation} from '../../../../entities/Cube/model';
import type {Move} from '../../../../entities/Cube/model';

/** When a move's first and last quarter turns were reported. */
export interface TurnTime {
  readonly firstMs: number;
  readonly lastMs: number;
}

/**
 * Each turn's timestamp, never running backwards, and NaN where it has none.
 * A clock that started before the timer did is moved back to fit the solve.
 */
export function timestampsOf(moves: readonly Move[], timeMs: number): number[] {
  let earliest = Infinity;
  let latest = 0;
  const turns = moves.filter(move => !isRotation(move));
  const stamps = turns.map(({atMs}) => {
    if (atMs === undefined) {
      return NaN;
    }
    latest = Math.max(latest, atMs);
    earliest = Math.min(earliest, latest);
    return latest;
  });
  const shift = Math.min(earliest, Math.max(0, latest - timeMs));
  return stamps.map(stamp => stamp - shift);
}
