import type {Move} from '../move';
import {MoveReader} from './MoveReader';
import {NotationFailure} from './notationError';
import type {NotationError} from './notationError';

export type ParsedMoves =
  | {readonly ok: true; readonly moves: Move[]}
  | {readonly ok: false; readonly error: NotationError};

/** For text that the app wrote itself, such as an algorithm. Throws if bad. */
export function movesOf(text: string): Move[] {
  return new MoveReader(text).readAll();
}

/** For text that a person typed, pasted or imported. */
export function parseMoves(text: string): ParsedMoves {
  try {
    return {ok: true, moves: movesOf(text)};
  } catch (failure) {
    if (failure instanceof NotationFailure) {
      return {ok: false, error: failure.detail};
    }
    throw failure;
  }
}
