import {randomInt} from 'node:crypto';
import {SIGN_IN_CODE} from '../../src/entities/Account/model';
import type {Context} from '../context';
import {keyedHash} from '../keyedHash';

/** Replaces any earlier code for the address. */
export async function issueCode(
  {store, secret, now}: Context,
  email: string,
): Promise<string> {
  const {digits, minutes} = SIGN_IN_CODE;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const row = {
    email_hash: keyedHash(secret, email),
    code_hash: keyedHash(secret, email, code),
    tries: 0,
    expires_at: now() + minutes * 60_000,
  };
  await store
    .insertInto('sign_in_codes')
    .values(row)
    .onConflict(conflict => conflict.column('email_hash').doUpdateSet(row))
    .execute();
  return code;
}

/** Each step is one statement, so parallel guesses gain no try and no reuse. */
export async function redeemCode(
  {store, secret, now}: Context,
  email: string,
  code: string,
): Promise<boolean> {
  const emailHash = keyedHash(secret, email);
  const {numUpdatedRows} = await store
    .updateTable('sign_in_codes')
    .set(row => ({tries: row('tries', '+', 1)}))
    .where('email_hash', '=', emailHash)
    .where('tries', '<', SIGN_IN_CODE.tries)
    .where('expires_at', '>', now())
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) {
    return false;
  }
  const {numDeletedRows} = await store
    .deleteFrom('sign_in_codes')
    .where('email_hash', '=', emailHash)
    .where('code_hash', '=', keyedHash(secret, email, code))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
