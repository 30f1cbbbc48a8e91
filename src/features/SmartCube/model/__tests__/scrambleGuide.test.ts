import fc from 'fast-check';
import {
  applyMove,
  applyMoves,
  FACES,
  formatMoves,
  movesOf,
  SOLVED_CUBE,
} from '../../../../entities/Cube/model';
import {createScrambleGuide} from '../solve/scrambleGuide';

const SCRAMBLE = "R U2 D F' L B";

function follower() {
  const guide = createScrambleGuide(movesOf(SCRAMBLE));
  let cube = SOLVED_CUBE;
  let guidance = guide.locate(cube);
  return moves => {
    for (const move of moves) {
      cube = applyMove(cube, move);
      guidance = guide.follow(move, cube);
    }
    return {...guidance, cube};
  };
}

test.each([
  ['', 'following', 0, SCRAMBLE],
  ['R U', 'following', 1, "U D F' L B"],
  ["R U'", 'following', 1, "U' D F' L B"],
  ["R U' U'", 'following', 2, "D F' L B"],
  ['R D', 'following', 2, "U2 F' L B"],
  ["R' R' R'", 'following', 1, "U2 D F' L B"],
  ["R'", 'astray', 0, 'R2'],
  ['R R', 'astray', 1, "R'"],
  ['R F L L', 'astray', 1, "L2 F'"],
  ["R F F'", 'following', 1, "U2 D F' L B"],
  [`${SCRAMBLE} U`, 'astray', 6, "U'"],
])(
  'after "%s" it is %s, with %i done and "%s" to make',
  (turns, stage, done, moves) => {
    const guidance = follower()(movesOf(turns));
    expect([
      guidance.stage,
      guidance.done,
      formatMoves(guidance.moves),
    ]).toEqual([stage, done, moves]);
  },
);

test('gives up on a long detour, and starts again from the solved cube', () => {
  const turn = follower();
  expect(turn(movesOf("(F U F' U')3")).stage).toBe('unsolved');
  expect(turn(movesOf("(F U F' U')3"))).toMatchObject({
    stage: 'following',
    done: 0,
  });
});

test.each([
  ['R U2 D', 'following'],
  [SCRAMBLE, 'scrambled'],
  ['F', 'unsolved'],
])('finds a cube that connects after "%s" to be %s', (moves, stage) => {
  const cube = applyMoves(SOLVED_CUBE, movesOf(moves));
  expect(createScrambleGuide(movesOf(SCRAMBLE)).locate(cube).stage).toBe(stage);
});

test('doing as it says always ends on the scramble', () => {
  const quarter = fc.record({
    family: fc.constantFrom(...FACES),
    amount: fc.constantFrom(1, -1),
  });
  fc.assert(
    fc.property(fc.nat(6), fc.array(quarter, {maxLength: 6}), (done, slips) => {
      const turn = follower();
      const lost = turn([...movesOf(SCRAMBLE).slice(0, done), ...slips]);
      const back = turn(lost.moves ?? []);
      expect(turn(back.moves ?? [])).toEqual({
        stage: 'scrambled',
        cube: applyMoves(SOLVED_CUBE, movesOf(SCRAMBLE)),
      });
    }),
    {seed: 1, numRuns: 1000},
  );
});
