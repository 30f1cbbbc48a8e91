import {jwtDecode} from 'jwt-decode';
import type {Tokens, TokenStore} from '../../../shared/services';
import {ApiError, failureOf} from './ApiError';
import {signInReplySchema, type User} from './protocol';
import type {CallServer} from './serverCalls';

interface Options {
  call: CallServer;
  tokenStore: TokenStore;
  userId: string;
  /** Each refresh also brings the account as the server now has it. */
  onUser(user: User): Promise<void>;
}

/** Calls the server as one user, and never with another's tokens. */
export function createUserCalls({
  call,
  tokenStore,
  userId,
  onUser,
}: Options): CallServer {
  let held: Tokens | null = null;
  let refreshing: Promise<Tokens> | null = null;
  /** How far the server's clock is ahead of the phone's. */
  let clockOffsetMs = 0;

  async function storedTokens(): Promise<Tokens> {
    const tokens = await tokenStore.read();
    if (!tokens || jwtDecode(tokens.accessToken).sub !== userId) {
      throw new ApiError('signInRequired');
    }
    return tokens;
  }

  async function refresh(): Promise<Tokens> {
    const {refreshToken} = await storedTokens();
    const {user, ...tokens} = await call(
      {method: 'POST', url: '/auth/refresh', data: {refreshToken}},
      signInReplySchema,
    );
    clockOffsetMs = jwtDecode(tokens.accessToken).iat! * 1000 - Date.now();
    // The user may have signed out, or in again, while the reply was on its way.
    if ((await storedTokens()).refreshToken === refreshToken) {
      await tokenStore.write(tokens);
      await onUser(user);
    }
    held = tokens;
    return tokens;
  }

  /** Calls that find the same tokens stale share one refresh. */
  async function replace(stale: Tokens): Promise<Tokens> {
    if (held && held.refreshToken !== stale.refreshToken) {
      return held;
    }
    refreshing ??= refresh().finally(() => {
      refreshing = null;
    });
    return refreshing;
  }

  const hasExpired = ({accessToken}: Tokens): boolean =>
    jwtDecode(accessToken).exp! * 1000 <= Date.now() + clockOffsetMs;

  return async (request, replySchema) => {
    const send = ({accessToken}: Tokens) =>
      call(
        {...request, headers: {Authorization: `Bearer ${accessToken}`}},
        replySchema,
      );
    const tokens = held ?? (await storedTokens());
    held ??= tokens;
    if (!hasExpired(tokens)) {
      try {
        return await send(tokens);
      } catch (error) {
        if (failureOf(error) !== 'signInRequired') {
          throw error;
        }
      }
    }
    return send(await replace(tokens));
  };
}
