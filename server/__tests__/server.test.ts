import {spawnSync} from 'node:child_process';
import {
  SERVER_COMMAND,
  startRealServer,
  type RealServer,
} from '../../test/sync/realServer';
import {
  deletionOf,
  MINUTE,
  solveChange,
  START,
  YEAR,
} from '../../test/sync/samples';
import {
  clientOf,
  logIn,
  newEmail,
  VALID_RECEIPT,
} from '../../test/sync/testServer';
import {startMailCatcher} from '../../dev/api/mailCatcher';
import {connect} from '../database/connect';
import {sweepExpired} from '../database/sweepExpired';
import {readSettings} from '../settings';
import {startServer} from '../startServer';

let server: RealServer;
let time = START + YEAR;
const signIn = body => clientOf(server)('POST /auth/sign-in', body);
const statusesOf = async (count: number, request) =>
  (await Promise.all(Array.from({length: count}, request)))
    .map(({status}) => status)
    .sort();

/** Another server on the same database, with no receipt verifier. */
async function withSibling(settings, work) {
  const sibling = await startServer(
    {...server.settings, ...settings},
    {now: () => time, logLevel: 'silent'},
  );
  await work({http: {...server.http, baseURL: sibling.url}}).finally(
    sibling.stop,
  );
}

beforeAll(async () => {
  server = await startRealServer({now: () => time});
});
beforeEach(() => {
  time += 24 * 60 * MINUTE;
});
afterAll(() => server.stop());

describe('settings', () => {
  it.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'JWT_SECRET'])(
    'must include a usable %s',
    name => {
      const read = value => () =>
        readSettings({...server.settings, PORT: '0', [name]: value});
      expect(read('')).toThrow(`${name} is not set`);
      expect(read('nonsense')).toThrow(name);
    },
  );

  it('when missing, stop the command with one line', () => {
    const {status, stderr} = spawnSync(process.execPath, SERVER_COMMAND, {
      env: {...process.env, ...server.settings, PORT: '0', JWT_SECRET: ''},
      encoding: 'utf8',
    });
    expect(status).toBe(1);
    expect(stderr).toContain(
      'The server cannot start: JWT_SECRET is not set\n',
    );
  });
});

describe('codes', () => {
  it.each([
    [undefined, 'Your Turnsplit sign-in code'],
    ['es', 'Tu código de acceso a Turnsplit'],
    ['pt', 'Seu código de acesso ao Turnsplit'],
    ['de', 'Dein Anmeldecode für Turnsplit'],
  ])('are mailed in the language %s', async (language, subject) => {
    const email = newEmail();
    await signIn({email, language});
    expect(server.mailTo(email)).toMatchObject({
      subject,
      code: expect.stringMatching(/^\d{6}$/),
    });
  });

  it('are stored without the code or the address', async () => {
    const email = newEmail();
    await signIn({email});
    const stored = JSON.stringify(
      await server.sql(
        'select email_hash, code_hash, key from sign_in_codes, rate_limits',
      ),
    );
    expect(stored).not.toContain(email);
    expect(stored).not.toContain(server.codeFor(email));
  });

  it('work once, even when sent several times at once', async () => {
    const email = newEmail();
    await signIn({email});
    const code = server.codeFor(email);
    expect(await statusesOf(4, () => signIn({email, code}))).toEqual([
      200, 401, 401, 401,
    ]);
  });

  it('go to an address five times an hour and fifteen times a day', async () => {
    const email = newEmail();
    for (let hour = 0; hour < 3; hour++) {
      expect(await statusesOf(6, () => signIn({email}))).toEqual([
        200, 200, 200, 200, 200, 429,
      ]);
      time += 60 * MINUTE;
    }
    const {status, headers} = await signIn({email});
    expect([status, headers['retry-after']]).toEqual([429, `${21 * 3600}`]);
  });

  it('that cannot be mailed are reported as such', async () => {
    const stopped = await startMailCatcher(() => undefined);
    await stopped.stop();
    await withSibling({SMTP_URL: stopped.url}, async sibling => {
      const reply = await clientOf(sibling)('POST /auth/sign-in', {
        email: newEmail(),
      });
      expect(reply.data.error).toBe('mailFailed');
    });
  });
});

it('refuses a token that was signed with another secret', async () => {
  const {login} = await logIn(server);
  await withSibling({JWT_SECRET: 'x'.repeat(32)}, async sibling => {
    const reply = await clientOf(sibling, login.accessToken)('GET /sync');
    expect(reply.status).toBe(401);
  });
});

it('refuses every receipt when it has no verifier', async () => {
  const {login} = await logIn(server);
  await withSibling({}, async sibling => {
    const send = clientOf(sibling, login.accessToken);
    const reply = await send('POST /account/receipt', {receipt: VALID_RECEIPT});
    expect(reply.data.error).toBe('noVerifier');
    expect((await send('POST /auth/refresh', login)).data.user.isPremium).toBe(
      false,
    );
  });
});

describe('limits', () => {
  it('refuse a body that is too large, or is not JSON', async () => {
    expect((await signIn({email: 'x'.repeat(132_000)})).data.error).toBe(
      'tooLarge',
    );
    expect((await signIn('email=someone')).data.error).toBe('badRequest');
  });

  it('refuse one overlong record, and cut pages by their length', async () => {
    const user = await logIn(server);
    const long = Array.from({length: 50}, () =>
      solveChange({moves: 'R '.repeat(25_000)}),
    );
    const overlong = solveChange({moves: '\u0001'.repeat(50_000)});
    const {refused} = await user.push([overlong, ...long]);
    expect(refused).toEqual([{index: 0, reason: 'record: Too large'}]);
    expect(await user.pullAll()).toMatchObject({changes: long, pages: 3});
  });

  it('allow each account ten exports an hour', async () => {
    for (const user of [await logIn(server), await logIn(server)]) {
      const statuses = await statusesOf(11, () =>
        user.send('POST /account/export', {}),
      );
      expect(statuses.slice(9)).toEqual([200, 429]);
    }
  });
});

describe('the database', () => {
  it('keeps no field of a deleted row, and no row of a deleted account', async () => {
    const user = await logIn(server);
    const {id} = user.login.user;
    const solve = solveChange();
    await user.push([solve]);
    await user.push([deletionOf(solve, START + 1)]);
    expect(
      await server.sql(`select fields from records where user_id = '${id}'`),
    ).toEqual([{fields: null}]);

    await user.send('DELETE /account');
    const owners = await server.sql(`
      select id from users
      union select user_id from logins
      union select user_id from records`);
    expect(owners).not.toContainEqual({id});
  });

  it('is swept of what has expired, and of nothing else', async () => {
    const idle = await logIn(server);
    await signIn({email: newEmail()});
    time += YEAR;
    const active = await logIn(server);
    const store = connect(server.settings.DATABASE_URL, () => undefined);
    await sweepExpired(store, time);
    await store.destroy();
    expect(await server.sql('select * from sign_in_codes')).toEqual([]);
    expect(await server.sql('select user_id from logins')).toEqual([
      {user_id: active.login.user.id},
    ]);
    expect((await logIn(server, idle.email)).login.user).toEqual(
      idle.login.user,
    );
  });

  it('may drop its connections without ending the server', async () => {
    await server.dropConnections();
    expect((await clientOf(server)('GET /health')).status).toBe(200);
  });
});
