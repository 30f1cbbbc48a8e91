import {
  isValidCube,
  permutationParity,
  toPieces,
} from '../../../../entities/Cube/model';
import {drawCube} from '../drawCube';
import {secureRandom, seededRandom} from '../random';

const DRAWS = 6000;
const random = seededRandom(7);
const cubes = Array.from({length: DRAWS}, () => drawCube(random));
const drawn = cubes.map(toPieces);

function chiSquare(values, kinds) {
  const counts = Array(kinds).fill(0);
  values.forEach(value => counts[value]++);
  const expected = values.length / kinds;
  return counts.reduce((sum, n) => sum + (n - expected) ** 2 / expected, 0);
}

test('every drawn state can be solved', () => {
  expect(cubes.filter(cube => !isValidCube(cube))).toEqual([]);
});

test('each place holds each piece, each way round, equally often', () => {
  const places = [
    ...Array.from({length: 8}, (_, i) => drawn.map(p => p.cp[i] * 3 + p.co[i])),
    ...Array.from({length: 12}, (_, i) =>
      drawn.map(p => p.ep[i] * 2 + p.eo[i]),
    ),
  ];
  // A fair draw passes these limits 9,999 times in 10,000.
  places.forEach(place => expect(chiSquare(place, 24)).toBeLessThan(57.1));
  const parities = drawn.map(({cp}) => permutationParity(cp));
  expect(chiSquare(parities, 2)).toBeLessThan(15.1);
});

test('the secure source skips a word that would favour low numbers', () => {
  const words = [2 ** 32 - 1, 5];
  const source = jest
    .spyOn(crypto, 'getRandomValues')
    .mockImplementation(array => array.fill(words.shift()));
  expect(secureRandom(3)).toBe(2);
  source.mockRestore();
});
