import {readFileSync} from 'node:fs';
import {
  CASES,
  cubeSolvedBy,
  matchCase,
} from '../../src/entities/Algorithm/model';
import {movesOf} from '../../src/entities/Cube/model';
import {fitAlg} from '../../src/features/AlgorithmLibrary/model';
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

test("the check set's algorithms are all taken as a user's own", () => {
  const refused = rows.filter(({set, code, alg}) => {
    const algCase = CASES[set].find(({caseCode}) => caseCode === code);
    const fitted = fitAlg({algCase, ownAlgs: []}, movesOf(alg));
    return !fitted.ok && fitted.problem !== 'known';
  });
  expect(refused).toEqual([]);
});
