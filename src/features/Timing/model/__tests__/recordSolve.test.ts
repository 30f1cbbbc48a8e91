import {memoryDatabase} from '../../../../../test/support/memoryDatabase';
import {readChallengeDay} from '../../../../entities/Challenge/model';
import {CHALLENGE_SESSION_ID as SESSION} from '../../../../entities/Session/model';
import {
  draftSolve,
  readLastSolve,
  SOLVES,
  type Solve,
} from '../../../../entities/Solve/model';
import {editRecord, newId, type Database} from '../../../../shared/database';
import {recordSolve} from '..';

const DATE = '2027-01-07';
let database: Database;

beforeEach(async () => {
  database = await memoryDatabase();
});

async function record(fields: Partial<Solve>) {
  const solve = draftSolve({
    id: newId(),
    sessionId: SESSION,
    timeMs: 10000,
    scramble: 'R',
    source: 'screen',
    challengeDate: DATE,
    createdAt: Date.now(),
    ...fields,
  });
  await database.write(tx => recordSolve(tx, {solve, sessionName: 'Daily'}));
  return solve.id;
}

test('a time joins the DNF from inspection, as one solve and one attempt', async () => {
  const id = await record({timeMs: 0, penalty: 'dnf'});
  await record({id, timeMs: 12340, penalty: 'dnf'});
  expect(await readChallengeDay(database, DATE)).toMatchObject({
    attempts: [{id, timeMs: 12340}],
    attemptsLeft: 2,
    bestMs: Infinity,
    streak: 1,
  });
});

test('deleting a solve gives no attempt back', async () => {
  const best = await record({timeMs: 8000});
  await record({timeMs: 9000, penalty: 'plus2'});
  await database.write(tx => editRecord(tx, SOLVES, best, {deletedAt: tx.now}));
  expect(await readChallengeDay(database, DATE)).toMatchObject({
    attemptsLeft: 1,
    bestMs: 11000,
  });
});

test('only the three earliest attempts count', async () => {
  for (const timeMs of [12000, 11000, 13000, 5000]) {
    await record({timeMs});
  }
  expect(await readChallengeDay(database, DATE)).toMatchObject({
    attemptsLeft: 0,
    bestMs: 11000,
  });
});

test('a solve from another state is kept, but is no attempt', async () => {
  const id = await record({startState: 'U'.repeat(54)});
  expect(await readLastSolve(database, SESSION, Date.now())).toMatchObject({
    id,
  });
  expect(await readChallengeDay(database, DATE)).toMatchObject({
    attemptsLeft: 3,
    streak: 0,
  });
});

test.each([
  ['an hour', 3600000],
  ['a year', 365 * 86400000],
])(
  'the newest solve is the last after the clock goes back %s',
  async (_name, ms) => {
    await record({createdAt: Date.now() + ms});
    const id = await record({});
    expect(await readLastSolve(database, SESSION, Date.now())).toMatchObject({
      id,
    });
  },
);
