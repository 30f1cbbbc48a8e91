import fc from 'fast-check';
import {CASES} from '../../../../entities/Algorithm/model';
import {
  allGrips,
  applyMoves,
  colourOf,
  countStm,
  formatMoves,
  invertMoves,
  isSolved,
  movesOf,
  relativeToCentres,
  SOLVED_CUBE,
} from '../../../../entities/Cube/model';
import {
  arbitraryMoves,
  SEEDED,
} from '../../../../entities/Cube/model/__tests__/arbitraryMoves';
import {reconstruct} from '..';
import {
  CROSS,
  PAIRS,
  scrambleFor,
  solve,
  STEPS,
  stepsOf,
  SUNE,
  T_PERM,
} from './solves';

const LAST_LAYER = STEPS.slice(5);

test('a plain solve is split and named', () => {
  const result = solve(STEPS);
  expect(result).toMatchObject({solved: true, stm: 50, error: null});
  expect(stepsOf(result)).toEqual(STEPS);
  expect(result.phases.map(phase => phase.case)).toEqual([
    {kind: 'cross', colour: 'yellow', pairs: 0},
    {kind: 'pair', colours: ['blue', 'orange'], solvedWith: null},
    {kind: 'pair', colours: ['blue', 'red'], solvedWith: null},
    {kind: 'pair', colours: ['green', 'orange'], solvedWith: null},
    {kind: 'pair', colours: ['green', 'red'], solvedWith: null},
    {kind: 'oll', code: '27'},
    {kind: 'pll', code: 'T'},
  ]);
});

// prettier-ignore
test.each([
  ['an xcross', [CROSS, '', ...PAIRS.slice(1), ...LAST_LAYER]],
  ['a keyhole', [CROSS, "D' L U L' D", ...PAIRS.slice(1), ...LAST_LAYER]],
  ['pseudo slots', [CROSS, "D U L U L'", "U' R' U' R", "U L' U' L", "U R U' R' D'", ...LAST_LAYER]],
  ['two pairs at once', [CROSS, ...PAIRS.slice(0, 2), "L' R U2 R' L", '', ...LAST_LAYER]],
  ['a pair that cancels into the next', [CROSS, PAIRS[0], PAIRS[2], "R' U' R2", "U R'", ...LAST_LAYER]],
  ['a pair broken and rebuilt', [CROSS, PAIRS[0], `L U' L' L U L' ${PAIRS[1]}`, ...PAIRS.slice(2), ...LAST_LAYER]],
  ['an OLL that cancels into the PLL', [CROSS, ...PAIRS, "U R U R' U R U2", T_PERM.slice(2)]],
  ['a pair that cancels into the OLL', [CROSS, ...PAIRS.slice(0, 3), "U R U'", "U2 R' U' R U' R'", `U ${T_PERM}`]],
  ['two looks for OLL and for PLL', [CROSS, ...PAIRS, `F R U R' U' F' U2 ${SUNE}`, `U ${T_PERM} M2 U M U2 M' U M2`]],
  ['an OLL skip', [CROSS, ...PAIRS, '', `U ${T_PERM}`]],
  ['a PLL skip with a last turn', [CROSS, ...PAIRS, `U ${SUNE}`, 'U2']],
  ['a last-layer skip', [CROSS, ...PAIRS, '', '']],
  ['rotations and wide turns', ["x2 r' F D2 x L B", "y U L U L'", "d' L U L'", "y2 L U L'", "y' U L U L'", ...LAST_LAYER]],
])('%s is split as a cuber would write it', (_, steps) => {
  expect(stepsOf(solve(steps))).toEqual(steps);
});

test('an xcross, a double pair and skips are named', () => {
  const {phases} = solve([CROSS, PAIRS[1], "L' R U2 R' L", 'U']);
  expect(phases.map(phase => phase.case)).toMatchObject([
    {kind: 'cross', pairs: 1},
    {colours: ['blue', 'orange'], solvedWith: 'cross'},
    {colours: ['blue', 'red'], solvedWith: null},
    {solvedWith: null},
    {solvedWith: 'pair'},
    {kind: 'skip'},
    {kind: 'skip'},
  ]);
});

test.each([
  ['oll', 5],
  ['pll', 6],
])('every %s is recognised from every angle and colour', (set, phase) => {
  for (const {caseCode, defaultAlg} of CASES[set]) {
    for (const {rotation, centres} of allGrips()) {
      for (const angle of ['', 'U', 'U2', "U'"]) {
        const steps = [...STEPS.slice(0, phase), angle, defaultAlg];
        const moves = [...rotation, ...movesOf(steps.join(' '))];
        const {phases} = reconstruct({
          scramble: '',
          startState: relativeToCentres(
            applyMoves(SOLVED_CUBE, invertMoves(moves)),
          ),
          moves: formatMoves(moves),
          timeMs: 9000,
        });
        expect([phases[0].case.colour, phases[phase].case.code]).toEqual([
          colourOf(centres[3]),
          caseCode,
        ]);
      }
    }
  }
});

test('a Roux solve is counted but has no phases', () => {
  const result = solve([
    "F' U2 R B' U r' F",
    "U R' U' r U2 M' R U R' U' R' U r",
    `U ${SUNE}`,
    "M' U M U' M' U2 M' U M2 U M' U2 M",
  ]);
  expect(result).toMatchObject({solved: true, stm: 41, phases: null});
  expect(result.tps).toBeCloseTo(41 / 12);
});

test('moves that stop short show how far they got', () => {
  const result = solve(STEPS, {moves: `${STEPS.slice(0, 3).join(' ')} U2 L'`});
  expect(result.solved).toBe(false);
  expect(stepsOf(result)).toEqual(STEPS.slice(0, 3));
  expect(result.unfinished).toMatchObject({name: 'f2l3', stmCount: 2});
});

test('a missing last turn leaves PLL unfinished', () => {
  const result = solve(STEPS, {moves: STEPS.join(' ').slice(0, -3)});
  expect(result.solved).toBe(false);
  expect(result.unfinished).toMatchObject({name: 'pll', endMs: 12000});
});

test('a scramble pasted above the solution is not counted', () => {
  const moves = STEPS.join('\n');
  expect(solve(STEPS, {moves: `${scrambleFor(moves)}\n\n${moves}`})).toEqual(
    solve(STEPS),
  );
});

test.each(['scramble', 'moves'])('unreadable %s give an error', field => {
  const input = {scramble: '', moves: '', timeMs: 900, [field]: 'R Q'};
  expect(reconstruct(input)).toMatchObject({
    error: {field, code: 'unknownToken', token: 'Q'},
    solved: false,
    stm: 0,
    phases: [],
    unfinished: null,
  });
});

test('for any moves, the phases add up and playback ends where the cube does', () => {
  fc.assert(
    fc.property(
      arbitraryMoves(),
      arbitraryMoves([...'RUDMy']),
      fc.nat(3),
      (opening, ending, missing) => {
        const all = [...opening, ...ending];
        const moves = all.slice(0, all.length - missing);
        const result = solve([formatMoves(all)], {moves: formatMoves(moves)});
        expect(result.start).toBe(applyMoves(SOLVED_CUBE, invertMoves(all)));
        expect(result.solved).toBe(isSolved(applyMoves(result.start, moves)));
        expect(result.stm).toBe(countStm(moves));
        fc.pre(result.phases !== null && result.stm > 0);
        const parts = [...result.phases, result.unfinished].filter(Boolean);
        expect(parts.flatMap(part => part.moves)).toEqual(moves);
        expect([...parts.map(part => part.startMs), 12000]).toEqual([
          0,
          ...parts.map(part => part.endMs),
        ]);
        parts.forEach(part => expect(part.stmCount).toBe(countStm(part.moves)));
      },
    ),
    SEEDED,
  );
});
