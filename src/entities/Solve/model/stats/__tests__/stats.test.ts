import Sqlite from 'better-sqlite3';
import {
  connectionTo,
  memoryDatabase,
} from '../../../../../../test/support/memoryDatabase';
import {
  sampleSolve,
  sampleSolves,
} from '../../../../../../test/support/sampleSolves';
import {
  editRecord,
  openDatabase,
  saveRecords,
  storeRecords,
} from '../../../../../shared/database';
import {SOLVED_CUBE} from '../../../../Cube/model';
import {
  CHALLENGE_SESSION_ID,
  FIRST_SESSION_ID as SESSION,
} from '../../../../Session/model';
import {formatTime, SOLVES} from '../..';
import {
  readCurrentAverages,
  readPersonalBests,
  readSessionBests,
  readTotals,
  readTrend,
  rollingValues,
  STATS_TABLE,
} from '..';
import {naiveSession} from './reference';

const DNF = {penalty: 'dnf'};

/** A number is a time in seconds. */
async function databaseOf(...solves) {
  const database = await memoryDatabase();
  const rows = solves.map((solve, at) =>
    sampleSolve(
      at + 1,
      typeof solve === 'number' ? {timeMs: Math.round(solve * 1000)} : solve,
    ),
  );
  await database.write(tx => storeRecords(tx, SOLVES, rows));
  return database;
}

const edit = (database, number, changes) =>
  database.write(tx => editRecord(tx, SOLVES, sampleSolve(number).id, changes));

describe('session statistics', () => {
  it('shows 59.997 as 59.99', async () => {
    const {single, ao5} = await readPersonalBests(
      await databaseOf(...Array(5).fill(59.997)),
    );
    expect([single, ao5].map(best => formatTime(best.valueMs))).toEqual([
      '59.99',
      '59.99',
    ]);
  });

  it('gives 10, 12, DNF a mean of 11.00 and a mo3 of DNF', async () => {
    const database = await databaseOf(10, 12, DNF);
    expect(await readTotals(database, SESSION)).toEqual({
      solves: 3,
      counted: 3,
      finished: 2,
      meanMs: 11000,
    });
    expect(formatTime(rollingValues([10000, 12000, Infinity]).mo3[2])).toBe(
      'DNF',
    );
    expect((await readPersonalBests(database)).mo3).toBeUndefined();
  });

  it('gives an ao5 of 12.00 once the 5 of 10, 11, 12, 13, 14, 5 is deleted', async () => {
    const database = await databaseOf(10, 11, 12, 13, 14, 5);
    await edit(database, 6, {deletedAt: 1});
    expect(await readCurrentAverages(database, SESSION)).toEqual({
      ao5: 12000,
      ao12: null,
    });
    expect(await readPersonalBests(database)).toMatchObject({
      single: {valueMs: 10000},
      ao5: {valueMs: 12000, solveId: sampleSolve(5).id},
    });
  });

  it('reaches the ao100 that ends 99 solves after an edit, in the next block', async () => {
    const database = await databaseOf(DNF, DNF, DNF, ...Array(98).fill(10));
    expect((await readPersonalBests(database)).ao100).toBeUndefined();
    await edit(database, 2, {penalty: 'none'});
    expect((await readPersonalBests(database)).ao100.solveId).toBe(
      sampleSolve(101).id,
    );
  });
});

describe('personal bests', () => {
  it('go to the earlier of equal values, and span no two sessions', async () => {
    const other = {sessionId: 'other', timeMs: 9000};
    const bests = await readPersonalBests(
      await databaseOf(10, other, 9, other),
    );
    expect(Object.keys(bests)).toEqual(['single']);
    expect(bests.single.solveId).toBe(sampleSolve(2).id);
  });

  it('ignore a challenge solve and a solve from another start', async () => {
    const database = await databaseOf(
      10,
      {sessionId: CHALLENGE_SESSION_ID, timeMs: 5000},
      {startState: SOLVED_CUBE, timeMs: 1000},
    );
    expect((await readPersonalBests(database)).single.valueMs).toBe(10000);
    expect(
      (await readSessionBests(database, CHALLENGE_SESSION_ID)).single.valueMs,
    ).toBe(5000);
  });
});

describe('a long session', () => {
  it.each([700, 6000])(
    'charts true points and the extremes of %d solves',
    async count => {
      const solves = sampleSolves(count);
      const {rated} = naiveSession(solves, SESSION);
      const trend = await readTrend(await databaseOf(...solves), SESSION);
      for (const line of ['single', 'ao12']) {
        const all = rated.map(solve => solve[line]).filter(Number.isFinite);
        const drawn = trend[line].map(({y}) => y);
        expect(drawn).toEqual(trend[line].map(({x}) => rated[x - 1][line]));
        expect(drawn).toHaveLength(count > 5000 ? count / 50 : all.length);
        expect(Math.min(...drawn)).toBe(Math.min(...all));
        expect(Math.max(...drawn)).toBe(Math.max(...all));
      }
    },
  );

  it('is never read whole for a write, the Timer or the bests', async () => {
    const file = new Sqlite(':memory:');
    const connection = connectionTo(file);
    let reads = [];
    const database = await openDatabase({
      ...connection,
      async all(sql, params) {
        const rows = await connection.all(sql, params);
        reads.push({sql, params, count: rows.length});
        return rows;
      },
    });
    await database.write(tx => storeRecords(tx, SOLVES, sampleSolves(5000)));
    reads = [];

    await database.write(tx => saveRecords(tx, SOLVES, [sampleSolve(5001)]));
    await edit(database, 2550, DNF);
    await edit(database, 1250, {deletedAt: 1});
    await readCurrentAverages(database, SESSION);
    await readPersonalBests(database);
    await readSessionBests(database, SESSION);

    expect(Math.max(...reads.map(read => read.count))).toBeLessThanOrEqual(200);
    const plans = reads.flatMap(({sql, params}) =>
      file.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(params),
    );
    expect(
      plans.filter(({detail}) => /SCAN (solve|block)|TEMP B-TREE/.test(detail)),
    ).toEqual([]);
  });

  it('leaves the statistics alone when only a comment changes', async () => {
    const database = await databaseOf(10, 11);
    const changed = [];
    database.onCommit(tables => changed.push(tables.has(STATS_TABLE)));
    await edit(database, 1, {comment: 'PLL skip'});
    await edit(database, 1, DNF);
    expect(changed).toEqual([false, true]);
  });
});
