import {FACES} from './faces';
import type {Face} from './faces';
import type {Move} from './move';
import {centreOf, STICKER_COUNT, stickerDestinations} from './stickers';

/**
 * A cube is its 54 facelets: the faces in the order U R F D L B, each read
 * row by row as on the usual flat net. A letter names the sticker's colour by
 * the face it has when scrambling (U white, F green), so slices, wide turns
 * and rotations move the centres.
 */
export type Cube = string;

export const SOLVED_CUBE: Cube = FACES.map(face => face.repeat(9)).join('');

export function applyMoves(cube: Cube, moves: readonly Move[]): Cube {
  if (moves.length === 0) {
    return cube;
  }
  let stickers = cube.split('');
  let turned = stickers.slice();
  for (const move of moves) {
    const destinations = stickerDestinations(move);
    for (let from = 0; from < STICKER_COUNT; from++) {
      turned[destinations[from]] = stickers[from];
    }
    const spare = stickers;
    stickers = turned;
    turned = spare;
  }
  return stickers.join('');
}

export function applyMove(cube: Cube, move: Move): Cube {
  return applyMoves(cube, [move]);
}

/** The six centres' letters, by position in the order U R F D L B. */
export function centresOf(cube: Cube): Face[] {
  return FACES.map((_, face) => cube[centreOf(face)] as Face);
}

/** However the cube is held. */
export function isSolved(cube: Cube): boolean {
  return centresOf(cube).every((centre, face) =>
    cube.startsWith(centre.repeat(9), face * 9),
  );
}

/** Renames each sticker for the face where its centre now is. */
export function relativeToCentres(cube: Cube): Cube {
  const centres: string[] = centresOf(cube);
  return cube
    .split('')
    .map(letter => FACES[centres.indexOf(letter)])
    .join('');
}
