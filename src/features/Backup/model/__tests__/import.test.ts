import {readFileSync} from 'node:fs';
import {memoryDatabase} from '../../../../../test/support/memoryDatabase';
import {
  csTimerFile,
  csTimerSolve,
} from '../../../../../test/support/sampleCsTimer';
import {
  sampleSolve,
  sampleSolves,
} from '../../../../../test/support/sampleSolves';
import {SOLVES} from '../../../../entities/Solve/model';
import {readPersonalBests} from '../../../../entities/Solve/model/stats';
import {USER_DATA_KINDS} from '../../../../entities/UserData/model';
import {
  editRecord,
  findRecord,
  saveRecords,
  selectRecords,
} from '../../../../shared/database';
import {additionsOf, planImport, readBackup, runImport, writeExport} from '..';

const VERSION_1 = readFileSync('test/fixtures/export-v1.json', 'utf8');
const {records: RECORDS} = JSON.parse(VERSION_1);

async function importInto(database, text, options = {}) {
  const plan = await planImport(database, readBackup(text));
  await runImport(database, plan, {
    phasesOf: () => null,
    isAccount: false,
    progress: () => {},
    ...options,
  });
  return plan;
}

async function restored(text = VERSION_1) {
  const database = await memoryDatabase();
  await importInto(database, text);
  return database;
}

const exportOf = async database => (await writeExport(database, 0)).join('');
const recordsOf = async database =>
  JSON.parse(await exportOf(database)).records;
const ownFile = (records, more = {}) =>
  JSON.stringify({format: 'turnsplit', version: 1, records, ...more});

describe('our own export', () => {
  it('of version 1 comes in whole, and is queued for the server', async () => {
    const database = await restored();
    expect(await recordsOf(database)).toMatchObject(RECORDS);
    expect(await database.all('SELECT id FROM outbox')).toHaveLength(
      Object.values(RECORDS).flat().length,
    );
  });

  it('holds every kind and no deleted row, and gives the same data back', async () => {
    const database = await restored();
    await database.write(tx =>
      saveRecords(tx, SOLVES, [
        ...sampleSolves(2000),
        sampleSolve(2001, {deletedAt: 1}),
      ]),
    );
    const text = await exportOf(database);
    const {records} = JSON.parse(text);
    expect(Object.keys(records)).toEqual(
      USER_DATA_KINDS.map(kind => kind.table),
    );
    expect(records.solves).toHaveLength(2000);

    const fresh = await restored(text);
    expect(await exportOf(fresh)).toBe(text);
    expect(await readPersonalBests(fresh)).toEqual(
      await readPersonalBests(database),
    );
  });

  it('replaces nothing, and brings back what was deleted', async () => {
    const database = await restored();
    const [edited, deleted] = RECORDS.solves;
    const deletedAt = Date.now();
    await database.write(async tx => {
      await editRecord(tx, SOLVES, edited.id, {comment: 'mine'});
      await editRecord(tx, SOLVES, deleted.id, {deletedAt});
    });
    const plan = await importInto(database, VERSION_1, {isAccount: true});

    expect(additionsOf(plan).total).toBe(1);
    expect((await findRecord(database, SOLVES, edited.id)).comment).toBe(
      'mine',
    );
    expect(
      (await findRecord(database, SOLVES, deleted.id)).updatedAt,
    ).toBeGreaterThan(deletedAt);
  });

  it('cannot grant premium', async () => {
    const premium = {
      name: 'account',
      isPremium: true,
      value: '{"isPremium":true}',
    };
    const database = await memoryDatabase();
    const plan = await importInto(
      database,
      ownFile(
        {
          localValues: [premium],
          settings: [{...RECORDS.settings[0], name: 'isPremium', value: true}],
        },
        {account: premium},
      ),
    );
    expect(additionsOf(plan).total).toBe(0);
    expect(plan.losses.unreadable).toBe(2);
    expect(await database.all('SELECT * FROM localValues')).toEqual([]);
  });

  it('gives a session to solves that have lost theirs', () => {
    const {sessions} = readBackup(ownFile({solves: [sampleSolve(1)]}));
    expect(sessions).toMatchObject([{id: sampleSolve(1).sessionId}]);
  });
});

describe('a csTimer export', () => {
  const fileOf = count =>
    csTimerFile([
      {
        solves: Array.from({length: count}, (_, at) =>
          csTimerSolve(at, 20000 - at),
        ),
      },
    ]);

  it('adds nothing the second time, and only new solves later', async () => {
    const database = await restored(fileOf(5));
    const again = await importInto(database, fileOf(5));
    expect([additionsOf(again).total, again.knownSolves]).toEqual([0, 5]);

    expect(additionsOf(await importInto(database, fileOf(7)))).toMatchObject({
      solves: 2,
      sessions: 0,
    });
    expect((await readPersonalBests(database)).ao5.valueMs).toBe(19996);
  });

  it('reconstructs the solves that have moves', async () => {
    const database = await memoryDatabase();
    const solves = [
      csTimerSolve(1, 9000),
      [...csTimerSolve(2, 900), ["R'@0 U@900", '333']],
    ];
    await importInto(database, csTimerFile([{solves}]), {
      phasesOf: ({moves, timeMs}) => [
        {
          name: 'cross',
          startMs: 0,
          endMs: timeMs,
          stmCount: moves.split(' ').length,
        },
      ],
    });
    expect(
      await selectRecords(database, SOLVES, 'ORDER BY createdAt'),
    ).toMatchObject([
      {moves: null, phases: null},
      {moves: "R'@0 U@900", phases: [{endMs: 900, stmCount: 2}]},
    ]);
  });

  it('reports progress, and adds nothing when it fails midway', async () => {
    const database = await restored();
    const bests = await readPersonalBests(database);
    const shares = [];
    const progress = share => {
      shares.push(share);
      if (share > 0.7) {
        throw new Error('The disk is full');
      }
    };
    await expect(
      importInto(database, fileOf(2499), {progress}),
    ).rejects.toThrow('The disk is full');
    expect(shares.map(share => share.toFixed(1))).toEqual([
      '0.0',
      '0.4',
      '0.8',
    ]);
    expect(await recordsOf(database)).toMatchObject(RECORDS);
    expect(await readPersonalBests(database)).toEqual(bests);
  });
});
