import {Alg} from 'cubing/alg';
import {cube3x3x3} from 'cubing/puzzles';
import fc from 'fast-check';
import {
  applyMoves,
  movesOf,
  SOLVED_CUBE,
} from '../../../../entities/Cube/model';
import {drawCube} from '../drawCube';
import {seededRandom} from '../random';
import {quickScramble, scrambleFor, scrambleFromSeed} from '../scramble';
import {runInSlices} from '../slices';

// Changing one of these changes everybody's daily challenge.
// prettier-ignore
const DAILY = [
  [20270101, "D2 F L2 F D2 B2 D2 F' D2 U2 R2 F' D' L F2 D U' F2 R U' B"],
  [20270102, "U' L2 U2 F' L2 R2 U2 F D2 F R2 B F' R U' R' F' L R2 B' F2"],
  [20270107, "R2 F2 R' D2 L D2 R D2 R2 B2 D2 R' U F2 R D' B U' R' D R2"],
  [20271231, "B2 F2 D2 B2 R' D2 R' D2 R2 B2 R2 B' R D L R U F2 L' U2"],
  [20280229, "R2 U' B2 D B2 R2 D' L2 D F2 D' L2 R U L' B L B2 F' R2 D2"],
  [20991231, "F U' L' F R U2 B D2 L F2 L2 U2 L2 U' R2 B2 U2 B2 U' F2 R2"],
];

/** cubing.js's pieces in its own order, each with its facelet positions. */
// prettier-ignore
const ORBITS = {
  EDGES: Object.entries({
    UF: [7, 19], UR: [5, 10], UB: [1, 46], UL: [3, 37],
    DF: [28, 25], DR: [32, 16], DB: [34, 52], DL: [30, 43],
    FR: [23, 12], FL: [21, 41], BR: [48, 14], BL: [50, 39],
  }),
  CORNERS: Object.entries({
    URF: [8, 9, 20], UBR: [2, 45, 11], ULB: [0, 36, 47], UFL: [6, 18, 38],
    DFR: [29, 26, 15], DLF: [27, 44, 24], DBL: [33, 53, 42], DRB: [35, 17, 51],
  }),
};

async function faceletsByCubingJs(scramble) {
  const puzzle = await cube3x3x3.kpuzzle();
  const {patternData} = puzzle.defaultPattern().applyAlg(new Alg(scramble));
  const facelets = [...'URFDLB'].flatMap(face => Array(9).fill(face));
  for (const [orbit, places] of Object.entries(ORBITS)) {
    const {pieces, orientation} = patternData[orbit];
    places.forEach(([, stickers], place) => {
      [...places[pieces[place]][0]].forEach((letter, side) => {
        facelets[stickers[(side + orientation[place]) % stickers.length]] =
          letter;
      });
    });
  }
  return facelets.join('');
}

function expectWellFormed(scramble) {
  expect(scramble).toMatch(/^[URFDLB]['2]?( [URFDLB]['2]?){19,24}$/);
  const faces = scramble.replace(/[^A-Z]/g, '');
  expect(faces).not.toMatch(/(.)\1|[UD]{3}|[RL]{3}|[FB]{3}/);
}

test('cubing.js finds that each scramble reaches the state that was drawn', () =>
  fc.assert(
    fc.asyncProperty(fc.noBias(fc.integer()), async seed => {
      const scramble = await scrambleFromSeed(seed);
      expectWellFormed(scramble);
      expect(await faceletsByCubingJs(scramble)).toBe(
        drawCube(seededRandom(seed)),
      );
    }),
    {seed: 1, numRuns: 500},
  ));

test.each(['', 'R', "R U R' U'", 'M2 E2 S2', "F R2 D' B L U2 R F' D B2"])(
  'the near state "%s" gets a full-length scramble of its own',
  async moves => {
    const cube = applyMoves(SOLVED_CUBE, movesOf(moves));
    const scramble = await runInSlices(scrambleFor(cube, seededRandom(1)));
    expectWellFormed(scramble);
    expect(await faceletsByCubingJs(scramble)).toBe(cube);
  },
);

test.each([0, 3, 40])(
  'a seed gives its pinned scramble after %i others in a new process',
  async others => {
    jest.resetModules();
    const fresh = require('../scramble');
    for (let made = 0; made < others; made++) {
      expectWellFormed(await runInSlices(fresh.quickScramble()));
    }
    const all = DAILY.map(async ([seed]) => [
      seed,
      await fresh.scrambleFromSeed(seed),
    ]);
    expect(await Promise.all(all)).toEqual(DAILY);
  },
);

test('an unseeded scramble draws on the secure source alone', async () => {
  const scrambleFromWords = async seed => {
    const words = seededRandom(seed);
    const source = jest
      .spyOn(crypto, 'getRandomValues')
      .mockImplementation(array => array.fill(words(2 ** 32)));
    const scramble = await runInSlices(quickScramble());
    source.mockRestore();
    return faceletsByCubingJs(scramble);
  };
  const first = await scrambleFromWords(1);
  expect(await scrambleFromWords(1)).toBe(first);
  expect(await scrambleFromWords(2)).not.toBe(first);
});
