import {EDGE_STICKERS, FACES, stickerDestinations} from '../../Cube/model';
import type {Move} from '../../Cube/model';

/**
 * Where the four cross stickers are, as four digits in base 24: one digit for
 * each of the places that an edge sticker can have.
 */
export type CrossState = number;

const PLACES = EDGE_STICKERS.flat();
export const HALF_STATES = PLACES.length ** 2;

/** The edge stickers of D. */
export const CROSS_STICKERS = [28, 30, 32, 34];

/** Three a face, in the order of FACES. */
export const FACE_TURNS: readonly Move[] = FACES.flatMap(family =>
  [1, -1, 2].map(amount => ({family, amount})),
);

export function crossStateOf(stickers: readonly number[]): CrossState {
  return stickers.reduce(
    (state, sticker) => state * PLACES.length + PLACES.indexOf(sticker),
    0,
  );
}

/** `table[half][turn]` is what a turn makes of two of a state's digits. */
export function buildHalfTurns(): number[][] {
  const single = PLACES.map(sticker =>
    FACE_TURNS.map(move => PLACES.indexOf(stickerDestinations(move)[sticker])),
  );
  return single.flatMap(first =>
    single.map(second =>
      first.map((place, turn) => place * PLACES.length + second[turn]),
    ),
  );
}
