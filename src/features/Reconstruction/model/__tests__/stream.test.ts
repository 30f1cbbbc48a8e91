import fc from 'fast-check';
import {simulateStream} from '../../../../../test/support/simulateStream';
import {
  allGrips,
  applyMoves,
  centresOf,
  FACES,
  formatMoves,
  formatTimedMoves,
  movesOf,
  SOLVED_CUBE,
} from '../../../../entities/Cube/model';
import {SEEDED} from '../../../../entities/Cube/model/__tests__/arbitraryMoves';
import {reconstruct} from '..';
import {CROSS, PAIRS, solve, STEPS, stepsOf} from './solves';

function streamed(steps, tps) {
  const stream = simulateStream(movesOf(steps.join(' ')), tps, 1);
  const timeMs = stream[stream.length - 1].atMs;
  return solve(steps, {moves: formatTimedMoves(stream), timeMs});
}

test.each([
  ['two quarters', 'R@0 R@90', 1],
  ['two quarters with a pause', 'R@0 R@900', 2],
  ['a turn taken back', "U@0 U'@90", 2],
  ['U four times', 'U@0 U@90 U@180 U@270', 2],
  ['L four times', 'L@0 L@90 L@180 L@270', 2],
  ['a slice', "R@0 L'@20", 1],
  ['a slow slice', "F@0 B'@250", 1],
  ['opposite faces with a pause', "R@0 L'@400", 2],
  ['opposite faces turned against each other', 'R@0 L@10', 2],
  ['M2', "R@0 L'@15 R@70 L'@85", 1],
  ['M2 with its faces swapped halfway', "R@0 L'@15 L'@70 R@85", 1],
  ['two slices with a pause', "R@0 L'@15 R@900 L'@915", 2],
  ['two different slices', "R@0 L'@15 F@90 B'@105", 2],
  ["U D' together", "U@0 D'@10", 2],
  ['U2 and D together', 'U@0 D@20 U@60', 2],
  ['turns typed in afterwards', 'R@0 R@90 U U', 3],
  ['timed moves that no smart cube sent', 'M@0 M@90 U@200 U@250', 4],
])('%s: %s counts %i', (_, moves, stm) => {
  const scramble = "F R U' B2 L D' F2 R' B U2 L' D";
  expect(reconstruct({scramble, moves, timeMs: 1000}).stm).toBe(stm);
});

describe.each([2, 12])('at %i turns a second', tps => {
  test('a solve reads as it was turned', () => {
    expect(stepsOf(streamed(STEPS, tps)).slice(3)).toEqual(STEPS.slice(3));
  });

  test.each([
    ['slices', "M2 U M U2 M' U M2"],
    ['a wide turn closed by a slice', "r U R' U' M U R U' R'"],
    ["U D' as two turns", "R2 U R' U R' U' R U' R2 U' D R' U R D'"],
    ['E where the moves show it', "R2 E R2 E'"],
  ])('it finds %s', (_, ending) => {
    const {moves} = streamed([...STEPS, ending], tps);
    expect(formatMoves(moves).slice(-ending.length)).toBe(ending);
  });
});

test("whether R' L is a slice depends on the solve's own pace", () => {
  const stmAt = paceMs => {
    const moves = movesOf("(R U F)4 R' L").map((move, at) => ({
      ...move,
      atMs: at < 13 ? at * paceMs : 12 * paceMs + 120,
    }));
    return solve([formatMoves(moves), CROSS], {moves: formatTimedMoves(moves)})
      .stm;
  };
  expect([stmAt(500), stmAt(80)]).toEqual([13, 14]);
});

test('every phase is shown with the cross on the bottom', () => {
  for (const {rotation} of allGrips()) {
    const steps = [formatMoves(rotation), CROSS, ...PAIRS, "r U R' U R U2 r'"];
    const {start, moves, phases} = streamed(steps, 5);
    const bottoms = phases.map(
      ({endMove}) => centresOf(applyMoves(start, moves.slice(0, endMove)))[3],
    );
    expect(bottoms.join('')).toBe('DDDDDDD');
  }
});

test('rebuilt moves always do to the cube what the stream did', () => {
  const report = fc.tuple(
    fc.constantFrom(...FACES),
    fc.constantFrom(1, -1, 1, -1, 2),
    fc.constantFrom(0, 10, 40, 120, 900),
  );
  fc.assert(
    fc.property(fc.array(report, {maxLength: 60, size: 'max'}), reports => {
      let atMs = 0;
      const stream = reports.map(([family, amount, gapMs]) => {
        atMs += gapMs;
        return {family, amount, atMs};
      });
      const {start, moves, stm} = reconstruct({
        scramble: '',
        moves: formatTimedMoves(stream),
        timeMs: atMs,
      });
      const end = applyMoves(SOLVED_CUBE, stream);
      expect(allGrips().map(grip => applyMoves(end, grip.rotation))).toContain(
        applyMoves(start, moves),
      );
      expect(stm).toBeLessThanOrEqual(stream.length);
    }),
    SEEDED,
  );
});
