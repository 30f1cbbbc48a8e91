import {readFileSync} from 'node:fs';
import {requestExport} from '../../src/entities/Account/model';
import {readBackup} from '../../src/features/Backup/model';
import {createPhone} from '../../test/sync/phone';
import {startRealServer, type RealServer} from '../../test/sync/realServer';
import {startServer} from '../startServer';

let server: RealServer;

beforeAll(async () => {
  const restoreSql = readFileSync('test/fixtures/server-v1.sql', 'utf8');
  server = await startRealServer({restoreSql});
});
afterAll(() => server.stop());

it('serves a database of version 1 to the app', async () => {
  const phone = await createPhone(server);
  expect((await phone.logIn('cuber@example.com')).user.isPremium).toBe(true);
  await phone.signIn('cuber@example.com');
  await phone.sync();
  expect(await phone.rows()).toMatchObject([
    {kind: 'settings', record: {name: 'holdMs', value: 550}},
    {kind: 'sessions', record: {name: 'Practice'}},
    {kind: 'solves', record: {timeMs: 10000, comment: 'PLL skip 🎉 "schön"'}},
    {kind: 'challengeAttempts', record: {date: '2025-01-01'}},
    {kind: 'userAlgs', record: {alg: "R U R' U R U2 R'"}},
    {kind: 'reviewCards', record: {ease: 2.35}},
    {kind: 'taskResults', record: {metrics: {correct: 13}}},
  ]);

  await phone.addSolve();
  await phone.sync();
  const backup = readBackup(await requestExport(phone.callAsUser));
  expect(backup.solves).toEqual(await phone.solves());
  expect(backup.sessions).toEqual(await phone.sessions());
});

it('refuses a database from a newer server, and leaves it whole', async () => {
  await server.sql(
    "insert into kysely_migration values ('9999-newer', '9999-01-01')",
  );
  const before = await server.sql('select * from records');
  await expect(
    startServer(server.settings, {logLevel: 'silent'}),
  ).rejects.toThrow('9999-newer');
  expect(await server.sql('select * from records')).toEqual(before);
});
