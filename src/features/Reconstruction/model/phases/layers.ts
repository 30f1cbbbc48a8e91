import {FACES, SOLVED_CUBE} from '../../../../entities/Cube/model';
import {opposite} from '../tracking/gripTurns';
import {HOME, PIECE_STICKERS, turnFace} from '../tracking/places';
import type {Places} from '../tracking/places';

export interface Slot {
  readonly corner: number;
  readonly edge: number;
  readonly faces: readonly number[];
}

/** The pieces of each CFOP step, for a cross on one face. */
export interface Layers {
  readonly bottom: number;
  readonly top: number;
  readonly crossEdges: readonly number[];
  readonly slots: readonly Slot[];
  /** Each last-layer piece, and which of its stickers has the top colour. */
  readonly topStickers: readonly {piece: number; side: number}[];
  /** The solved cube with its bottom layer turned 0 to 3 quarters. */
  readonly offsets: readonly Places[];
  /** By the first cross edge's place, the offset that has it there, or -1. */
  readonly offsetAt: readonly number[];
}

export function faceOfSticker(sticker: number): number {
  return Math.floor(sticker / 9);
}

function buildLayers(bottom: number): Layers {
  const top = opposite(bottom);
  const pieces = PIECE_STICKERS.map((stickers, piece) => ({
    piece,
    faces: stickers.map(faceOfSticker),
  }));
  const edges = pieces.filter(({faces}) => faces.length === 2);
  const onBottom = pieces.filter(({faces}) => faces.includes(bottom));
  const crossEdges = edges
    .filter(edge => onBottom.includes(edge))
    .map(({piece}) => piece);
  const slots = edges
    .filter(({faces}) => !faces.includes(bottom) && !faces.includes(top))
    .map(({piece, faces}) => ({
      edge: piece,
      faces,
      corner: onBottom.find(corner =>
        faces.every(face => corner.faces.includes(face)),
      )!.piece,
    }));
  const topStickers = pieces
    .map(({piece, faces}) => ({piece, side: faces.indexOf(top)}))
    .filter(({side}) => side >= 0);
  const offsets = [0, 1, 2, 3].map(turn => turnFace(HOME, bottom, turn));
  const offsetAt = Array.from(SOLVED_CUBE, (_, place) =>
    offsets.findIndex(places => places[crossEdges[0]] === place),
  );
  return {
    bottom,
    top,
    crossEdges,
    slots,
    topStickers,
    offsets,
    offsetAt,
  };
}

let layers: readonly Layers[] | undefined;

/** For each of the six cross colours, in the order of FACES. */
export function allLayers(): readonly Layers[] {
  return (layers ??= FACES.map((_, bottom) => buildLayers(bottom)));
}

/** Neither the cross's face nor the last layer's. */
export function isSideFace(face: number, {bottom, top}: Layers): boolean {
  return face !== bottom && face !== top;
}
