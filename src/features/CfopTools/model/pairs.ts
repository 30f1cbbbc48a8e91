import {
  joinMoves,
  locatePair,
  matchCase,
  turnsOf,
} from '../../../entities/Algorithm/model';
import type {AlgCase} from '../../../entities/Algorithm/model';
import {
  applyMoves,
  centresOf,
  colourOf,
  CORNER_STICKERS,
  EDGE_STICKERS,
  invertMove,
  isRotation,
} from '../../../entities/Cube/model';
import type {Colour, Cube, Move} from '../../../entities/Cube/model';

export interface PairStep {
  /** In front and on the right, once the pair's slot is at the front right. */
  readonly colours: readonly [Colour, Colour];
  /** Which of the pair's pieces are in another slot. */
  readonly stuck: 'corner' | 'edge' | 'both' | null;
  /** Takes the stuck pieces out, before `moves`. */
  readonly freeing: readonly Move[];
  /** The case once the pieces are free. Null for a solved pair. */
  readonly algCase: AlgCase | null;
  readonly moves: readonly Move[];
}

/** The turn that lifts a slot into the top layer: FL, BL and BR. */
const LIFTS: readonly Move[] = [
  {family: 'L', amount: -1},
  {family: 'L', amount: 1},
  {family: 'R', amount: -1},
];

/** For each of the front-right pair's pieces, the lift that it needs, if any. */
function liftsNeeded(cube: Cube): (Move | undefined)[] {
  const {corner, edge} = locatePair(cube);
  const liftOf = (
    pieces: typeof EDGE_STICKERS,
    sticker: number,
  ): Move | undefined =>
    // Both tables of pieces end with those three slots.
    LIFTS[pieces.slice(-3).findIndex(piece => piece.includes(sticker))];
  return [liftOf(CORNER_STICKERS, corner), liftOf(EDGE_STICKERS, edge)];
}

/** Every way to free the pair in which each three-move trigger frees a piece. */
function waysToFree(cube: Cube, stuckBefore = Infinity): Move[][] {
  const lifts = liftsNeeded(cube).filter(lift => lift !== undefined);
  if (lifts.length === 0) {
    return [[]];
  }
  if (lifts.length >= stuckBefore) {
    return [];
  }
  const [, ...turns] = turnsOf('U');
  return turns.flatMap(turn => {
    const trigger = [lifts[0], ...turn, invertMove(lifts[0])];
    return waysToFree(applyMoves(cube, trigger), lifts.length).map(rest => [
      ...trigger,
      ...rest,
    ]);
  });
}

/** A y2 takes two regrips, and so counts twice. */
function costOf(move: Move): number {
  return isRotation(move) ? Math.abs(move.amount) : 1;
}

export function shortestStep(steps: readonly PairStep[]): PairStep {
  const costs = steps.map(({freeing, moves}) =>
    [...freeing, ...moves].reduce((sum, move) => sum + costOf(move), 0),
  );
  return steps[costs.indexOf(Math.min(...costs))];
}

function planPair(cube: Cube, rotation: readonly Move[]): PairStep {
  const held = applyMoves(cube, rotation);
  const [, right, front] = centresOf(held).map(colourOf);
  const [corner, edge] = liftsNeeded(held);
  const stuck = corner ? (edge ? 'both' : 'corner') : edge ? 'edge' : null;

  return shortestStep(
    waysToFree(held).map(triggers => {
      const match = matchCase('f2l', applyMoves(held, triggers));
      return {
        colours: [front, right],
        stuck,
        freeing: stuck ? joinMoves(rotation, triggers) : [],
        algCase: match?.algCase ?? null,
        moves: match ? joinMoves(stuck ? [] : rotation, match.moves) : [],
      };
    }),
  );
}

/** How each of the four pairs would be solved next, cross at the bottom. */
export function planPairs(cube: Cube): PairStep[] {
  return turnsOf('y').map(rotation => planPair(cube, rotation));
}
