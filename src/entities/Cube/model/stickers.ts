import {FACES} from './faces';
import {FAMILIES, quarterTurns} from './move';
import type {Move, MoveFamily, MoveKind} from './move';

export type Vector = readonly number[];

export const STICKER_COUNT = 54;

/** Per face: the way out of the cube, along a row, and down a column. */
// prettier-ignore
export const FACE_AXES: readonly (readonly Vector[])[] = [
  [[0, 1, 0], [1, 0, 0], [0, 0, 1]],
  [[1, 0, 0], [0, 0, -1], [0, -1, 0]],
  [[0, 0, 1], [1, 0, 0], [0, -1, 0]],
  [[0, -1, 0], [1, 0, 0], [0, 0, -1]],
  [[-1, 0, 0], [0, 0, 1], [0, -1, 0]],
  [[0, 0, -1], [-1, 0, 0], [0, -1, 0]],
];

/** Layers along the followed face's axis: 1 is that face, -1 its opposite. */
export const TURNED_LAYERS: Record<MoveKind, readonly number[]> = {
  face: [1],
  wide: [1, 0],
  slice: [0],
  rotation: [1, 0, -1],
};

export function dot(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

function positionOf(sticker: number): Vector {
  const [out, along, down] = FACE_AXES[Math.floor(sticker / 9)];
  const column = (sticker % 3) - 1;
  const row = Math.floor((sticker % 9) / 3) - 1;
  return out.map((_, i) => 2 * out[i] + column * along[i] + row * down[i]);
}

function stickerAt(position: Vector): number {
  const face = FACE_AXES.findIndex(([out]) => dot(out, position) === 2);
  const [, along, down] = FACE_AXES[face];
  return centreOf(face) + 3 * dot(down, position) + dot(along, position);
}

function turnClockwise(position: Vector, axis: Vector): Vector {
  const height = dot(position, axis);
  return axis.map((_, i) => {
    const j = (i + 1) % 3;
    const k = (i + 2) % 3;
    return height * axis[i] + position[j] * axis[k] - position[k] * axis[j];
  });
}

function buildDestinations(family: MoveFamily): number[][] {
  const {kind, follows} = FAMILIES[family];
  const [axis] = FACE_AXES[FACES.indexOf(follows)];
  const still = Array.from({length: STICKER_COUNT}, (_, sticker) => sticker);
  const quarter = still.map(sticker => {
    const position = positionOf(sticker);
    return TURNED_LAYERS[kind].includes(Math.sign(dot(position, axis)))
      ? stickerAt(turnClockwise(position, axis))
      : sticker;
  });
  const half = quarter.map(sticker => quarter[sticker]);
  return [still, quarter, half, half.map(sticker => quarter[sticker])];
}

const destinations: Partial<Record<MoveFamily, number[][]>> = {};

/** For each of the 54 facelet positions, where the move takes its sticker. */
export function stickerDestinations(move: Move): readonly number[] {
  const byAmount = (destinations[move.family] ??= buildDestinations(
    move.family,
  ));
  return byAmount[quarterTurns(move)];
}

/** The facelet position of the centre of the face with this index in FACES. */
export function centreOf(faceIndex: number): number {
  return faceIndex * 9 + 4;
}
