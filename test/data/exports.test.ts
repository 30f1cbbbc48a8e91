import {readFileSync} from 'node:fs';
import {formatResult} from '../../src/entities/Solve/model';
import {readBackup} from '../../src/features/Backup/model';
import {dataPath} from './dataPath';

const read = name =>
  readBackup(readFileSync(dataPath('exports', name), 'utf8'));

it('reads the penalties of a real csTimer export', () => {
  const {sessions, solves} = read('cstimer_tiny_penalties.txt');
  expect(sessions).toHaveLength(1);
  expect(solves.map(formatResult)).toEqual(['1.32', 'DNF(1.13)', '2.84+']);
});

it('orders a real csTimer export and leaves its other puzzles out', () => {
  const {sessions, solves, losses} = read('cstimer_small.txt');
  const dates = solves.map(solve => solve.createdAt);
  expect(sessions).toMatchObject([{name: '10'}]);
  expect(dates).toHaveLength(12);
  expect(dates).toEqual([...dates].sort((a, b) => a - b));
  expect(losses).toMatchObject({otherPuzzles: 2, misfires: 0, unreadable: 0});
});
