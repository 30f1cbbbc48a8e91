import {z} from 'zod';
import type {Tokens} from '../../../shared/services';
import {
  signInReplySchema,
  type SignInReply,
  type SignInRequest,
} from './protocol';
import type {CallServer} from './serverCalls';

const EXPORT_TIMEOUT_MS = 10 * 60_000;

const noContent = z.literal('');

export async function requestCode(
  call: CallServer,
  data: Omit<SignInRequest, 'code'>,
): Promise<void> {
  const sent = z.object({sent: z.literal(true)});
  await call({method: 'POST', url: '/auth/sign-in', data}, sent);
}

export function submitCode(
  call: CallServer,
  data: Required<SignInRequest>,
): Promise<SignInReply> {
  return call({method: 'POST', url: '/auth/sign-in', data}, signInReplySchema);
}

export async function revokeLogin(
  call: CallServer,
  {refreshToken}: Tokens,
): Promise<void> {
  const data = {refreshToken};
  await call({method: 'POST', url: '/auth/sign-out', data}, noContent);
}

export async function requestDeletion(callAsUser: CallServer): Promise<void> {
  await callAsUser({method: 'DELETE', url: '/account'}, noContent);
}

/** All that the server holds of the account, as the text of a backup file. */
export async function requestExport(callAsUser: CallServer): Promise<string> {
  const file = await callAsUser(
    {
      method: 'POST',
      url: '/account/export',
      data: {},
      timeout: EXPORT_TIMEOUT_MS,
    },
    z.looseObject({format: z.string()}),
  );
  return JSON.stringify(file);
}
