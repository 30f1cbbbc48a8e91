import type {Draft, SyncedRecord} from '../../../shared/database';
import type {LocalDate} from '../../../shared/lib';

export const PENALTIES = ['none', 'plus2', 'dnf'] as const;
export type Penalty = (typeof PENALTIES)[number];

export const INPUT_SOURCES = ['screen', 'stackmat', 'smartcube'] as const;
export type InputSource = (typeof INPUT_SOURCES)[number];

export const SOLVE_SOURCES = [...INPUT_SOURCES, 'typed', 'imported'] as const;
export type SolveSource = (typeof SOLVE_SOURCES)[number];

export const PHASE_NAMES = [
  'cross',
  'f2l1',
  'f2l2',
  'f2l3',
  'f2l4',
  'oll',
  'pll',
] as const;
export type PhaseName = (typeof PHASE_NAMES)[number];

export const MAX_COMMENT_LENGTH = 200;
export const PLUS_TWO_MS = 2000;
const SHORTEST_MS = 300;
const LONGEST_MS = 24 * 60 * 60 * 1000;

export interface Phase {
  name: PhaseName;
  startMs: number;
  endMs: number;
  stmCount: number;
}

export interface Solve extends SyncedRecord {
  sessionId: string;
  /** Without the penalty. 0 only for a DNF whose inspection ran out. */
  timeMs: number;
  penalty: Penalty;
  scramble: string;
  source: SolveSource;
  inspectionMs: number | null;
  comment: string;
  /** As typed, or a smart cube's raw stream: `R@0 U@120`. */
  moves: string | null;
  phases: Phase[] | null;
  /** The cube dropped or lost turns, so `moves` is not the whole solve. */
  incomplete: boolean;
  /**
   * The facelets that a smart cube started from, only when they were not the
   * scramble's. Such a solve counts toward no average, best or challenge.
   */
  startState: string | null;
  /** Each phase's duration, as the user typed it. */
  splitsMs: number[] | null;
  challengeDate: LocalDate | null;
  createdAt: number;
}

export type SolveResult = Pick<Solve, 'timeMs' | 'penalty'>;

type Essential =
  'id' | 'sessionId' | 'timeMs' | 'scramble' | 'source' | 'createdAt';

export function draftSolve(
  fields: Pick<Solve, Essential> & Partial<Draft<Solve>>,
): Draft<Solve> {
  return {
    penalty: 'none',
    inspectionMs: null,
    comment: '',
    moves: null,
    phases: null,
    incomplete: false,
    startState: null,
    splitsMs: null,
    challengeDate: null,
    ...fields,
  };
}

/** The time that counts: with its +2, or Infinity for a DNF. */
export function effectiveMs({timeMs, penalty}: SolveResult): number {
  if (penalty === 'dnf') {
    return Infinity;
  }
  return penalty === 'plus2' ? timeMs + PLUS_TWO_MS : timeMs;
}

export function isMisfire(timeMs: number): boolean {
  return !(timeMs >= SHORTEST_MS && timeMs <= LONGEST_MS);
}

/** A DNF whose inspection ran out. It has no time, so it stays a DNF. */
export function isUnstarted({timeMs, penalty}: SolveResult): boolean {
  return timeMs === 0 && penalty === 'dnf';
}
