import {AxiosError, getAdapter} from 'axios';
import {unsafeUniformIntDistribution, xoroshiro128plus} from 'pure-rand';
import {failureOf} from '../../src/entities/Account/model';
import {FIRST_SESSION_ID, SESSIONS} from '../../src/entities/Session/model';
import {saveSetting} from '../../src/entities/Settings/model';
import {editRecord} from '../../src/shared/database';
import {memoryStorage} from '../support/memoryDatabase';
import {createPhone, syncAll} from './phone';
import {MINUTE, START, YEAR} from './samples';
import {newEmail} from './testServer';

const STEPS = 250;
const KILLED = new Error('The app was killed');

/** What the users did to each solve, in true order. A comment names a version. */
function createLedger() {
  const latest = new Map<string, string | undefined>();
  const overwritten = new Set<string>();
  const everDeleted = new Set<string>();
  return {
    latest,
    overwritten,
    everDeleted,
    holdMs: undefined as number | undefined,
    replaced({id, comment}, next?: string) {
      overwritten.add(comment);
      latest.set(id, next);
      if (next === undefined) {
        everDeleted.add(id);
      }
    },
  };
}

/**
 * Three phones of one account on a network that loses, delays and repeats. They
 * then sync in peace, and a fourth signs in to see what the server holds.
 */
export async function simulate(startServer, seed: number, clocksJump: boolean) {
  const generator = xoroshiro128plus(seed);
  const below = count => unsafeUniformIntDistribution(0, count - 1, generator);
  const oneOf = items => items.length > 0 && items[below(items.length)];
  const ledger = createLedger();
  const faults = {lost: 0, repeated: 0, killed: 0};
  const delayed: (() => Promise<unknown>)[] = [];
  let time = START + YEAR;
  let isRough = false;
  const server = await startServer({now: () => time, pageChanges: 4});

  async function act({phone}) {
    time += 100;
    const comment = String(time);
    const solve = oneOf(await phone.solves());
    const session = oneOf(await phone.sessions());
    const sessionId = session.id ?? FIRST_SESSION_ID;
    const roll = below(20);
    if (roll < 7 || !solve || !session) {
      ledger.latest.set(await phone.addSolve({sessionId, comment}), comment);
    } else if (roll < 14) {
      const edit = roll < 13 ? {comment} : {comment, sessionId};
      ledger.replaced(await phone.editSolve(solve.id, edit), comment);
    } else if (roll < 16) {
      ledger.replaced(await phone.editSolve(solve.id, {deletedAt: time}));
    } else if (roll < 17) {
      await phone.addSession(comment);
    } else if (roll < 18) {
      ledger.holdMs = below(1000);
      await phone.database.write(tx =>
        saveSetting(tx, 'holdMs', ledger.holdMs),
      );
    } else if (roll < 19 || below(2)) {
      await phone.database.write(tx =>
        editRecord(tx, SESSIONS, sessionId, {name: comment}),
      );
    } else {
      (await phone.deleteSession(sessionId)).forEach(row =>
        ledger.replaced(row),
      );
    }
  }

  async function trySync(device) {
    if (device.isSyncing) {
      return;
    }
    device.isSyncing = true;
    device.writesLeft = below(5) === 0 ? below(15) : Infinity;
    await device.phone.sync().catch(async error => {
      if (error === KILLED) {
        faults.killed++;
        await device.phone.launch();
      } else if (failureOf(error) !== 'unreachable') {
        throw error;
      }
    });
    device.writesLeft = Infinity;
    device.isSyncing = false;
  }

  /** One step by anyone. It also runs while a request or reply is under way. */
  async function step() {
    const device = oneOf(devices);
    if (below(3) === 0) {
      await trySync(device);
    } else {
      const {writesLeft} = device;
      device.writesLeft = Infinity;
      await act(device);
      device.writesLeft = writesLeft;
    }
  }

  async function travel() {
    if (isRough && below(6) === 0) {
      await step();
    }
    if (isRough && below(12) === 0) {
      faults.lost++;
      throw new AxiosError('Network Error');
    }
  }

  async function adapter(config) {
    const deliver = () => getAdapter(server.http.adapter ?? 'http')(config);
    await travel();
    if (isRough && config.method === 'post' && below(5) === 0) {
      faults.repeated++;
      const repeat = () => deliver().catch(() => undefined);
      await (config.url === '/sync' ? delayed.push(repeat) : repeat());
    }
    const response = await deliver();
    await travel();
    return response;
  }

  async function createDevice(skew: number) {
    const device = {skew, isSyncing: false, writesLeft: Infinity, phone: null};
    const files = memoryStorage();
    async function open(name) {
      const file = await files.open(name);
      const run = (sql, params) =>
        device.writesLeft-- > 0
          ? file.run(sql, params)
          : Promise.reject(KILLED);
      return {...file, run};
    }
    device.phone = await createPhone(server, {
      now: () => time + device.skew,
      storage: {...files, open},
      http: {...server.http, adapter},
    });
    await device.phone.signIn(email);
    await device.phone.sync();
    return device;
  }

  const email = newEmail();
  const skews = [0, 3 * YEAR, -5 * YEAR];
  const devices = [];
  try {
    for (const skew of skews) {
      devices.push(await createDevice(skew));
    }
    isRough = true;
    for (let done = 0; done < STEPS; done++) {
      time += below(50) === 0 ? 2 * 24 * 60 * MINUTE : MINUTE;
      await step();
      if (below(10) === 0) {
        await delayed.shift()?.();
      }
      if (clocksJump && below(15) === 0) {
        oneOf(devices).skew = oneOf([...skews, -60 * MINUTE]);
      }
    }
    isRough = false;
    time += MINUTE;
    await syncAll(...devices.map(({phone}) => phone));
    devices.push(await createDevice(0));
  } finally {
    await server.stop();
  }
  return {phones: devices.map(({phone}) => phone), ledger, faults};
}
