import {Alg} from 'cubing/alg';
import fc from 'fast-check';
import {
  countStm,
  formatMove,
  formatMoves,
  formatTimedMoves,
  movesOf,
  NOTATION_LIMITS,
  parseMoves,
} from '..';
import {arbitraryMove, arbitraryMoves, SEEDED} from './arbitraryMoves';

const {sequence} = fc.letrec(tie => ({
  sequence: fc
    .array(tie('part'), {minLength: 1, maxLength: 3})
    .map(parts => parts.join(' ')),
  part: fc.oneof(
    {maxDepth: 2},
    arbitraryMove().map(formatMove),
    fc
      .tuple(tie('sequence'), fc.constantFrom('', "'", '2', "2'", '3'))
      .map(([inner, amount]) => `(${inner})${amount}`),
    fc
      .tuple(tie('sequence'), fc.constantFrom(',', ':'), tie('sequence'))
      .map(([first, separator, second]) => `[${first}${separator} ${second}]`),
  ),
}));

test('brackets, repeats and commutators expand as in cubing.js', () => {
  fc.assert(
    fc.property(sequence, text => {
      expect(formatMoves(movesOf(text))).toBe(
        new Alg(text).expand().toString(),
      );
    }),
    SEEDED,
  );
});

test('spacing, marks, comments and apostrophes change nothing', () => {
  const filler = fc.constantFrom(
    ...['', ' ', '\u00a0', '\r\n', '...', '…', '·', '↑', '↓', ' // R (U\n'],
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(arbitraryMove(), filler, fc.constantFrom(..."'’‘′´`"))),
      parts => {
        const text = parts
          .map(([move, gap, mark]) => formatMove(move).replace("'", mark) + gap)
          .join('');
        expect(movesOf(text)).toEqual(parts.map(([move]) => move));
      },
    ),
    SEEDED,
  );
});

test('timed moves read back as they were written', () => {
  fc.assert(
    fc.property(arbitraryMoves(), fc.nat(100000), (moves, gapMs) => {
      const timed = moves.map((move, at) => ({...move, atMs: at * gapMs}));
      expect(movesOf(formatTimedMoves(timed))).toEqual(timed);
    }),
    SEEDED,
  );
});

test('any text gives moves, or an error that points into it', () => {
  const unit = fc.constantFrom(..."RUrMxw2309'()[]{},:@/*. \n?é😀");
  fc.assert(
    fc.property(fc.string({unit, maxLength: 20}), text => {
      const {ok, error} = parseMoves(text);
      return (
        ok ||
        (error.token !== '' &&
          text.slice(error.start, error.end) === error.token)
      );
    }),
    {...SEEDED, numRuns: 3000},
  );
});

test.each([
  ["Rw r 2Rw 2r' Uw2'", "r r r r' u2'"],
  ["R2' R'2 R3 R1", "R2' R2' R3 R"],
  ["U'DR2Rw", "U' D R2 r"],
  ["X2 Y'", "x2 y'"],
  ["(R U // pair\nR')2", "R U R' R U R'"],
  ['(R U)*2 (F)×2', 'R U R U F F'],
  ["[R U] {F} (D) x2 (L)x'", "R U F D x2 L x'"],
  ["[F: [R, U]]'", "F U R U' R' F'"],
  ['\ufeff// nothing', ''],
])('%j reads as %j', (text, expected) => {
  expect(formatMoves(movesOf(text))).toBe(expected);
});

test('STM counts every turn as written, and no rotation', () => {
  expect(countStm(movesOf("x2 R2 M' r U U' y R3 (R U)2"))).toBe(10);
});

test.each([
  ['R U\nwhite cross', 'unknownToken', 'white', 2],
  ["U R⅔' F", 'unknownToken', "R⅔'", 1],
  ['R 3Rw', 'unknownToken', '3Rw', 1],
  ['R 2 U', 'unknownToken', '2', 1],
  ["R''", 'unknownToken', "R''", 1],
  ['R0', 'unknownToken', 'R0', 1],
  ['R / pair', 'unknownToken', '/', 1],
  ['R\r\n(U (F)', 'unclosedBracket', '(', 2],
  ['(R U]', 'unmatchedBracket', ']', 1],
  ['R, U', 'misplacedSeparator', ',', 1],
  ['[R: U, F]', 'misplacedSeparator', ',', 1],
  ['(R U)x3', 'ambiguousRepeat', ')x3', 1],
  ['R@ U', 'badTimestamp', 'R@', 1],
  ['R@-5', 'badTimestamp', 'R@-5', 1],
  ['(R@0 U@90)2', 'badTimestamp', ')2', 1],
  ['(R U)100', 'tooManyRepeats', ')100', 1],
  ['(((R U)99)99)99', 'tooManyMoves', ')99', 1],
])('%j is refused as %s', (text, code, token, line) => {
  expect(parseMoves(text).error).toMatchObject({code, token, line});
});

test.each([
  ['tooLong', NOTATION_LIMITS.characters, size => ' '.repeat(size)],
  ['tooManyMoves', NOTATION_LIMITS.moves, size => 'R '.repeat(size)],
  ['tooManyRepeats', NOTATION_LIMITS.repeats, size => `(R)${size}`],
  [
    'tooDeep',
    NOTATION_LIMITS.nesting,
    size => `${'('.repeat(size)}R${')'.repeat(size)}`,
  ],
])('%s starts just past %i', (code, limit, textOf) => {
  expect(parseMoves(textOf(limit)).ok).toBe(true);
  expect(parseMoves(textOf(limit + 1)).error).toMatchObject({code, limit});
});
