import type {
  Colour,
  Cube,
  Move,
  NotationError,
} from '../../../entities/Cube/model';
import type {Phase} from '../../../entities/Solve/model';

export interface ReconstructionInput {
  readonly scramble: string;
  /** The stored text: `R U R'` when typed, `R@0 U@120` from a smart cube. */
  readonly moves: string;
  readonly timeMs: number;
  /** The facelets that a smart cube started from, in place of the scramble. */
  readonly startState?: string | null;
  /** The seven phases' durations, as the user typed them. */
  readonly splitsMs?: readonly number[] | null;
}

/** What a phase solved. */
export type PhaseCase =
  /** One pair solved with the cross makes an xcross, and two an xxcross. */
  | {readonly kind: 'cross'; readonly colour: Colour; readonly pairs: number}
  | {
      readonly kind: 'pair';
      readonly colours: readonly [Colour, Colour];
      /** Set when an earlier phase's moves solved this pair too. */
      readonly solvedWith: 'cross' | 'pair' | null;
    }
  /** The OLL number or the PLL name. */
  | {readonly kind: 'oll' | 'pll'; readonly code: string}
  | {readonly kind: 'skip'};

/** From timestamps, from splits that the user gave, or from the turn count. */
export type TimeSource = 'measured' | 'typed' | 'estimated';

export interface Stretch extends Phase {
  readonly moves: readonly Move[];
  /** `moves` is the reconstruction's `moves.slice(firstMove, endMove)`. */
  readonly firstMove: number;
  readonly endMove: number;
  /** Both are null without a clock, and otherwise add up to the duration. */
  readonly recognitionMs: number | null;
  readonly executionMs: number | null;
  /** Turns a second of execution, or of the duration when that is unknown. */
  readonly tps: number | null;
}

export interface SolvedPhase extends Stretch {
  readonly case: PhaseCase;
}

export interface Reconstruction {
  /** Why the text could not be read. The rest is then as for no moves. */
  readonly error: (NotationError & {field: 'scramble' | 'moves'}) | null;
  readonly solved: boolean;
  readonly stm: number;
  readonly tps: number | null;
  /** Seven, fewer when the moves stop short, or null when not CFOP. */
  readonly phases: readonly SolvedPhase[] | null;
  /** The moves and time after the last finished phase, named for the next. */
  readonly unfinished: Stretch | null;
  readonly timeSource: TimeSource;
  /** Playback: the cube after `n` moves is `start` with the first `n` applied. */
  readonly start: Cube;
  /** As typed, or a smart cube's as the hands made them, cross on the bottom. */
  readonly moves: readonly Move[];
}
