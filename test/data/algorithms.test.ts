import {readFileSync} from 'node:fs';
import {matchCase} from '../../src/entities/Algorithm/model';
import {cubeSolvedBy} from '../../src/entities/Algorithm/model/cases';
import {movesOf} from '../../src/entities/Cube/model';
import {dataPath} from './dataPath';

const rows = JSON.parse(
  readFileSync(dataPath('algorithm-cases', 'cases.json'), 'utf8'),
);

test('all 119 cases have their standard number, by cube state', () => {
  expect(rows).toHaveLength(119);
  expect(
    rows.map(
      ({set, alg}) => matchCase(set, cubeSolvedBy(movesOf(alg)))?.algCase.id,
    ),
  ).toEqual(rows.map(({set, code}) => `${set}-${code}`));
});
