import type {Cube} from '../cube';
import {
  addSticker,
  CELLS,
  polygon,
  SQUARE,
  STICKER_REACH,
  type Drawing,
  type Point,
} from './drawing';

const FACE_PITCH = 3.44;
/** The column and row of U, R, F, D, L and B. */
// prettier-ignore
const FACE_PLACES: readonly Point[] = [[1, 0], [2, 1], [1, 1], [1, 2], [0, 1], [3, 1]];

export const NET_SIZE: Point = [4 * FACE_PITCH, 3 * FACE_PITCH];

function squareAt(x: number, y: number, reach: number): Point[] {
  return SQUARE.map(([right, down]) => [x + right * reach, y + down * reach]);
}

/** The cube unfolded, as on a competition's scramble sheet. */
export function drawNet(cube: Cube): Drawing {
  const drawing: Drawing = {body: '', stickers: {}};
  FACE_PLACES.forEach(([column, row], face) => {
    const x = (column + 0.5) * FACE_PITCH;
    const y = (row + 0.5) * FACE_PITCH;
    drawing.body += polygon(squareAt(x, y, 1.5));
    CELLS.forEach(([right, down], cell) => {
      const corners = squareAt(x + right, y + down, STICKER_REACH);
      addSticker(drawing, cube[face * 9 + cell], corners);
    });
  });
  return drawing;
}
