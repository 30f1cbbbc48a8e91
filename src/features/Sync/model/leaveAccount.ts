import {
  forgetAccount,
  KNOWN_ACCOUNTS,
  requestDeletion,
  revokeLogin,
  type CallServer,
} from '../../../entities/Account/model';
import {ONBOARDED} from '../../../entities/Settings/model';
import {USER_DATA_KINDS} from '../../../entities/UserData/model';
import {readLocal, writeLocal, type Profiles} from '../../../shared/database';
import type {TokenStore} from '../../../shared/services';
import {eraseRecords} from './eraseRecords';

async function switchToSignedOut(
  profiles: Profiles,
  tokenStore: TokenStore,
): Promise<void> {
  await profiles.device.write(tx => writeLocal(tx, ONBOARDED, true));
  await tokenStore.clear();
  await profiles.switchTo(null);
}

/** The account's file stays, with its unsent changes, for the next sign-in. */
export async function signOut(
  profiles: Profiles,
  tokenStore: TokenStore,
  call: CallServer,
): Promise<void> {
  const tokens = await tokenStore.read();
  await switchToSignedOut(profiles, tokenStore);
  if (tokens) {
    // Offline, the server is not told; but the only copy of the token is gone.
    await revokeLogin(call, tokens).catch(() => undefined);
  }
}

/** Nothing leaves the phone until the server has confirmed. */
export async function deleteAccount(
  profiles: Profiles,
  tokenStore: TokenStore,
  callAsUser: CallServer,
  email: string,
): Promise<void> {
  await requestDeletion(callAsUser);
  await switchToSignedOut(profiles, tokenStore);
  // An earlier deletion whose reply was lost has left a file of this address too.
  const known = await readLocal(profiles.device, KNOWN_ACCOUNTS);
  for (const {id} of known.filter(user => user.email === email)) {
    await forgetAccount(profiles, id);
  }
}

/** For a signed-out user: makes the app as it was when it was installed. */
export async function clearPhone(profiles: Profiles): Promise<void> {
  const {device} = profiles;
  for (const {id} of await readLocal(device, KNOWN_ACCOUNTS)) {
    await forgetAccount(profiles, id);
  }
  await eraseRecords(device, USER_DATA_KINDS);
  await device.write(tx => tx.run('localValues', 'DELETE FROM localValues'));
  await profiles.switchTo(null);
}
