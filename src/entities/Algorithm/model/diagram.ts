import {
  CORNER_STICKERS,
  EDGE_STICKERS,
  faceOf,
  FACES,
  gripsWithBottom,
  toPieces,
} from '../../Cube/model';
import type {Cube, Face} from '../../Cube/model';
import {caseCube} from './cases';
import {TOP_CENTRE} from './layers';
import type {AlgCase, AlgSet} from './types';

/** The piece under one top sticker goes to the place of another. */
export type Arrow = readonly [from: number, to: number];

export interface Diagram {
  /** With a dot for each sticker that does not matter to the case. */
  readonly cube: Cube;
  readonly arrows: readonly Arrow[];
}

const TOP_PIECES = 4;
const PIECES = [...CORNER_STICKERS, ...EDGE_STICKERS, [TOP_CENTRE]];

const MATTERS: Record<AlgSet, (cube: Cube, sticker: number) => boolean> = {
  f2l: (cube, sticker) =>
    !PIECES.find(piece => piece.includes(sticker))?.some(
      side => cube[side] === 'U',
    ),
  oll: (cube, sticker) => cube[sticker] === 'U',
  pll: () => true,
};

function arrowsOf(cube: Cube): Arrow[] {
  const {cp, ep} = toPieces(cube);
  const homeward = (
    homes: readonly number[],
    pieces: typeof CORNER_STICKERS,
  ): Arrow[] =>
    homes
      .slice(0, TOP_PIECES)
      .map((home, at) => [pieces[at][0], pieces[home][0]]);
  return [
    ...homeward(cp, CORNER_STICKERS),
    ...homeward(ep, EDGE_STICKERS),
  ].filter(([from, to]) => from !== to);
}

/** As a white-cross solver sees the case: yellow on top and green in front. */
export function diagramOf(algCase: AlgCase): Diagram {
  const cube = caseCube(algCase);
  const [{centres}] = gripsWithBottom(faceOf('white'));
  return {
    cube: cube.replace(/./g, (letter, sticker: number) =>
      MATTERS[algCase.set](cube, sticker)
        ? centres[FACES.indexOf(letter as Face)]
        : '.',
    ),
    arrows: algCase.set === 'pll' ? arrowsOf(cube) : [],
  };
}
