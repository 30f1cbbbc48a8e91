import {
  applyMoves,
  centresOf,
  FACES,
  gripsWithBottom,
  isSolved,
} from '../../Cube/model';
import type {Cube, Face, Move} from '../../Cube/model';
import {turnsOf} from './turns';
import type {AlgSet} from './types';

const TOP_STICKERS = [0, 1, 2, 3, 4, 5, 6, 7, 8];
export const TOP_CENTRE = 4;
/** The top rows of R, F, L and B. */
export const RIM_STICKERS = [9, 10, 11, 18, 19, 20, 36, 37, 38, 45, 46, 47];

/** The simplest rotation that takes the centre of this letter to the bottom. */
export function rotationToBottom(cube: Cube, centre: Face): readonly Move[] {
  return gripsWithBottom(FACES[centresOf(cube).indexOf(centre)])[0].rotation;
}

export function holdWithBottom(cube: Cube, centre: Face): Cube {
  return applyMoves(cube, rotationToBottom(cube, centre));
}

/** The turn of U, or none, that solves the cube. Null if it takes more. */
export function finishingTurn(cube: Cube): Move[] | null {
  return turnsOf('U').find(turn => isSolved(applyMoves(cube, turn))) ?? null;
}

/** Whether a cube, cross at the bottom, is solved up to and with this step. */
export function isStepDone(set: AlgSet, cube: Cube): boolean {
  if (set === 'pll') {
    return finishingTurn(cube) !== null;
  }
  const centres = centresOf(cube);
  const free = [...RIM_STICKERS, ...(set === 'f2l' ? TOP_STICKERS : [])];
  return cube
    .split('')
    .every(
      (letter, sticker) =>
        letter === centres[Math.floor(sticker / 9)] || free.includes(sticker),
    );
}
