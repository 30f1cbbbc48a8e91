import fc from 'fast-check';
import {memoryDatabase} from '../../../../../../test/support/memoryDatabase';
import {
  FIRST_SOLVE_AT,
  sampleSolve,
  sampleSolves,
} from '../../../../../../test/support/sampleSolves';
import {purgeRecords, saveRecords} from '../../../../../shared/database';
import {SOLVED_CUBE} from '../../../../Cube/model';
import {
  CHALLENGE_SESSION_ID,
  FIRST_SESSION_ID,
} from '../../../../Session/model';
import {PENALTIES, SOLVES} from '../..';
import {
  CATEGORIES,
  readCurrentAverages,
  readLines,
  readPersonalBests,
  readSessionBests,
  readTotals,
  rollingValues,
} from '..';
import {naivePersonalBests, naiveSession, naiveValue} from './reference';

const SESSION_IDS = [FIRST_SESSION_ID, CHALLENGE_SESSION_ID, 'other'];

const sessionId = fc.constantFrom(
  FIRST_SESSION_ID,
  FIRST_SESSION_ID,
  ...SESSION_IDS,
);
const createdAt = fc.nat(500).map(minute => FIRST_SOLVE_AT + minute * 60000);
const timeMs = fc.oneof(
  fc.constantFrom(300, 9000, 86400000),
  fc.integer({min: 300, max: 20000}),
);
const penalty = fc.constantFrom(...PENALTIES);
const startState = fc.constantFrom(null, null, null, SOLVED_CUBE);
const picks = fc.array(fc.nat(), {minLength: 1, maxLength: 4});
const fields = fc.record(
  {sessionId, createdAt, timeMs, startState},
  {noNullPrototype: true},
);

const step = fc.oneof(
  fc.record({add: fc.array(fields, {minLength: 1, maxLength: 2})}),
  fc.record({add: fc.array(fields, {maxLength: 120, size: 'max'})}),
  fc.record({picks, change: fc.record({penalty})}),
  fc.record({picks, change: fields}),
  fc.record({picks, change: fc.constant({deletedAt: 1})}),
  fc.record({deleteFrom: createdAt, minutes: fc.nat(220)}),
  fc.record({undo: fc.nat()}),
  fc.record({purge: picks}),
);

function rowsOf(action, solves, nextNumber) {
  const live = solves.filter(solve => solve.deletedAt === null);
  if (action.add) {
    return action.add.map((some, at) => sampleSolve(nextNumber + at, some));
  }
  if (action.picks) {
    return action.picks.map(pick => ({
      ...solves[pick % solves.length],
      ...action.change,
    }));
  }
  if (action.deleteFrom) {
    const until = action.deleteFrom + action.minutes * 60000;
    return live
      .filter(({createdAt: at}) => at >= action.deleteFrom && at < until)
      .map(solve => ({...solve, deletedAt: 1}));
  }
  const deleted = solves.filter(solve => solve.deletedAt !== null);
  return deleted.length
    ? [{...deleted[action.undo % deleted.length], deletedAt: null}]
    : [];
}

async function expectReference(database, solves) {
  const sessions = SESSION_IDS.map(id => naiveSession(solves, id));
  expect(await readPersonalBests(database)).toEqual(
    naivePersonalBests(sessions),
  );
  for (const {sessionId: id, rated, bests, totals} of sessions) {
    expect(await readSessionBests(database, id)).toEqual(bests);
    expect(await readTotals(database, id)).toEqual(totals);

    const shown = line => `${line.id} ${line.ao5 ?? null} ${line.ao12 ?? null}`;
    const half = Math.floor(rated.length / 2);
    const lines = [
      ...(await readLines(database, id, 1, half)),
      ...(await readLines(database, id, half + 1, rated.length)),
    ];
    expect(lines.map(shown).join()).toBe(rated.map(shown).join());

    const {ao5 = null, ao12 = null} =
      rated.findLast(solve => solve.startState === null) ?? {};
    expect(await readCurrentAverages(database, id)).toEqual({ao5, ao12});
  }

  // A stale runner-up would stay hidden until it became the best.
  const byId = new Map(
    sessions.flatMap(({rated}) => rated).map(solve => [solve.id, solve]),
  );
  const stored = await database.all('SELECT * FROM blockBests');
  expect(
    stored.filter(best => byId.get(best.id)?.[best.category] !== best.valueMs),
  ).toEqual([]);
}

it('rolls to the same values as sorting each window', () => {
  const time = fc.oneof(
    {arbitrary: timeMs, weight: 60},
    {arbitrary: fc.constant(Infinity), weight: 1},
  );
  fc.assert(
    fc.property(fc.array(time, {maxLength: 320, size: 'max'}), times => {
      const values = rollingValues(times);
      for (const category of CATEGORIES) {
        expect(values[category]).toEqual(
          times.map((_, end) => naiveValue(times, end, category)),
        );
      }
    }),
    {seed: 4},
  );
});

it('holds stored values to the reference through adds, penalties, deletes and undos', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(450),
      fc.array(step, {minLength: 8, maxLength: 14}),
      async (count, steps) => {
        const database = await memoryDatabase();
        const solves = new Map();
        const save = rows => {
          rows.forEach(row => solves.set(row.id, row));
          return database.write(tx => saveRecords(tx, SOLVES, rows));
        };
        await save(sampleSolves(count + 1, count));

        for (const action of steps) {
          const known = [...solves.values()];
          if (action.purge) {
            const gone = action.purge.map(pick => known[pick % known.length]);
            gone.forEach(row => solves.set(row.id, {...row, deletedAt: 1}));
            await database.write(tx =>
              purgeRecords(
                tx,
                SOLVES,
                gone.map(row => row.id),
              ),
            );
          } else {
            await save(rowsOf(action, known, solves.size + 1));
          }
          await expectReference(database, [...solves.values()]);
        }
      },
    ),
    {seed: 4, numRuns: 40},
  );
});
