import type {Face} from './faces';

export type MoveFamily =
  Face | Lowercase<Face> | 'M' | 'E' | 'S' | 'x' | 'y' | 'z';

export type MoveKind = 'face' | 'wide' | 'slice' | 'rotation';

export interface Move {
  readonly family: MoveFamily;
  /** Clockwise quarter turns as written: R' is -1, R2' is -2 and R3 is 3. */
  readonly amount: number;
  /** The 1234 of `R@1234`. */
  readonly atMs?: number;
}

/** What each family turns, and the face whose direction it follows. */
export const FAMILIES: Readonly<
  Record<MoveFamily, {readonly kind: MoveKind; readonly follows: Face}>
> = {
  U: {kind: 'face', follows: 'U'},
  R: {kind: 'face', follows: 'R'},
  F: {kind: 'face', follows: 'F'},
  D: {kind: 'face', follows: 'D'},
  L: {kind: 'face', follows: 'L'},
  B: {kind: 'face', follows: 'B'},
  u: {kind: 'wide', follows: 'U'},
  r: {kind: 'wide', follows: 'R'},
  f: {kind: 'wide', follows: 'F'},
  d: {kind: 'wide', follows: 'D'},
  l: {kind: 'wide', follows: 'L'},
  b: {kind: 'wide', follows: 'B'},
  M: {kind: 'slice', follows: 'L'},
  E: {kind: 'slice', follows: 'D'},
  S: {kind: 'slice', follows: 'F'},
  x: {kind: 'rotation', follows: 'R'},
  y: {kind: 'rotation', follows: 'U'},
  z: {kind: 'rotation', follows: 'F'},
};

/** The move's effect as 0 to 3 clockwise quarter turns. */
export function quarterTurns(move: Move): number {
  return move.amount & 3;
}

export function isRotation(move: Move): boolean {
  return FAMILIES[move.family].kind === 'rotation';
}

/** Slice-turn metric: any turn of any layer is 1, and a rotation is 0. */
export function countStm(moves: readonly Move[]): number {
  return moves.reduce((count, move) => count + (isRotation(move) ? 0 : 1), 0);
}

export function invertMove({family, amount}: Move): Move {
  return {family, amount: -amount};
}

export function invertMoves(moves: readonly Move[]): Move[] {
  return moves.map(invertMove).reverse();
}

/** The same turn in its plainest spelling: R2' becomes R2, and R3 becomes R'. */
export function plainMove(move: Move): Move {
  return {family: move.family, amount: [4, 1, 2, -1][quarterTurns(move)]};
}

export function formatMove({family, amount}: Move): string {
  const size = Math.abs(amount);
  return `${family}${size === 1 ? '' : size}${amount < 0 ? "'" : ''}`;
}

export function formatMoves(moves: readonly Move[]): string {
  return moves.map(formatMove).join(' ');
}

/** With timestamps, as a smart cube's stream is stored: `R@0 U'@120`. */
export function formatTimedMoves(moves: readonly Move[]): string {
  return moves
    .map(move =>
      move.atMs === undefined
        ? formatMove(move)
        : `${formatMove(move)}@${Math.round(move.atMs)}`,
    )
    .join(' ');
}
