import {
  caseCube,
  cubeSolvedBy,
  holdWithBottom,
  isStepDone,
  joinMoves,
  matchCase,
  turnsOf,
} from '../../../entities/Algorithm/model';
import type {AlgCase, CaseProgress} from '../../../entities/Algorithm/model';
import {allGrips, applyMoves, formatMoves} from '../../../entities/Cube/model';
import type {Move} from '../../../entities/Cube/model';

export const MOST_ALG_MOVES = 60;

export type FittedAlg =
  | {ok: true; alg: string}
  | {ok: false; problem: 'empty' | 'tooLong' | 'known' | 'unsolved'}
  | {ok: false; problem: 'otherCase'; solves: AlgCase};

/** The turn of U and the rotation after which the moves solve the case. */
function findOpening(algCase: AlgCase, moves: readonly Move[]): Move[] | null {
  const start = caseCube(algCase);
  const openings = allGrips()
    .flatMap(({rotation}) => turnsOf('U').map(turn => [...turn, ...rotation]))
    .sort((a, b) => a.length - b.length);
  return (
    openings.find(opening => {
      const end = applyMoves(start, [...opening, ...moves]);
      return isStepDone(algCase.set, holdWithBottom(end, 'D'));
    }) ?? null
  );
}

/** Checks a user's algorithm, and makes it start from the diagram's angle. */
export function fitAlg(
  {algCase, ownAlgs}: CaseProgress,
  moves: readonly Move[],
): FittedAlg {
  if (moves.length === 0) {
    return {ok: false, problem: 'empty'};
  }
  if (moves.length > MOST_ALG_MOVES) {
    return {ok: false, problem: 'tooLong'};
  }
  const opening = findOpening(algCase, moves);
  if (!opening) {
    const other = matchCase(algCase.set, cubeSolvedBy(moves))?.algCase;
    return other && findOpening(other, moves)
      ? {ok: false, problem: 'otherCase', solves: other}
      : {ok: false, problem: 'unsolved'};
  }
  const [first, ...rest] = moves;
  const alg = formatMoves([...joinMoves(opening, [first]), ...rest]);
  return alg === algCase.defaultAlg || ownAlgs.some(row => row.alg === alg)
    ? {ok: false, problem: 'known'}
    : {ok: true, alg};
}
