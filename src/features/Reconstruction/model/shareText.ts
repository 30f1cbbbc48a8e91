import {formatMoves, isRotation} from '../../../entities/Cube/model';
import type {Move} from '../../../entities/Cube/model';
import {formatTimeNote} from './timing/timeNote';
import type {Reconstruction, SolvedPhase, Stretch} from './types';

/** The comments' words, in the user's language. */
export interface ShareWords {
  /** Lines above the moves, such as the time and the scramble. */
  readonly heading: readonly string[];
  readonly inspection: string;
  readonly unfinished: string;
  describe(phase: SolvedPhase): string;
}

function commented(moves: readonly Move[], comment: string): string {
  return `${formatMoves(moves)} // ${comment.replace(/\s+/g, ' ')}`.trim();
}

/**
 * The solve as cubers post it, a phase a line. All but the moves is a comment,
 * and real times are noted, so that the text reads back as the same solve.
 */
export function shareText(
  {moves, phases, unfinished, timeSource}: Reconstruction,
  words: ShareWords,
): string {
  const firstTurn = moves.findIndex(move => !isRotation(move));
  const inspection = firstTurn < 0 ? moves : moves.slice(0, firstTurn);
  const lineOf = (stretch: Stretch, name: string): string => {
    const {firstMove, endMove, startMs, endMs, recognitionMs} = stretch;
    const note = formatTimeNote({durationMs: endMs - startMs, recognitionMs});
    return commented(
      moves.slice(Math.max(firstMove, inspection.length), endMove),
      timeSource === 'estimated' ? name : `${name} ${note}`,
    );
  };
  return [
    ...words.heading.map(line => commented([], line)),
    ...(inspection.length > 0 ? [commented(inspection, words.inspection)] : []),
    ...(phases?.map(phase => lineOf(phase, words.describe(phase))) ?? [
      formatMoves(moves.slice(inspection.length)),
    ]),
    ...(unfinished ? [lineOf(unfinished, words.unfinished)] : []),
  ].join('\n');
}
