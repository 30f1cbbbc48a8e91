import {randomInt, randomUUID} from 'node:crypto';
import axios, {AxiosError, type AxiosAdapter} from 'axios';
import {z} from 'zod';
import {
  ApiError,
  receiptRequestSchema,
  refreshRequestSchema,
  REFUSAL_STATUS,
  SIGN_IN_CODE,
  signInRequestSchema,
  type RefusalCode,
  type User,
} from '../../src/entities/Account/model';
import {
  judgePush,
  keyOfChange,
  pullRequestSchema,
  pushRequestSchema,
  SYNC_LIMITS,
  type Change,
} from '../../src/features/Sync/model';
import {VALID_RECEIPT, type TestServer} from './testServer';

interface Account {
  user: User;
  /** The latest change to each record, oldest first. */
  log: Map<string, {seq: number; change: Change}>;
  lastSeq: number;
}

interface Login {
  account: Account;
  refreshTokens: string[];
}

function refuse(code: RefusalCode): never {
  throw new ApiError(code);
}

const base64 = (value: object) =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

/** The server's routes on a change log in memory, reached with no socket. */
export function createFakeServer({
  now = Date.now,
  pageChanges = SYNC_LIMITS.pageChanges,
} = {}): TestServer {
  const accounts = new Map<string, Account>();
  const codes = new Map<string, {code: string; tries: number; until: number}>();
  const accessTokens = new Map<string, {login: Login; exp: number}>();
  let logins: Login[] = [];

  function grant(login: Login) {
    const {user} = login.account;
    const iat = Math.floor(now() / 1000);
    const claims = {sub: user.id, iat, exp: iat + 15 * 60};
    const accessToken = `${base64({})}.${base64(claims)}.${randomUUID()}`;
    accessTokens.set(accessToken, {login, exp: claims.exp});
    return {accessToken, refreshToken: login.refreshTokens[0], user};
  }

  function signIn(body: unknown) {
    const {email, code} = signInRequestSchema.parse(body);
    if (code === undefined) {
      const until = now() + SIGN_IN_CODE.minutes * 60_000;
      codes.set(email, {code: String(randomInt(1e5, 1e6)), tries: 0, until});
      return {sent: true};
    }
    const sent = codes.get(email) ?? refuse('wrongCode');
    const isSpent = ++sent.tries > SIGN_IN_CODE.tries || sent.until <= now();
    if (isSpent || sent.code !== code) {
      refuse('wrongCode');
    }
    codes.delete(email);
    const account = accounts.get(email) ?? {
      user: {id: randomUUID(), email, isPremium: false},
      log: new Map(),
      lastSeq: 0,
    };
    accounts.set(email, account);
    logins.unshift({account, refreshTokens: [randomUUID()]});
    return grant(logins[0]);
  }

  function signOut(body: unknown) {
    const {refreshToken} = refreshRequestSchema.parse(body);
    logins = logins.filter(each => !each.refreshTokens.includes(refreshToken));
  }

  function refresh(body: unknown) {
    const {refreshToken} = refreshRequestSchema.parse(body);
    const login = logins.find(each =>
      each.refreshTokens.slice(0, 2).includes(refreshToken),
    );
    if (!login) {
      signOut(body);
      refuse('signInRequired');
    }
    if (login.refreshTokens[0] === refreshToken) {
      login.refreshTokens.unshift(randomUUID());
    }
    return grant(login);
  }

  function pull({log}: Account, query: unknown) {
    const {since} = pullRequestSchema.parse(query);
    const unseen = [...log.values()].filter(({seq}) => seq > since);
    const page = unseen.slice(0, pageChanges);
    return {
      changes: page.map(({change}) => change),
      cursor: page.at(-1)?.seq ?? since,
      hasMore: unseen.length > page.length,
      serverTime: now(),
    };
  }

  async function push(account: Account, body: unknown) {
    const {since, changes} = pushRequestSchema.parse(body);
    const {log} = account;
    const {accepted, ...reply} = await judgePush(changes, now(), async sent =>
      sent.flatMap(change => log.get(keyOfChange(change))?.change ?? []),
    );
    const wasUpToDate = since === account.lastSeq;
    for (const change of accepted) {
      log.delete(keyOfChange(change));
      log.set(keyOfChange(change), {seq: ++account.lastSeq, change});
    }
    return {...reply, cursor: wasUpToDate ? account.lastSeq : since};
  }

  function exportAccount({user, log}: Account) {
    const records: Record<string, unknown[]> = {};
    const deleted: Record<string, unknown[]> = {};
    for (const {change} of log.values()) {
      const lists = change.record.deletedAt === null ? records : deleted;
      (lists[change.kind] ??= []).push(change.record);
    }
    const head = {format: 'turnsplit', version: 1, exportedAt: now()};
    return {...head, account: user, records, deleted};
  }

  function submitReceipt({user}: Account, body: unknown) {
    return receiptRequestSchema.parse(body).receipt === VALID_RECEIPT
      ? Object.assign(user, {isPremium: true})
      : refuse('badReceipt');
  }

  function deleteAccount(account: Account) {
    accounts.delete(account.user.email);
    logins = logins.filter(login => login.account !== account);
  }

  type Route = (input: unknown, token: string) => unknown;
  const guarded =
    (route: (account: Account, input: unknown) => unknown): Route =>
    (input, token) => {
      const access = accessTokens.get(token);
      return access &&
        access.exp * 1000 > now() &&
        logins.includes(access.login)
        ? route(access.login.account, input)
        : refuse('signInRequired');
    };

  const routes: Record<string, Route> = {
    'get /health': () => ({status: 'ok'}),
    'post /auth/sign-in': signIn,
    'post /auth/refresh': refresh,
    'post /auth/sign-out': signOut,
    'get /sync': guarded(pull),
    'post /sync': guarded(push),
    'post /account/export': guarded(exportAccount),
    'post /account/receipt': guarded(submitReceipt),
    'delete /account': guarded(deleteAccount),
  };

  async function answer(route: Route, input: unknown, token: string) {
    try {
      const reply = await route(input, token);
      return {status: reply ? 200 : 204, data: JSON.stringify(reply) ?? ''};
    } catch (cause) {
      if (!(cause instanceof ApiError || cause instanceof z.ZodError)) {
        throw cause;
      }
      const error = cause instanceof ApiError ? cause.code : 'badRequest';
      const status = REFUSAL_STATUS[error as RefusalCode];
      return {status, data: JSON.stringify({error})};
    }
  }

  const adapter: AxiosAdapter = async config => {
    const [path, query] = axios.getUri(config).split('?');
    const reply = await answer(
      routes[`${config.method} ${path}`],
      config.data
        ? JSON.parse(config.data)
        : Object.fromEntries(new URLSearchParams(query)),
      String(config.headers.Authorization).replace('Bearer ', ''),
    );
    const response = {...reply, statusText: '', headers: {}, config};
    if (!config.validateStatus?.(response.status)) {
      throw new AxiosError('Refused', undefined, config, undefined, response);
    }
    return response;
  };

  return {
    http: {adapter},
    codeFor: email => codes.get(email)!.code,
    stop: async () => undefined,
  };
}
