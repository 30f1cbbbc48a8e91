import {
  caseCube,
  CASES,
  finishingTurn,
  joinMoves,
  matchCase,
  turnsOf,
} from '../../../entities/Algorithm/model';
import type {AlgCase} from '../../../entities/Algorithm/model';
import {
  applyMoves,
  formatMoves,
  invertMoves,
  isRotation,
  movesOf,
  plainMove,
} from '../../../entities/Cube/model';
import type {Move} from '../../../entities/Cube/model';

const SET_UPS_A_CASE = 6;

/** The ways to solve a case with two other algorithms of its set. */
function detours(algCase: AlgCase): Move[][] {
  const {id, set} = algCase;
  const start = caseCube(algCase);
  return CASES[set]
    .filter(other => other.id !== id)
    .map(other => movesOf(other.defaultAlg))
    .flatMap(alg => turnsOf('U').map(turn => [...turn, ...alg]))
    .flatMap(first => {
      const midway = applyMoves(start, first);
      const second = matchCase(set, midway);
      if (!second || second.algCase.id === id) {
        return [];
      }
      const last =
        set === 'pll' ? finishingTurn(applyMoves(midway, second.moves)) : null;
      return [joinMoves(first, second.moves, last ?? [])];
    });
}

/**
 * Short scrambles that take a solved cube to the case as it is drawn. None is
 * the algorithm backwards, which would give the answer away.
 */
export function setUpsOf(algCase: AlgCase): string[] {
  const giveaway = formatMoves(joinMoves(movesOf(algCase.defaultAlg))).replace(
    /^U\S* | U\S*$/g,
    '',
  );
  const setUps = detours(algCase)
    .filter(
      moves =>
        !moves.some(isRotation) && !formatMoves(moves).includes(giveaway),
    )
    .sort((a, b) => a.length - b.length)
    .map(moves => formatMoves(invertMoves(moves).map(plainMove)));
  return [...new Set(setUps)].slice(0, SET_UPS_A_CASE);
}
