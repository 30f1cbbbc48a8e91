import {
  finishingTurn,
  joinMoves,
  matchCase,
  rotationToBottom,
} from '../../../entities/Algorithm/model';
import type {AlgCase} from '../../../entities/Algorithm/model';
import {wrongCrossEdges} from '../../../entities/Cross/model';
import {
  applyMoves,
  centresOf,
  colourOf,
  COLOURS,
  faceOf,
  SOLVED_CUBE,
} from '../../../entities/Cube/model';
import type {Colour, Cube, Move} from '../../../entities/Cube/model';
import {planPairs, shortestStep, type PairStep} from './pairs';

export interface LastLayerStep {
  /** Null for a skip. */
  readonly algCase: AlgCase | null;
  readonly moves: readonly Move[];
}

export interface Prediction {
  readonly hasCross: true;
  /** Puts the cross at the bottom, which leaves `front` in front. */
  readonly rotation: readonly Move[];
  readonly front: Colour;
  /** The four pairs as they stand right after the cross. */
  readonly afterCross: readonly PairStep[];
  /** The four pairs in the order in which they are solved. */
  readonly pairs: readonly PairStep[];
  readonly oll: LastLayerStep;
  readonly pll: LastLayerStep;
}

export interface MissingCross {
  readonly hasCross: false;
  /** The other colour of each cross edge that is out of place. */
  readonly wrongEdges: readonly Colour[];
  /** Another colour whose cross the moves do make. */
  readonly madeInstead: Colour | null;
}

function solvePairs(start: Cube, options: PairStep[]): [PairStep[], Cube] {
  const pairs: PairStep[] = [];
  let cube = start;
  for (let left = options; left.length > 0;) {
    const step = shortestStep(left);
    pairs.push(step);
    cube = applyMoves(cube, [...step.freeing, ...step.moves]);
    left = planPairs(cube).filter(({colours}) =>
      pairs.every(done => done.colours[0] !== colours[0]),
    );
  }
  return [pairs, cube];
}

function solveLastLayer(cube: Cube): Pick<Prediction, 'oll' | 'pll'> {
  const skip = {algCase: null, moves: []};
  const oll = matchCase('oll', cube) ?? skip;
  const oriented = applyMoves(cube, oll.moves);
  const pll = matchCase('pll', oriented) ?? skip;
  const last = finishingTurn(applyMoves(oriented, pll.moves)) ?? [];
  return {oll, pll: {...pll, moves: joinMoves(pll.moves, last)}};
}

/** Always takes the shortest pair next, with the library's standard algorithms. */
export function predictCases(
  scramble: readonly Move[],
  crossMoves: readonly Move[],
  colour: Colour,
): Prediction | MissingCross {
  const crossed = applyMoves(SOLVED_CUBE, [...scramble, ...crossMoves]);
  const wrongEdges = wrongCrossEdges(crossed, colour);
  if (wrongEdges.length > 0) {
    const madeInstead =
      COLOURS.find(other => wrongCrossEdges(crossed, other).length === 0) ??
      null;
    return {hasCross: false, wrongEdges, madeInstead};
  }
  const rotation = rotationToBottom(crossed, faceOf(colour));
  const held = applyMoves(crossed, rotation);
  const [, , front] = centresOf(held).map(colourOf);
  const afterCross = planPairs(held);
  const [pairs, paired] = solvePairs(held, afterCross);
  return {
    hasCross: true,
    rotation,
    front,
    afterCross,
    pairs,
    ...solveLastLayer(paired),
  };
}
