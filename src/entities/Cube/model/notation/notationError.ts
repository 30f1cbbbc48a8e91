export const NOTATION_LIMITS = {
  characters: 50000,
  /** After repeats and commutators are written out. */
  moves: 5000,
  nesting: 10,
  /** The number after a bracket or a move. */
  repeats: 99,
} as const;

export type NotationErrorCode =
  | 'unknownToken'
  | 'unclosedBracket'
  | 'unmatchedBracket'
  /** A comma or colon outside square brackets, or a second one inside. */
  | 'misplacedSeparator'
  /** `(R U)x2` may mean twice, or a rotation. */
  | 'ambiguousRepeat'
  /** Not whole milliseconds, or on a move that is repeated or inverted. */
  | 'badTimestamp'
  | 'tooLong'
  | 'tooManyMoves'
  | 'tooDeep'
  | 'tooManyRepeats';

export interface NotationError {
  readonly code: NotationErrorCode;
  /** `text.slice(start, end)`. */
  readonly token: string;
  readonly start: number;
  readonly end: number;
  /** Counted from 1. */
  readonly line: number;
  /** The limit that was passed, for the four codes that have one. */
  readonly limit: number | null;
}

const LIMIT_OF: Partial<Record<NotationErrorCode, number>> = {
  tooLong: NOTATION_LIMITS.characters,
  tooManyMoves: NOTATION_LIMITS.moves,
  tooDeep: NOTATION_LIMITS.nesting,
  tooManyRepeats: NOTATION_LIMITS.repeats,
};

/** Carries a NotationError out of nested brackets. */
export class NotationFailure extends Error {
  readonly detail: NotationError;

  constructor(
    code: NotationErrorCode,
    text: string,
    start: number,
    end: number,
  ) {
    const token = text.slice(start, end);
    super(`Cannot read "${token}" as moves: ${code}`);
    const line = text.slice(0, start).split(/\r\n|[\n\r\u2028\u2029]/).length;
    const limit = LIMIT_OF[code] ?? null;
    this.detail = {code, token, start, end, line, limit};
  }
}
