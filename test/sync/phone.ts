import type {AxiosRequestConfig} from 'axios';
import {
  createServerCalls,
  createUserCalls,
  rememberAccount,
  requestCode,
  submitCode,
  type CallServer,
} from '../../src/entities/Account/model';
import {ensureSession, SESSIONS} from '../../src/entities/Session/model';
import {SOLVES, type Solve} from '../../src/entities/Solve/model';
import {USER_DATA_KINDS} from '../../src/entities/UserData/model';
import {enterAccount, syncOnce} from '../../src/features/Sync/model';
import {
  editRecord,
  newId,
  openDatabase,
  openProfiles,
  saveRecords,
  selectRecords,
  type Database,
} from '../../src/shared/database';
import type {Tokens, TokenStore} from '../../src/shared/services';
import {memoryStorage} from '../support/memoryDatabase';
import {newSolve} from './samples';
import type {TestServer} from './testServer';

function memoryTokens(): TokenStore {
  let held: Tokens | null = null;
  return {
    read: async () => held,
    async write(tokens) {
      held = tokens;
    },
    async clear() {
      held = null;
    },
  };
}

/** The app's own storage, API client and sync engine, without its screens. */
export async function createPhone(
  server: TestServer,
  {
    now = Date.now,
    storage = memoryStorage(),
    http = server.http as AxiosRequestConfig,
  } = {},
) {
  const profiles = await openProfiles(storage);
  const tokens = memoryTokens();
  const call = createServerCalls(http);

  const phone = {
    profiles,
    tokens,
    call,
    userId: null as string | null,
    database: profiles.device as Database,
    callAsUser: call as CallServer,

    /** Forgets all that was in memory, and opens the active profile. */
    async launch() {
      const userId = await profiles.active();
      phone.userId = userId;
      phone.database = userId
        ? await openDatabase(await storage.open(`${userId}.db`), now)
        : profiles.device;
      phone.callAsUser = createUserCalls({
        call,
        tokenStore: tokens,
        userId: userId ?? '',
        onUser: user => rememberAccount(profiles, user),
      });
    },

    async logIn(email: string) {
      await requestCode(call, {email, language: 'en'});
      const code = server.codeFor(email);
      return submitCode(call, {email, code, language: 'en'});
    },

    async signIn(email: string, {merge = true} = {}) {
      await enterAccount(profiles, tokens, await phone.logIn(email), {merge});
      await phone.launch();
    },

    sync: (signal?: AbortSignal) =>
      syncOnce({
        database: phone.database,
        call: phone.callAsUser,
        restoredName: 'Recovered',
        signal,
        now,
      }),

    async addSolve(fields: Partial<Solve> = {}) {
      const solve = newSolve({createdAt: now(), ...fields});
      await phone.database.write(async tx => {
        await ensureSession(tx, {id: solve.sessionId, name: 'Session'});
        await saveRecords(tx, SOLVES, [solve]);
      });
      return solve.id;
    },

    editSolve: (id: string, changes: Partial<Solve>) =>
      phone.database.write(tx => editRecord(tx, SOLVES, id, changes)),

    async addSession(name: string) {
      const id = newId();
      await phone.database.write(tx =>
        saveRecords(tx, SESSIONS, [
          {id, name, puzzle: '3x3', createdAt: now()},
        ]),
      );
      return id;
    },

    deleteSession: (id: string) =>
      phone.database.write(async tx => {
        await editRecord(tx, SESSIONS, id, {deletedAt: tx.now});
        const doomed = (await selectRecords(tx, SOLVES))
          .filter(solve => solve.sessionId === id)
          .map(solve => ({...solve, deletedAt: tx.now}));
        await saveRecords(tx, SOLVES, doomed);
        return doomed;
      }),

    solves: () => selectRecords(phone.database, SOLVES),
    sessions: () => selectRecords(phone.database, SESSIONS),

    /** Every row of every kind, deleted or not, in the form of a change. */
    async rows() {
      const byKind = USER_DATA_KINDS.map(async kind =>
        (await selectRecords(phone.database, kind, 'ORDER BY id')).map(
          record => ({kind: kind.table, record}),
        ),
      );
      return (await Promise.all(byKind)).flat();
    },
  };
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** A restored session takes a round to be noticed and a round to be passed on. */
export async function syncAll(...phones: Phone[]) {
  for (const phone of [...phones, ...phones, ...phones]) {
    await phone.sync();
  }
}
