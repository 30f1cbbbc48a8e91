import {memoryDatabase} from '../../../../../test/support/memoryDatabase';
import {sampleSolves} from '../../../../../test/support/sampleSolves';
import {
  CHALLENGE_SESSION_ID,
  chooseSession,
  ensureSession,
  FIRST_SESSION_ID,
  readCurrentSession,
  typedSessionNameSchema,
} from '../../../../entities/Session/model';
import {SOLVES} from '../../../../entities/Solve/model';
import {
  readPersonalBests,
  readSolveCounts,
} from '../../../../entities/Solve/model/stats';
import {selectRecords, storeRecords} from '../../../../shared/database';
import {createSession, deleteSession, renameSession} from '..';

const FIRST = {id: FIRST_SESSION_ID, name: 'Practice'};

it('renames the first session before it has a row', async () => {
  const database = await memoryDatabase();
  await database.write(tx => renameSession(tx, FIRST, 'Main'));
  expect(await readCurrentSession(database)).toMatchObject({
    id: FIRST.id,
    name: 'Main',
  });
});

it('switches to a new session, and stays on it when another is deleted', async () => {
  const database = await memoryDatabase();
  await database.write(async tx => {
    await createSession(tx, 'OH');
    await createSession(tx, 'Comp');
    await deleteSession(tx, FIRST, 'Spare');
  });
  expect((await readCurrentSession(database)).name).toBe('Comp');
});

it('deletes every solve with the last session, and leaves a session to time in', async () => {
  const database = await memoryDatabase();
  await database.write(async tx => {
    await ensureSession(tx, {id: CHALLENGE_SESSION_ID, name: 'Challenge'});
    await storeRecords(tx, SOLVES, sampleSolves(5001));
    await deleteSession(tx, FIRST, 'Spare');
  });
  expect(await selectRecords(database, SOLVES)).toEqual([]);
  expect(await readSolveCounts(database)).toEqual({});
  expect(await readPersonalBests(database)).toEqual({});
  expect(
    await database.all("SELECT id FROM outbox WHERE kind = 'solves'"),
  ).toHaveLength(5001);
  expect((await readCurrentSession(database)).name).toBe('Spare');
});

it('falls back to another session when the chosen one is gone', async () => {
  const database = await memoryDatabase();
  await database.write(async tx => {
    await ensureSession(tx, FIRST);
    await chooseSession(tx, 'deleted elsewhere');
  });
  expect(await readCurrentSession(database)).toMatchObject(FIRST);
});

it.each([
  ['  One   handed\n', 'One handed'],
  ['U\u0308'.repeat(30), 'Ü'.repeat(30)],
  ['   ', undefined],
  ['x'.repeat(31), undefined],
])('reads the name %j as %j', (typed, name) => {
  expect(typedSessionNameSchema.safeParse(typed).data).toBe(name);
});
