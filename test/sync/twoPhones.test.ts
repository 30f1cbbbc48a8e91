import {CHALLENGE_ATTEMPTS} from '../../src/entities/Challenge/model';
import {FIRST_SESSION_ID} from '../../src/entities/Session/model';
import {readSettings, saveSetting} from '../../src/entities/Settings/model';
import {SOLVES} from '../../src/entities/Solve/model';
import {countBacklog, SYNC_PROGRESS} from '../../src/features/Sync/model';
import {
  newId,
  purgeRecords,
  readLocal,
  saveRecords,
  selectRecords,
  writeLocal,
} from '../../src/shared/database';
import {createFakeServer} from './fakeServer';
import {createPhone, syncAll} from './phone';
import {MINUTE, oneChangeOfEachKind, newSolve, START, YEAR} from './samples';
import {logIn} from './testServer';

let time: number;
let server;
let account;

/** Each reading of a clock takes a second, so no two writes tie. */
async function newPhone(clock = {skew: 0}, onRequest = async _config => {}) {
  const adapter = async config => {
    await onRequest(config);
    return server.http.adapter(config);
  };
  const now = () => (time += 1000) + clock.skew;
  const phone = await createPhone(server, {now, http: {adapter}});
  await phone.signIn(account.email);
  return phone;
}

async function sharedSolve(a, b, fields = {}) {
  const id = await a.addSolve(fields);
  await syncAll(a, b);
  time += MINUTE;
  return id;
}

const isPush = ({method, url}) => method === 'post' && url === '/sync';

beforeEach(async () => {
  time = START + YEAR;
  server = createFakeServer({now: () => time});
  account = await logIn(server);
});

it('stores every kind of record as the server has it', async () => {
  const changes = oneChangeOfEachKind();
  await account.push(changes);
  const phone = await newPhone();
  await phone.sync();
  expect(await phone.rows()).toEqual(changes);
});

it('keeps both challenge attempts and both settings made offline', async () => {
  const phones = [await newPhone(), await newPhone()];
  for (const [at, phone] of phones.entries()) {
    const solveId = await phone.addSolve();
    await phone.database.write(async tx => {
      await saveRecords(tx, CHALLENGE_ATTEMPTS, [
        {
          id: newId(),
          date: '2026-01-01',
          solveId,
          attemptNo: 1,
          createdAt: tx.now,
        },
      ]);
      await saveSetting(tx, at ? 'inspection' : 'voicePrompts', false);
      await saveSetting(tx, 'holdMs', at ? 700 : 100);
    });
  }
  await syncAll(phones[1], phones[0]);
  for (const {database} of phones) {
    expect(await selectRecords(database, CHALLENGE_ATTEMPTS)).toHaveLength(2);
    expect(await readSettings(database)).toEqual({
      inspection: false,
      voicePrompts: false,
      holdMs: 700,
    });
  }
});

describe.each([5, -5])('a phone whose clock is %i years off', years => {
  it('wins with the later edit and loses with the earlier', async () => {
    const [right, wrong] = [
      await newPhone(),
      await newPhone({skew: years * YEAR}),
    ];
    const id = await sharedSolve(wrong, right);
    for (const [first, second] of [
      [right, wrong],
      [wrong, right],
    ]) {
      await first.editSolve(id, {comment: 'earlier'});
      time += MINUTE;
      await second.editSolve(id, {comment: 'later'});
      await syncAll(second, first);
      expect(await first.solves()).toMatchObject([{comment: 'later'}]);
    }
  });

  it('keeps an edit when the clock is put right before the sync', async () => {
    const clock = {skew: years * YEAR};
    const [right, wrong] = [await newPhone(), await newPhone(clock)];
    const id = await sharedSolve(right, wrong);
    await wrong.editSolve(id, {comment: 'kept'});
    clock.skew = 0;
    await syncAll(wrong, right);
    await right.editSolve(id, {penalty: 'plus2'});
    await syncAll(right, wrong);
    expect(await wrong.solves()).toMatchObject([
      {comment: 'kept', penalty: 'plus2'},
    ]);
  });
});

it('purges a deleted row, which a phone long offline does not revive', async () => {
  const [a, b] = [await newPhone(), await newPhone()];
  const id = await sharedSolve(a, b);
  await b.editSolve(id, {comment: 'before the drawer'});
  await a.editSolve(id, {deletedAt: time});
  await a.sync();
  time += YEAR / 2;
  await syncAll(b, a);
  for (const {database} of [a, b]) {
    expect(await database.all('SELECT * FROM solves')).toEqual([]);
  }
});

it.each([
  ['the deletion', 'One-handed'],
  ['the solve', 'One-handed'],
  ['neither', 'Recovered'],
])(
  'shows a solve added to a deleted session, when %s syncs first',
  async (first, name) => {
    let duringPush = async () => {};
    const deleter = await newPhone(undefined, async config => {
      if (isPush(config)) {
        await duringPush();
      }
    });
    const adder = await newPhone();
    const sessionId = await deleter.addSession('One-handed');
    await sharedSolve(deleter, adder, {sessionId});
    const id = await adder.addSolve({sessionId});
    await deleter.deleteSession(sessionId);

    if (first === 'the deletion') {
      await deleter.sync();
    } else if (first === 'neither') {
      duringPush = async () => {
        duringPush = async () => {};
        await adder.sync();
      };
      await syncAll(deleter);
    }
    await syncAll(adder, deleter);
    for (const phone of [adder, deleter]) {
      expect(await phone.solves()).toMatchObject([{id}]);
      expect(await phone.sessions()).toMatchObject([{id: sessionId, name}]);
    }
  },
);

it("shows a new phone's solves when the account has deleted its first session", async () => {
  const old = await newPhone();
  await old.addSolve();
  await old.deleteSession(FIRST_SESSION_ID);
  await old.sync();
  const fresh = await newPhone();
  const id = await fresh.addSolve();
  await syncAll(fresh, old);
  expect(await old.solves()).toMatchObject([{id}]);
  expect(await old.sessions()).toMatchObject([{id: FIRST_SESSION_ID}]);
});

it('sends an edit that is made while the row is on its way', async () => {
  const edits = ['made meanwhile'];
  const phone = await newPhone(undefined, async config => {
    if (isPush(config) && edits.length > 0) {
      await phone.editSolve(id, {comment: edits.pop()});
    }
  });
  const id = await phone.addSolve();
  await phone.sync();
  const {changes} = await account.pullAll();
  expect(changes.at(-1).record).toMatchObject({id, comment: 'made meanwhile'});
});

it('keeps refused rows, sends the rest, and sends them once mended', async () => {
  const [a, b] = [await newPhone(), await newPhone()];
  const misfire = await a.addSolve({timeMs: 1});
  await a.addSolve({moves: 'R '.repeat(600_000)});
  const id = await sharedSolve(a, b);
  expect(await b.solves()).toMatchObject([{id}]);
  expect(await a.solves()).toHaveLength(3);
  expect(await countBacklog(a.database)).toEqual({pending: 2, refused: 2});

  await a.editSolve(misfire, {timeMs: 9000});
  await syncAll(a, b);
  expect(await b.solves()).toHaveLength(2);
});

it('sends long records in pages that the server takes', async () => {
  const lengths: number[] = [];
  const phone = await newPhone(undefined, async config => {
    lengths.push(config.data?.length ?? 0);
  });
  const moves = 'R '.repeat(25_000);
  const solves = Array.from({length: 100}, () => newSolve({moves}));
  await phone.database.write(tx => saveRecords(tx, SOLVES, solves));
  await phone.sync();
  expect(Math.max(...lengths)).toBeLessThan(1_100_000);
  expect((await account.pullAll()).changes).toHaveLength(100);
});

it('makes no request once it is cut short, and carries on later', async () => {
  const solving = new AbortController();
  const phone = await newPhone(undefined, async ({url}) => {
    if (url === '/sync') {
      solving.abort();
    }
  });
  await phone.addSolve();
  await expect(phone.sync(solving.signal)).rejects.toThrow();
  expect((await account.pullAll()).changes).toEqual([]);
  await phone.sync();
  expect((await account.pullAll()).changes).toEqual(await phone.rows());
});

it('reads the account again after an update adds a kind or a field', async () => {
  const [a, b] = [await newPhone(), await newPhone()];
  const id = await sharedSolve(a, b);
  await b.database.write(async tx => {
    await purgeRecords(tx, SOLVES, [id]);
    const progress = await readLocal(tx, SYNC_PROGRESS);
    await writeLocal(tx, SYNC_PROGRESS, {...progress, shape: 'an older app'});
  });
  await b.sync();
  expect(await b.solves()).toMatchObject([{id}]);
});
