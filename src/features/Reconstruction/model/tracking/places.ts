import {
  CORNER_STICKERS,
  EDGE_STICKERS,
  FACES,
  SOLVED_CUBE,
  stickerDestinations,
  toPieces,
} from '../../../../entities/Cube/model';
import type {Cube} from '../../../../entities/Cube/model';

/**
 * A cube relative to its centres: for each of the 8 corners and 12 edges, the
 * facelet position of its first sticker. Asking whether a piece is solved is
 * then one comparison.
 */
export type Places = readonly number[];

export const PIECE_STICKERS = [...CORNER_STICKERS, ...EDGE_STICKERS];
export const HOME: Places = PIECE_STICKERS.map(stickers => stickers[0]);

/** By facelet position, the next sticker round the same piece. */
export const NEXT_STICKER: number[] = [];
for (const stickers of PIECE_STICKERS) {
  stickers.forEach((sticker, side) => {
    NEXT_STICKER[sticker] = stickers[(side + 1) % stickers.length];
  });
}

const SOLVED_CODES = SOLVED_CUBE.split('').map(letter => letter.charCodeAt(0));

let faceTurns: (readonly number[])[][] | undefined;

export function turnFace(
  places: Places,
  face: number,
  quarters: number,
): Places {
  faceTurns ??= FACES.map(family =>
    [0, 1, 2, 3].map(amount => stickerDestinations({family, amount})),
  );
  const destinations = faceTurns[face][quarters & 3];
  const turned = places.slice();
  for (let piece = turned.length - 1; piece >= 0; piece--) {
    turned[piece] = destinations[places[piece]];
  }
  return turned;
}

export function isHome(places: Places): boolean {
  return places.every((place, piece) => place === HOME[piece]);
}

export function placesOf(cube: Cube): Places {
  const {cp, co, ep, eo} = toPieces(cube);
  const places = HOME.slice();
  cp.forEach((corner, at) => {
    places[corner] = CORNER_STICKERS[at][co[at]];
  });
  ep.forEach((edge, at) => {
    places[cp.length + edge] = EDGE_STICKERS[at][eo[at]];
  });
  return places;
}

export function cubeOf(places: Places): Cube {
  const codes = SOLVED_CODES.slice();
  for (let piece = 0; piece < places.length; piece++) {
    let home = HOME[piece];
    let place = places[piece];
    do {
      codes[place] = SOLVED_CODES[home];
      place = NEXT_STICKER[place];
      home = NEXT_STICKER[home];
    } while (home !== HOME[piece]);
  }
  return String.fromCharCode(...codes);
}
