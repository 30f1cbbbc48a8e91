import {centresOf, relativeToCentres, SOLVED_CUBE} from './cube';
import type {Cube} from './cube';
import {allGrips} from './grips';

/**
 * Kociemba's piece view: which corner and edge is at each position, and how
 * it is twisted (0 to 2) or flipped (0 or 1).
 */
export interface Pieces {
  readonly cp: readonly number[];
  readonly co: readonly number[];
  readonly ep: readonly number[];
  readonly eo: readonly number[];
}

type StickerTable = readonly (readonly number[])[];

/** URF UFL ULB UBR DFR DLF DBL DRB, each clockwise from its U or D sticker. */
// prettier-ignore
export const CORNER_STICKERS: StickerTable = [
  [8, 9, 20], [6, 18, 38], [0, 36, 47], [2, 45, 11],
  [29, 26, 15], [27, 44, 24], [33, 53, 42], [35, 17, 51],
];

/** UR UF UL UB DR DF DL DB FR FL BL BR, each in the order of its name. */
// prettier-ignore
export const EDGE_STICKERS: StickerTable = [
  [5, 10], [7, 19], [3, 37], [1, 46], [32, 16], [28, 25],
  [30, 43], [34, 52], [23, 12], [21, 41], [50, 39], [48, 14],
];

function lettersAt(cube: Cube, stickers: readonly number[]): string {
  return stickers.map(sticker => cube[sticker]).join('');
}

function readPieces(cube: Cube, table: StickerTable): [number[], number[]] {
  const names = table.map(stickers => lettersAt(SOLVED_CUBE, stickers));
  const permutation: number[] = [];
  const orientation: number[] = [];
  for (const stickers of table) {
    const twiceRound = lettersAt(cube, stickers).repeat(2);
    const piece = names.findIndex(name => twiceRound.includes(name));
    permutation.push(piece);
    orientation.push(piece < 0 ? 0 : twiceRound.indexOf(names[piece]));
  }
  return [permutation, orientation];
}

/** Relative to the centres as the cube is held. An impossible piece is -1. */
export function toPieces(cube: Cube): Pieces {
  const relative = relativeToCentres(cube);
  const [cp, co] = readPieces(relative, CORNER_STICKERS);
  const [ep, eo] = readPieces(relative, EDGE_STICKERS);
  return {cp, co, ep, eo};
}

export function fromPieces({cp, co, ep, eo}: Pieces): Cube {
  const letters = SOLVED_CUBE.split('');
  const place = (
    table: StickerTable,
    permutation: readonly number[],
    orientation: readonly number[],
  ): void =>
    table.forEach((stickers, position) =>
      table[permutation[position]].forEach((home, side) => {
        const turned = (side + orientation[position]) % stickers.length;
        letters[stickers[turned]] = SOLVED_CUBE[home];
      }),
    );
  place(CORNER_STICKERS, cp, co);
  place(EDGE_STICKERS, ep, eo);
  return letters.join('');
}

/** 0 for an even permutation and 1 for an odd one. */
export function permutationParity(permutation: readonly number[]): number {
  let parity = 0;
  permutation.forEach((piece, position) => {
    for (let earlier = 0; earlier < position; earlier++) {
      parity ^= permutation[earlier] > piece ? 1 : 0;
    }
  });
  return parity;
}

function isWholeSet(
  table: StickerTable,
  permutation: readonly number[],
  orientation: readonly number[],
): boolean {
  const sides = table[0].length;
  return (
    permutation.length === table.length &&
    orientation.length === table.length &&
    table.every((_, piece) => permutation.includes(piece)) &&
    orientation.every(turn => turn >= 0 && turn < sides) &&
    orientation.reduce((sum, turn) => sum + turn, 0) % sides === 0
  );
}

/** Whether turning can solve these pieces. Check a device's before use. */
export function areValidPieces({cp, co, ep, eo}: Pieces): boolean {
  return (
    isWholeSet(CORNER_STICKERS, cp, co) &&
    isWholeSet(EDGE_STICKERS, ep, eo) &&
    permutationParity(cp) === permutationParity(ep)
  );
}

/** Whether the text is the facelets of a cube that turning can solve. */
export function isValidCube(text: string): boolean {
  const centres = centresOf(text).join('');
  return (
    /^[URFDLB]{54}$/.test(text) &&
    allGrips().some(grip => grip.centres.join('') === centres) &&
    areValidPieces(toPieces(text))
  );
}
