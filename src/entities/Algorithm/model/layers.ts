import {applyMoves, centresOf, FACES, gripsWithBottom} from '../../Cube/model';
import type {Cube, Face} from '../../Cube/model';

export const TOP_STICKERS = [0, 1, 2, 3, 4, 5, 6, 7, 8];
export const TOP_CENTRE = 4;
/** The top rows of R, F, L and B. */
export const RIM_STICKERS = [9, 10, 11, 18, 19, 20, 36, 37, 38, 45, 46, 47];

/** The same cube, held with the centre of this letter at the bottom. */
export function holdWithBottom(cube: Cube, centre: Face): Cube {
  const position = FACES[centresOf(cube).indexOf(centre)];
  return position === 'D'
    ? cube
    : applyMoves(cube, gripsWithBottom(position)[0].rotation);
}
