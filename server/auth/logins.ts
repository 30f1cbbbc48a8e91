import type {SignInReply} from '../../src/entities/Account/model';
import {USER_COLUMNS} from '../account/userColumns';
import type {Context} from '../context';
import {signInRequired} from '../Refusal';
import {readToken, signTokens} from './tokens';

const IDLE_LIFETIME_MS = 365 * 24 * 60 * 60_000;

/** Makes the account if the address has none. */
export async function beginLogin(
  context: Context,
  email: string,
  language: string,
): Promise<SignInReply> {
  const time = context.now();
  return context.store.transaction().execute(async store => {
    const user = await store
      .insertInto('users')
      .values({email, language, created_at: time})
      .onConflict(conflict => conflict.column('email').doUpdateSet({language}))
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow();
    const login = await store
      .insertInto('logins')
      .values({user_id: user.id, expires_at: time + IDLE_LIFETIME_MS})
      .returning(['id as sid', 'rotation'])
      .executeTakeFirstOrThrow();
    return {...(await signTokens(context, {sub: user.id, ...login})), user};
  });
}

/**
 * The token before the current one still works, because its reply may have
 * been lost. An older one must be a copy, and ends the login.
 */
export async function rotateLogin(
  context: Context,
  refreshToken: string,
): Promise<SignInReply> {
  const {store, now} = context;
  const claims = await readToken(context, 'refresh', refreshToken);
  if (!claims) {
    throw signInRequired();
  }
  const {sub, sid} = claims;
  const rotation = claims.rotation + 1;
  const user = await store
    .updateTable('logins')
    .from('users')
    .set({rotation, expires_at: now() + IDLE_LIFETIME_MS})
    .whereRef('users.id', '=', 'logins.user_id')
    .where('logins.id', '=', sid)
    .where('rotation', 'in', [claims.rotation, rotation])
    .where('expires_at', '>', now())
    .returning(USER_COLUMNS)
    .executeTakeFirst();
  if (!user) {
    await endLogin(context, refreshToken);
    throw signInRequired();
  }
  return {...(await signTokens(context, {sub, sid, rotation})), user};
}

export async function endLogin(
  context: Context,
  refreshToken: string,
): Promise<void> {
  const claims = await readToken(context, 'refresh', refreshToken);
  if (claims) {
    await context.store
      .deleteFrom('logins')
      .where('id', '=', claims.sid)
      .execute();
  }
}
