import {AxiosError} from 'axios';
import {
  KNOWN_ACCOUNTS,
  PURCHASE,
  requestExport,
  submitPurchase,
} from '../../src/entities/Account/model';
import {readSettings, saveSetting} from '../../src/entities/Settings/model';
import {
  clearPhone,
  deleteAccount,
  findMergeOffer,
  signOut,
} from '../../src/features/Sync/model';
import {readLocal, writeLocal} from '../../src/shared/database';
import {createFakeServer} from './fakeServer';
import {createPhone, type Phone} from './phone';
import {
  firstSessionChange,
  MINUTE,
  oneChangeOfEachKind,
  solveChanges,
} from './samples';
import {clientOf, logIn, newEmail, VALID_RECEIPT} from './testServer';

let server;
let account;
let phone: Phone;
let serverAheadMs: number;
let requests: string[];
/** Stands between the phone and the server. */
let network: (config, deliver) => Promise<unknown>;

const online = (_config, deliver) => deliver();
const offline = () => Promise.reject(new AxiosError('Network Error'));
const solvesOnServer = async (user = account) =>
  (await user.pullAll()).changes.filter(({kind}) => kind === 'solves');
const solvesInFile = async id =>
  (await phone.profiles.open(id)).all('SELECT id FROM solves');

async function leave() {
  await signOut(phone.profiles, phone.tokens, phone.call);
  await phone.launch();
}

beforeEach(async () => {
  [serverAheadMs, requests, network] = [0, [], online];
  server = createFakeServer({now: () => Date.now() + serverAheadMs});
  account = await logIn(server);
  const adapter = config => {
    requests.push(config.url);
    return network(config, () => server.http.adapter(config));
  };
  phone = await createPhone(server, {http: {adapter}});
});

describe('signing in', () => {
  it('offers to merge only what the user has made', async () => {
    const offer = () => findMergeOffer(phone.profiles, account.login.user);
    await phone.database.write(tx => saveSetting(tx, 'language', 'de'));
    expect(await offer()).toBeNull();
    await phone.addSolve();
    await phone.addSession('Blind');
    expect(await offer()).toEqual({solves: 1, others: 1});
  });

  it("adds the phone's solves to the account's, and keeps its session name", async () => {
    await account.pushAll([firstSessionChange(), ...solveChanges(2257)]);
    await Promise.all([1, 2, 3].map(() => phone.addSolve()));
    await phone.signIn(account.email);
    await phone.sync();
    expect(await phone.solves()).toHaveLength(2260);
    expect(await solvesOnServer()).toHaveLength(2260);
    expect(await phone.sessions()).toMatchObject([{name: 'Practice'}]);
  });

  it('carries no deletion into the account', async () => {
    const session = firstSessionChange();
    await account.push([session]);
    await phone.addSolve();
    await phone.deleteSession(session.record.id);
    await phone.signIn(account.email);
    await phone.sync();
    expect(await phone.rows()).toEqual([session]);
  });

  it('destroys nothing when the merge is declined', async () => {
    const id = await phone.addSolve();
    await phone.signIn(account.email, {merge: false});
    await phone.sync();
    expect(await solvesOnServer()).toEqual([]);
    await leave();
    expect(await phone.solves()).toMatchObject([{id}]);
  });

  it('destroys nothing when the keychain fails', async () => {
    const id = await phone.addSolve();
    phone.tokens.write = () => Promise.reject(new Error('Locked'));
    await expect(phone.signIn(account.email)).rejects.toThrow('Locked');
    await phone.launch();
    expect(await phone.solves()).toMatchObject([{id}]);
    expect(await solvesInFile(account.login.user.id)).toEqual([]);
  });

  it("keeps the phone's settings where the account has none", async () => {
    await account.push(oneChangeOfEachKind());
    await phone.database.write(async tx => {
      await saveSetting(tx, 'language', 'de');
      await saveSetting(tx, 'holdMs', 0);
    });
    await phone.signIn(account.email);
    await phone.sync();
    expect(await readSettings(phone.database)).toEqual({
      language: 'de',
      holdMs: 550,
    });
  });

  it("offers the phone's copy when the server has lost the account", async () => {
    await phone.signIn(account.email);
    await phone.addSolve();
    await phone.sync();
    await account.send('DELETE /account');
    const successor = await logIn(server, account.email);
    expect(await findMergeOffer(phone.profiles, successor.login.user)).toEqual({
      solves: 1,
      others: 0,
    });
    await phone.signIn(account.email);
    await phone.sync();
    expect(await solvesOnServer(successor)).toHaveLength(1);
  });
});

describe('a shared phone', () => {
  it("never puts one account's rows into another, and loses no unsent change", async () => {
    await phone.addSolve();
    await phone.signIn(account.email);
    await phone.addSolve();
    network = offline;
    await leave();
    network = online;
    expect(await phone.solves()).toEqual([]);

    const sibling = await logIn(server);
    expect(await findMergeOffer(phone.profiles, sibling.login.user)).toBeNull();
    await phone.signIn(sibling.email);
    await phone.sync();
    expect(await solvesOnServer(sibling)).toEqual([]);

    await leave();
    await phone.signIn(account.email);
    await phone.sync();
    expect(await solvesOnServer()).toHaveLength(2);
  });

  it("does not call for one account with the next one's tokens", async () => {
    await phone.signIn(account.email);
    const {callAsUser} = phone;
    await phone.signIn(newEmail());
    await expect(requestExport(callAsUser)).rejects.toThrow('signInRequired');
  });
});

describe('tokens', () => {
  beforeEach(async () => {
    await phone.signIn(account.email);
    requests = [];
  });

  it('are refreshed once for all the calls that get a 401', async () => {
    serverAheadMs = 20 * MINUTE;
    await Promise.all([1, 2, 3].map(() => requestExport(phone.callAsUser)));
    expect(requests.filter(url => url === '/auth/refresh')).toHaveLength(1);
  });

  it('still work after the reply to a refresh was lost', async () => {
    serverAheadMs = 20 * MINUTE;
    network = ({url}, deliver) =>
      url === '/auth/refresh' ? deliver().then(offline) : deliver();
    await expect(phone.sync()).rejects.toThrow('unreachable');
    network = online;
    await phone.launch();
    await expect(phone.sync()).resolves.toBeUndefined();
  });

  it('once ended, lead to one refresh and a request to sign in', async () => {
    await phone.addSolve();
    await clientOf(server)('POST /auth/sign-out', await phone.tokens.read());
    await expect(phone.sync()).rejects.toThrow('signInRequired');
    expect(requests).toEqual(['/sync', '/auth/refresh']);
    await phone.signIn(account.email);
    await phone.sync();
    expect(await solvesOnServer()).toHaveLength(1);
  });

  it('end at sign-out, and a late refresh does not bring them back', async () => {
    const tokens = await phone.tokens.read();
    serverAheadMs = 20 * MINUTE;
    network = ({url}, deliver) =>
      url === '/auth/refresh' ? deliver().finally(leave) : deliver();
    await expect(phone.sync()).rejects.toThrow('signInRequired');
    expect(await phone.tokens.read()).toBeNull();
    expect((await clientOf(server)('POST /auth/refresh', tokens)).status).toBe(
      401,
    );
  });
});

describe('deleting', () => {
  const remove = () =>
    deleteAccount(
      phone.profiles,
      phone.tokens,
      phone.callAsUser,
      account.email,
    );

  beforeEach(async () => {
    await phone.signIn(account.email);
    await phone.addSolve();
  });

  it('the account clears the phone of it', async () => {
    await remove();
    expect(await phone.profiles.active()).toBeNull();
    expect(await phone.tokens.read()).toBeNull();
    expect(await readLocal(phone.profiles.device, KNOWN_ACCOUNTS)).toEqual([]);
    expect(await solvesInFile(phone.userId)).toEqual([]);
    expect((await account.send('GET /sync')).status).toBe(401);
  });

  it.each([
    ['offline', offline],
    ['behind a Wi-Fi login page', async () => ({status: 200, data: '<html>'})],
  ])('the account changes nothing when %s', async (_, broken) => {
    network = broken;
    await expect(remove()).rejects.toThrow('The server call failed');
    await phone.launch();
    expect(await phone.solves()).toHaveLength(1);
  });

  it("a signed-out phone's data takes the files of its accounts too", async () => {
    await leave();
    await phone.addSolve();
    await clearPhone(phone.profiles);
    const tables = await phone.database.all<{name: string}>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    const rows = await Promise.all(
      tables.map(({name}) => phone.database.all(`SELECT * FROM ${name}`)),
    );
    expect(rows.flat()).toEqual([{name: 'activeProfile', value: 'null'}]);
    expect(await solvesInFile(account.login.user.id)).toEqual([]);
  });
});

describe('a purchase', () => {
  const submit = () => submitPurchase(phone.profiles, phone.callAsUser);
  const premiums = async () =>
    (await readLocal(phone.profiles.device, KNOWN_ACCOUNTS)).map(
      user => user.isPremium,
    );

  async function buy(receipt: string) {
    await phone.profiles.device.write(tx =>
      writeLocal(tx, PURCHASE, {
        productId: 'premium',
        receipt,
        submitted: false,
      }),
    );
    await phone.signIn(account.email);
  }

  it('waits for a connection, and goes to one account only', async () => {
    await buy(VALID_RECEIPT);
    network = offline;
    await submit();
    expect(await premiums()).toEqual([false]);
    network = online;
    await submit();
    await phone.signIn(newEmail());
    await submit();
    expect(await premiums()).toEqual([true, false]);
  });

  it('that the server turns down is not sent again', async () => {
    await buy('made up');
    requests = [];
    await submit();
    await submit();
    expect(requests).toEqual(['/account/receipt']);
    expect(await premiums()).toEqual([false]);
  });
});
