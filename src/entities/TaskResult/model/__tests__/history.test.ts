import {memoryDatabase} from '../../../../../test/support/memoryDatabase';
import {newId, saveRecords} from '../../../../shared/database';
import {figuresOf, freeHistoryStart, readTaskHistory, TASK_RESULTS} from '..';

test('the free tier starts at local midnight 30 days ago and deletes nothing', async () => {
  const database = await memoryDatabase();
  const start = new Date(2026, 2, 11).getTime();
  const result = (score, createdAt) => ({
    id: newId(),
    task: 'angle',
    score,
    metrics: {},
    durationMs: 1,
    createdAt,
  });
  await database.write(tx =>
    saveRecords(tx, TASK_RESULTS, [
      result(30, start + 1),
      result(10, start - 1),
      result(20, start),
      {...result(98, start - 2), deletedAt: start},
      {...result(99, start + 2), deletedAt: start},
    ]),
  );
  const read = async since => {
    const {results, hidden} = await readTaskHistory(database, since);
    return [results.map(({score}) => score), hidden];
  };
  expect(await read(freeHistoryStart('2026-04-10'))).toEqual([[20, 30], 1]);
  expect(await read(0)).toEqual([[10, 20, 30], 0]);
});

test('a result shows only the metrics that it has', () => {
  expect(
    figuresOf({task: 'angle', metrics: {correct: 9, items: 15, other: 1}}),
  ).toEqual([{metric: 'correct', unit: 'count', value: 9, outOf: 15}]);
});
