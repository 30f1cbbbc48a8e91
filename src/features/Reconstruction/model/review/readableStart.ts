import {NOTATION_LIMITS, parseMoves} from '../../../../entities/Cube/model';

/**
 * As much of half-typed moves as can be read: up to the first mistake, and
 * taking no notice of brackets that are still open.
 */
export function readableStart(typed: string): string {
  let text = typed;
  for (let mends = 0; mends <= NOTATION_LIMITS.nesting + 1; mends++) {
    const parsed = parseMoves(text);
    if (parsed.ok) {
      return text;
    }
    const {code, start, end} = parsed.error;
    const rest = code === 'unclosedBracket' ? ` ${text.slice(end)}` : '';
    text = text.slice(0, start) + rest;
  }
  return '';
}
