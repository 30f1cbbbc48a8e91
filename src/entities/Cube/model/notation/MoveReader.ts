import {FAMILIES, invertMoves} from '../move';
import type {Move, MoveFamily} from '../move';
import {CLOSERS_OF, FAMILY_OF_LETTER, ROLE_OF} from './characters';
import {NOTATION_LIMITS, NotationFailure} from './notationError';
import type {NotationErrorCode} from './notationError';

const COMMENT = /\/\/.*/y;
const LONGEST_TIMESTAMP = 8;
/** How much of a word is quoted on each side of a character that is no move. */
const QUOTED_CHARACTERS = 12;

/** Reads a text once, left to right, writing out its brackets as it goes. */
export class MoveReader {
  private readonly text: string;
  private readonly moves: Move[] = [];
  private at = 0;

  constructor(text: string) {
    this.text = text;
  }

  readAll(): Move[] {
    const {characters} = NOTATION_LIMITS;
    if (this.text.length > characters) {
      this.fail('tooLong', characters, characters + 1);
    }
    this.readSequence(0);
    if (this.at < this.text.length) {
      this.failAtBoundary();
    }
    return this.moves;
  }

  /** Stops at a closing bracket, a comma, a colon or the end. */
  private readSequence(depth: number): void {
    const {text} = this;
    while (this.at < text.length) {
      const role = ROLE_OF.get(text[this.at]);
      if (role === 'blank') {
        this.at++;
      } else if (role === 'move') {
        this.readMove();
      } else if (role === 'open') {
        this.readGroup(depth + 1);
      } else if (role === 'boundary') {
        return;
      } else {
        this.skipCommentOrLayerCount();
      }
    }
  }

  private skipCommentOrLayerCount(): void {
    COMMENT.lastIndex = this.at;
    if (COMMENT.test(this.text)) {
      this.at = COMMENT.lastIndex;
    } else if (/^2([URFDLB]w|[urfdlb])/.test(this.peek(3))) {
      this.at++;
    } else {
      this.failAtWord('unknownToken');
    }
  }

  private readMove(): void {
    const {text} = this;
    const start = this.at++;
    let family = FAMILY_OF_LETTER[text[start]];
    if (text[this.at] === 'w' && FAMILIES[family].kind === 'face') {
      family = family.toLowerCase() as MoveFamily;
      this.at++;
    }
    const amount = this.readAmount(start);
    const move =
      text[this.at] === '@'
        ? {family, amount, atMs: this.readTimestamp()}
        : {family, amount};
    if (this.moves.push(move) > NOTATION_LIMITS.moves) {
      this.fail('tooManyMoves', start, this.at);
    }
  }

  /** Nothing, `'`, `2`, `2'` or `'2`. */
  private readAmount(tokenStart: number): number {
    let role = ROLE_OF.get(this.text[this.at]);
    let sign = 1;
    if (role === 'prime') {
      sign = -1;
      role = ROLE_OF.get(this.text[++this.at]);
    }
    if (role !== 'digit') {
      return sign;
    }
    if (this.text[this.at] === '0') {
      this.failAtWord('unknownToken');
    }
    const size = Number(this.readDigits());
    if (size > NOTATION_LIMITS.repeats) {
      this.fail('tooManyRepeats', tokenStart, this.at);
    }
    if (sign === 1 && ROLE_OF.get(this.text[this.at]) === 'prime') {
      sign = -1;
      this.at++;
    }
    return sign * size;
  }

  private readTimestamp(): number {
    const start = this.at++;
    const digits = this.readDigits();
    if (digits === '' || digits.length > LONGEST_TIMESTAMP) {
      this.at = start;
      this.failAtWord('badTimestamp');
    }
    return Number(digits);
  }

  private readDigits(): string {
    const start = this.at;
    while (ROLE_OF.get(this.text[this.at]) === 'digit') {
      this.at++;
    }
    return this.text.slice(start, this.at);
  }

  private readGroup(depth: number): void {
    const {text, moves} = this;
    const opener = this.at++;
    if (depth > NOTATION_LIMITS.nesting) {
      this.fail('tooDeep', opener, this.at);
    }
    const first = moves.length;
    this.readSequence(depth);
    const undone =
      text[opener] === '[' ? this.readSecondPart(first, depth) : [];
    if (this.at === text.length) {
      this.fail('unclosedBracket', opener, opener + 1);
    }
    if (!CLOSERS_OF[text[opener]].includes(text[this.at])) {
      this.failAtBoundary();
    }
    const closer = this.at++;
    const repeats = this.readRepeats(closer);
    if (repeats !== 1 || undone.length > 0) {
      this.writeOut([...moves.splice(first), ...undone], repeats, closer);
    }
  }

  /** Reads the B of `[A, B]` or `[A: B]`, and gives the moves that follow it. */
  private readSecondPart(first: number, depth: number): Move[] {
    const separator = this.text[this.at];
    if (separator !== ',' && separator !== ':') {
      return [];
    }
    const second = this.moves.length;
    this.at++;
    this.readSequence(depth);
    const undoFirst = invertMoves(this.moves.slice(first, second));
    return separator === ':'
      ? undoFirst
      : [...undoFirst, ...invertMoves(this.moves.slice(second))];
  }

  private readRepeats(closer: number): number {
    const next = this.peek(3);
    if (/^[xX]\d/.test(next) && ROLE_OF.get(next[2]) !== 'prime') {
      this.fail('ambiguousRepeat', closer, this.at + 2);
    }
    if (/^[*×]\d/.test(next)) {
      this.at++;
    }
    return this.readAmount(closer);
  }

  private writeOut(group: Move[], repeats: number, closer: number): void {
    const times = Math.abs(repeats);
    if (this.moves.length + group.length * times > NOTATION_LIMITS.moves) {
      this.fail('tooManyMoves', closer, this.at);
    }
    if (group.some(move => move.atMs !== undefined)) {
      this.fail('badTimestamp', closer, this.at);
    }
    const once = repeats < 0 ? invertMoves(group) : group;
    for (let time = 0; time < times; time++) {
      this.moves.push(...once);
    }
  }

  private peek(length: number): string {
    return this.text.slice(this.at, this.at + length);
  }

  private failAtBoundary(): never {
    const isSeparator = ',:'.includes(this.text[this.at]);
    const code = isSeparator ? 'misplacedSeparator' : 'unmatchedBracket';
    this.fail(code, this.at, this.at + 1);
  }

  private failAtWord(code: NotationErrorCode): never {
    const from = Math.max(0, this.at - QUOTED_CHARACTERS);
    const start = from + this.text.slice(from, this.at).search(/\S*$/);
    const rest = this.text.slice(this.at + 1).search(/\s|$/);
    this.fail(code, start, this.at + 1 + rest);
  }

  private fail(code: NotationErrorCode, start: number, end: number): never {
    const quotedEnd = Math.min(end, start + 2 * QUOTED_CHARACTERS);
    throw new NotationFailure(code, this.text, start, quotedEnd);
  }
}
