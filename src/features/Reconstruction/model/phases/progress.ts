import {HOME, NEXT_STICKER} from '../tracking/places';
import type {Places} from '../tracking/places';
import {faceOfSticker} from './layers';
import type {Layers} from './layers';

/** How many steps are done once the cross, F2L and OLL are. */
export const CROSS_DONE = 1;
export const F2L_DONE = 5;
export const OLL_DONE = 6;

/** The shortest last-layer algorithm has six turns, and one may have cancelled. */
export const SHORTEST_ALGORITHM = 5;

const ALL_SLOTS = 0b1111;
const SLOT_COUNTS = [0, 1, 1, 2, 1, 2, 2, 3, 1, 2, 2, 3, 2, 3, 3, 4];

/** What is solved on a cube whose cross is whole. */
export interface Progress {
  /** Quarter turns by which the cross layer is off its centres. */
  readonly offset: number;
  /** A bit for each slot. Corners count as solved relative to the cross. */
  readonly corners: number;
  readonly edges: number;
  /** The cross, each pair and OLL are a step each. */
  readonly steps: number;
}

export function countSlots(bits: number): number {
  return SLOT_COUNTS[bits];
}

function isTopOriented(places: Places, layers: Layers): boolean {
  return layers.topStickers.every(({piece, side}) => {
    let sticker = places[piece];
    for (let step = 0; step < side; step++) {
      sticker = NEXT_STICKER[sticker];
    }
    return faceOfSticker(sticker) === layers.top;
  });
}

/** Null while the cross is not whole. */
export function progressOf(places: Places, layers: Layers): Progress | null {
  const {crossEdges, slots} = layers;
  const offset = layers.offsetAt[places[crossEdges[0]]];
  if (offset < 0) {
    return null;
  }
  const goal = layers.offsets[offset];
  for (let i = 1; i < 4; i++) {
    if (places[crossEdges[i]] !== goal[crossEdges[i]]) {
      return null;
    }
  }
  let corners = 0;
  let edges = 0;
  for (let slot = 0; slot < 4; slot++) {
    const {corner, edge} = slots[slot];
    corners |= places[corner] === goal[corner] ? 1 << slot : 0;
    edges |= places[edge] === HOME[edge] ? 1 << slot : 0;
  }
  const pairs =
    offset === 0
      ? SLOT_COUNTS[corners & edges]
      : Math.min(SLOT_COUNTS[corners], SLOT_COUNTS[edges]);
  const isOllDone =
    (corners & edges) === ALL_SLOTS && isTopOriented(places, layers);
  const steps = isOllDone ? OLL_DONE : CROSS_DONE + pairs;
  return {offset, corners, edges, steps};
}
