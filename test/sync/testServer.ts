import {randomUUID} from 'node:crypto';
import axios, {type AxiosRequestConfig} from 'axios';
import type {SignInReply} from '../../src/entities/Account/model';
import type {Change} from '../../src/features/Sync/model';

export const VALID_RECEIPT = 'a receipt that the store knows';

/** What the fake server and the real one have in common. */
export interface TestServer {
  /** The axios settings that reach it. */
  http: AxiosRequestConfig;
  codeFor(email: string): string;
  stop(): Promise<void>;
}

export const newEmail = () => `${randomUUID()}@example.com`;

/** Raw requests, such as `send('POST /sync', body)`. No status throws. */
export function clientOf(server: Pick<TestServer, 'http'>, token?: string) {
  return (route: string, data?: unknown) => {
    const [method, url] = route.split(' ');
    return axios.request({
      ...server.http,
      method,
      url,
      data,
      headers: token ? {Authorization: `Bearer ${token}`} : {},
      validateStatus: () => true,
    });
  };
}

export async function logIn(server: TestServer, email = newEmail()) {
  const anonymous = clientOf(server);
  await anonymous('POST /auth/sign-in', {email});
  const code = server.codeFor(email);
  const login: SignInReply = (
    await anonymous('POST /auth/sign-in', {email, code})
  ).data;
  const send = clientOf(server, login.accessToken);

  async function push(changes: unknown[], since = 0) {
    return (await send('POST /sync', {since, changes})).data;
  }

  async function pushAll(changes: Change[]) {
    for (let from = 0; from < changes.length; from += 1000) {
      await push(changes.slice(from, from + 1000));
    }
  }

  async function pullAll(since = 0) {
    const all = {changes: [] as Change[], cursor: since, pages: 0};
    for (let hasMore = true; hasMore; all.pages++) {
      const {data} = await send(`GET /sync?since=${all.cursor}`);
      all.changes.push(...data.changes);
      all.cursor = data.cursor;
      hasMore = data.hasMore;
    }
    return all;
  }

  return {login, email, send, push, pushAll, pullAll};
}
