export const ALG_SETS = ['f2l', 'oll', 'pll'] as const;
export type AlgSet = (typeof ALG_SETS)[number];

type F2lGroup =
  | 'basicInsert'
  | 'apart'
  | 'joined'
  | 'cornerUp'
  | 'cornerInSlot'
  | 'edgeInSlot'
  | 'bothInSlot';

type OllGroup =
  | 'dot'
  | 'square'
  | 'lightning'
  | 'fish'
  | 'knight'
  | 'edgesOriented'
  | 'cornersOriented'
  | 'awkward'
  | 'pShape'
  | 'tShape'
  | 'cShape'
  | 'wShape'
  | 'lShape'
  | 'line';

type PllGroup =
  'edgesOnly' | 'cornersOnly' | 'adjacentSwap' | 'diagonalSwap' | 'doubleCycle';

/** The family that cubers sort a case into. */
export type CaseGroup = F2lGroup | OllGroup | PllGroup;

export type CaseRow = readonly [code: string, group: CaseGroup, alg: string];

export interface AlgCase {
  /** Such as `oll-27` or `pll-Ga`. Stored in the user's rows. */
  readonly id: string;
  readonly set: AlgSet;
  /** The standard number, or a PLL's name. */
  readonly caseCode: string;
  readonly group: CaseGroup;
  readonly defaultAlg: string;
}
