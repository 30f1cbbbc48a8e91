import {
  allGrips,
  applyMoves,
  areValidPieces,
  centresOf,
  fromPieces,
  invertMoves,
  movesOf,
  SOLVED_CUBE,
  toPieces,
} from '../../../Cube/model';
import {CASES} from '../cases';
import {matchCase, recognizeOll, recognizePll} from '../recognize';
import {turnsOf} from '../turns';

const SOLVED = toPieces(SOLVED_CUBE);

function tuples(values, length) {
  return length === 0
    ? [[]]
    : tuples(values, length - 1).flatMap(rest => values.map(v => [v, ...rest]));
}

/** Every solvable cube whose top layer has one of these corners and edges. */
function lastLayers(cornerField, corners, edgeField, edges) {
  return corners
    .flatMap(corner =>
      edges.map(edge => ({
        ...SOLVED,
        [cornerField]: [...corner, ...SOLVED[cornerField].slice(4)],
        [edgeField]: [...edge, ...SOLVED[edgeField].slice(4)],
      })),
    )
    .filter(areValidPieces)
    .map(fromPieces);
}

test('the sets have 41, 57 and 21 cases', () => {
  expect(Object.values(CASES).map(set => set.length)).toEqual([41, 57, 21]);
});

describe.each([
  ['oll', recognizeOll],
  ['pll', recognizePll],
])('%s', (set, recognize) => {
  test('every case is recognised from every angle, on every cross colour and in every grip', () => {
    const grips = allGrips();
    for (const algCase of CASES[set]) {
      const setUp = invertMoves(movesOf(algCase.defaultAlg));
      const found = new Set();
      for (const {rotation} of grips) {
        const held = applyMoves(SOLVED_CUBE, rotation);
        const cross = centresOf(held)[3];
        for (const [before, after] of tuples(turnsOf('U'), 2)) {
          const cube = applyMoves(held, [...before, ...setUp, ...after]);
          found.add(recognize(cube, cross));
        }
        const cube = applyMoves(held, setUp);
        grips.forEach(grip =>
          found.add(recognize(applyMoves(cube, grip.rotation), cross)),
        );
      }
      expect([...found]).toEqual([algCase]);
    }
  });

  test('a layer that only needs turning is a skip', () => {
    for (const turn of turnsOf('U')) {
      expect(recognize(applyMoves(SOLVED_CUBE, turn), 'D')).toBeNull();
    }
  });
});

test('215 of the 216 orientations are an OLL case', () => {
  const cubes = lastLayers('co', tuples([0, 1, 2], 4), 'eo', tuples([0, 1], 4));
  expect(cubes).toHaveLength(216);
  expect(cubes.filter(cube => matchCase('oll', cube))).toHaveLength(215);
});

test('284 of the 288 permutations are a PLL case', () => {
  const orders = tuples([0, 1, 2, 3], 4).filter(o => new Set(o).size === 4);
  const cubes = lastLayers('cp', orders, 'ep', orders);
  expect(cubes).toHaveLength(288);
  expect(cubes.filter(cube => matchCase('pll', cube))).toHaveLength(284);
});

test('every F2L case is recognised from every angle, for every slot and cross colour', () => {
  for (const algCase of CASES.f2l) {
    const setUp = invertMoves(movesOf(algCase.defaultAlg));
    const found = allGrips().flatMap(({rotation}) =>
      turnsOf('U').map(turn => {
        const cube = applyMoves(SOLVED_CUBE, [...rotation, ...setUp, ...turn]);
        return matchCase('f2l', cube)?.algCase;
      }),
    );
    expect([...new Set(found)]).toEqual([algCase]);
  }
});
