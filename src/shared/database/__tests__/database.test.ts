import Sqlite from 'better-sqlite3';
import {
  connectionTo,
  memoryDatabase,
  memoryStorage,
} from '../../../../test/support/memoryDatabase';
import {readSettings, saveSetting} from '../../../entities/Settings/model';
import {openDatabase, openProfiles} from '..';

test('a failed write leaves no row, queues nothing, and is seen by no reader', async () => {
  const database = await memoryDatabase();
  const commits = jest.fn();
  database.onCommit(commits);

  const write = database.write(async tx => {
    await saveSetting(tx, 'holdMs', 0);
    throw new Error('disk full');
  });
  const meanwhile = readSettings(database);

  await expect(write).rejects.toThrow('disk full');
  expect(await meanwhile).toEqual({});
  expect(await database.all('SELECT * FROM outbox')).toEqual([]);
  expect(commits).not.toHaveBeenCalled();
});

test('false, 0 and null come back as they were saved', async () => {
  const database = await memoryDatabase();
  await database.write(async tx => {
    await saveSetting(tx, 'holdMs', 0);
    await saveSetting(tx, 'inspection', false);
    await saveSetting(tx, 'reminderTime', null);
  });
  expect(await readSettings(database)).toEqual({
    holdMs: 0,
    inspection: false,
    reminderTime: null,
  });
});

test('a file from a newer version is refused and left as it was', async () => {
  const file = new Sqlite(':memory:');
  file.exec(
    'CREATE TABLE future (a); INSERT INTO future VALUES (1); PRAGMA user_version = 999',
  );
  const before = file.serialize();

  await expect(openDatabase(connectionTo(file))).rejects.toMatchObject({
    reason: 'newerVersion',
  });
  expect(file.serialize().equals(before)).toBe(true);
});

test('profiles share no rows, and the active one survives a restart', async () => {
  const storage = memoryStorage();
  const profiles = await openProfiles(storage);
  await (
    await profiles.open('account')
  ).write(tx => saveSetting(tx, 'theme', 'dark'));
  await profiles.switchTo('account');

  const restarted = await openProfiles(storage);
  expect(await restarted.active()).toBe('account');
  expect(await readSettings(restarted.device)).toEqual({});
});
