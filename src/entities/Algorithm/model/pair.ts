import {centresOf, CORNER_STICKERS, EDGE_STICKERS} from '../../Cube/model';
import type {Cube, Face} from '../../Cube/model';

/** Where the sticker `first` is, on the piece where `next` follows it. */
function findSticker(
  cube: Cube,
  pieces: readonly (readonly number[])[],
  first: Face,
  next: Face,
): number {
  for (const stickers of pieces) {
    for (let side = 0; side < stickers.length; side++) {
      if (
        cube[stickers[side]] === first &&
        cube[stickers[(side + 1) % stickers.length]] === next
      ) {
        return stickers[side];
      }
    }
  }
  return -1;
}

/** Where the front-coloured stickers of the front-right slot's pair are. */
export function locatePair(cube: Cube): {corner: number; edge: number} {
  const [, right, front] = centresOf(cube);
  return {
    corner: findSticker(cube, CORNER_STICKERS, front, right),
    edge: findSticker(cube, EDGE_STICKERS, front, right),
  };
}
