import {readFileSync} from 'node:fs';
import Sqlite from 'better-sqlite3';
import exported from '../../../../test/fixtures/export-v1.json';
import {connectionTo} from '../../../../test/support/memoryDatabase';
import {ONBOARDED} from '../../../entities/Settings/model';
import {readPersonalBests} from '../../../entities/Solve/model/stats';
import {USER_DATA_KINDS} from '../../../entities/UserData/model';
import {openDatabase, readLocal, selectRecords} from '..';

test('a version 1 file opens with its rows, bests and unsent changes', async () => {
  const file = new Sqlite(':memory:');
  file.exec(readFileSync('test/fixtures/device-v1.sql', 'utf8'));
  const database = await openDatabase(connectionTo(file));
  const {records} = exported;

  for (const kind of USER_DATA_KINDS) {
    expect(await selectRecords(database, kind)).toMatchObject(
      records[kind.table] ?? [],
    );
  }
  expect((await readPersonalBests(database)).single).toMatchObject({
    solveId: records.solves[2].id,
    valueMs: 1000,
  });
  expect(await database.all('SELECT id FROM outbox')).toHaveLength(
    records.solves.length,
  );
  expect(await readLocal(database, ONBOARDED)).toBe(true);
});
