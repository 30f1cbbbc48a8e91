import {applyMoves, invertMoves, movesOf} from '../../Cube/model';
import type {Cube, Face, Move} from '../../Cube/model';
import {CASES, cubeSolvedBy} from './cases';
import {holdWithBottom, RIM_STICKERS, TOP_CENTRE} from './layers';
import {locatePair} from './pair';
import {turnsOf} from './turns';
import type {AlgCase, AlgSet} from './types';

export interface CaseMatch {
  readonly algCase: AlgCase;
  /** The standard algorithm, after any turn of U that it needs first. */
  readonly moves: readonly Move[];
}

/** What tells a set's cases apart, whatever the colours are. */
const PATTERN_OF: Record<AlgSet, (cube: Cube) => number> = {
  f2l(cube) {
    const {corner, edge} = locatePair(cube);
    return corner * cube.length + edge;
  },
  oll: cube =>
    RIM_STICKERS.reduce(
      (bits, sticker) => bits * 2 + Number(cube[sticker] === cube[TOP_CENTRE]),
      0,
    ),
  pll(cube) {
    const rim = RIM_STICKERS.map(sticker => cube[sticker]);
    return rim.reduce(
      (digits, letter) => digits * rim.length + rim.indexOf(letter),
      0,
    );
  },
};

function buildTable(set: AlgSet): Map<number, CaseMatch> {
  const table = new Map<number, CaseMatch>();
  for (const algCase of CASES[set]) {
    const alg = movesOf(algCase.defaultAlg);
    const cube = cubeSolvedBy(alg);
    for (const turn of turnsOf('U')) {
      const pattern = PATTERN_OF[set](applyMoves(cube, invertMoves(turn)));
      if (!table.has(pattern)) {
        table.set(pattern, {algCase, moves: [...turn, ...alg]});
      }
    }
  }
  return table;
}

const tables: Partial<Record<AlgSet, Map<number, CaseMatch>>> = {};

/**
 * The case on a cube that is held with its cross at the bottom and has the
 * earlier steps done. For F2L it is the case of the front-right slot. Null
 * when the step is done too, or a piece of the pair is in another slot.
 */
export function matchCase(set: AlgSet, cube: Cube): CaseMatch | null {
  return (tables[set] ??= buildTable(set)).get(PATTERN_OF[set](cube)) ?? null;
}

/** For a cube in any grip with F2L done on the colour `cross`. Null is a skip. */
export function recognizeOll(cube: Cube, cross: Face): AlgCase | null {
  return matchCase('oll', holdWithBottom(cube, cross))?.algCase ?? null;
}

/** For a cube in any grip with OLL done on the colour `cross`. Null is a skip. */
export function recognizePll(cube: Cube, cross: Face): AlgCase | null {
  return matchCase('pll', holdWithBottom(cube, cross))?.algCase ?? null;
}
