import type {MoveFamily} from './move';

/** Text, with the selection in it. */
export interface Typing {
  readonly text: string;
  readonly start: number;
  readonly end: number;
}

type Modifier = 'prime' | 'double' | 'wide';

export type KeypadKey =
  MoveFamily | Modifier | 'erase' | 'left' | 'right' | 'newLine';

const LAST_MOVE = /([URFDLBurfdlbMESxyz])(w?)(\d*)(['’‘′]?)(@\d+)?( *)$/;
const REST_OF_MOVE = /^w?\d*['’‘′]?(@\d+)?/;

function joined(before: string, after: string): Typing {
  return {text: before + after, start: before.length, end: before.length};
}

function endsInComment(text: string): boolean {
  return text.slice(text.lastIndexOf('\n') + 1).includes('//');
}

/** The text on each side of the selection, with a split move put together. */
export function sidesOf({text, start, end}: Typing): [string, string] {
  const before = text.slice(0, start);
  const after = text.slice(end);
  const isInMove = /\S$/.test(before) && !endsInComment(before);
  const rest = isInMove ? (REST_OF_MOVE.exec(after)?.[0] ?? '') : '';
  return [before + rest, after.slice(rest.length)];
}

/** Spaced from their neighbours, and never swallowed by a comment. */
export function insertMoves(typing: Typing, moves: string): Typing {
  let [before, after] = sidesOf(typing);
  if (endsInComment(before)) {
    const [restOfComment] = after.split('\n', 1);
    before += `${restOfComment}\n`;
    after = after.slice(restOfComment.length);
  }
  const lead = /[^\s([]$/.test(before) ? ' ' : '';
  let trail = /^[^\s)\],:]/.test(after) ? ' ' : '';
  if (endsInComment(moves) && /^ *\S/.test(after)) {
    trail = '\n';
  }
  return joined(before + lead + moves, trail + after);
}

function widened(name: string): string {
  if (/^[URFDLB]$/.test(name)) {
    return name.toLowerCase();
  }
  return /^[MESxyz]/.test(name) ? name : name[0].toUpperCase();
}

/** Switches the modifier on or off, on the move before the selection's end. */
function modify(typing: Typing, modifier: Modifier): Typing {
  const [before, after] = sidesOf({...typing, start: typing.end});
  const move = endsInComment(before) ? null : LAST_MOVE.exec(before);
  if (!move) {
    return typing;
  }
  const [, letter, w, size, prime, stamp = '', gap] = move;
  const parts = {wide: letter + w, double: size, prime};
  parts[modifier] = {
    wide: widened(parts.wide),
    double: size === '2' ? '' : '2',
    prime: prime ? '' : "'",
  }[modifier];
  const changed = parts.wide + parts.double + parts.prime + stamp + gap;
  return joined(before.slice(0, move.index) + changed, after);
}

/** The selection, or else a whole move, or else one character. */
function erase(typing: Typing): Typing {
  const {text, start, end} = typing;
  if (start !== end) {
    return joined(text.slice(0, start), text.slice(end));
  }
  const [before, after] = sidesOf(typing);
  const move = endsInComment(before) ? null : LAST_MOVE.exec(before);
  if (!move) {
    return joined([...before].slice(0, -1).join(''), after);
  }
  const kept = before.slice(0, move.index);
  return joined(/^\S/.test(after) ? kept : kept.replace(/ $/, ''), after);
}

export function pressKey(typing: Typing, key: KeypadKey): Typing {
  const {text, start, end} = typing;
  const cursorAt = (at: number): Typing => ({text, start: at, end: at});
  switch (key) {
    case 'prime':
    case 'double':
    case 'wide':
      return modify(typing, key);
    case 'erase':
      return erase(typing);
    case 'left':
      return cursorAt(
        text
          .slice(0, start)
          .trimEnd()
          .search(/\s\S*$/) + 1,
      );
    case 'right':
      return cursorAt(end + (/^\s*\S*/.exec(text.slice(end))?.[0].length ?? 0));
    case 'newLine': {
      const [before, after] = sidesOf(typing);
      return joined(`${before}\n`, after.replace(/^ /, ''));
    }
    default:
      return insertMoves(typing, key);
  }
}
