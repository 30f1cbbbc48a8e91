import {
  applyMoves,
  invertMoves,
  movesOf,
  relativeToCentres,
  SOLVED_CUBE,
} from '../../Cube/model';
import type {Cube, Move} from '../../Cube/model';
import {F2L_ROWS} from './lists/f2l';
import {OLL_ROWS} from './lists/oll';
import {PLL_ROWS} from './lists/pll';
import {ALG_SETS} from './types';
import type {AlgCase, AlgSet, CaseRow} from './types';

function casesFrom(set: AlgSet, rows: readonly CaseRow[]): AlgCase[] {
  return rows.map(([caseCode, group, defaultAlg]) => ({
    id: `${set}-${caseCode}`,
    set,
    caseCode,
    group,
    defaultAlg,
  }));
}

export const CASES: Readonly<Record<AlgSet, readonly AlgCase[]>> = {
  f2l: casesFrom('f2l', F2L_ROWS),
  oll: casesFrom('oll', OLL_ROWS),
  pll: casesFrom('pll', PLL_ROWS),
};

export const ALL_CASES: readonly AlgCase[] = ALG_SETS.flatMap(
  set => CASES[set],
);

/** `OLL 27` or `PLL Ga`, in every language. */
export function caseName({set, caseCode}: AlgCase): string {
  return `${set.toUpperCase()} ${caseCode}`;
}

/** The cube that these moves solve, lettered as it is held before them. */
export function cubeSolvedBy(moves: readonly Move[]): Cube {
  return relativeToCentres(applyMoves(SOLVED_CUBE, invertMoves(moves)));
}

/** The case from the angle at which its standard algorithm starts. */
export function caseCube(algCase: AlgCase): Cube {
  return cubeSolvedBy(movesOf(algCase.defaultAlg));
}

/** F2L is the set that premium adds. */
export function isLocked(set: AlgSet, isPremium: boolean): boolean {
  return set === 'f2l' && !isPremium;
}
