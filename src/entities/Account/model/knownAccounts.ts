import {
  readLocal,
  writeLocal,
  type LocalKey,
  type Profiles,
} from '../../../shared/database';
import type {User} from './protocol';

/** Every account that has a file on this phone. */
export const KNOWN_ACCOUNTS: LocalKey<User[]> = {
  name: 'knownAccounts',
  scope: 'device',
  initial: [],
};

function replaceAccount(
  {device}: Profiles,
  id: string,
  replacement: User[],
): Promise<void> {
  return device.write(async tx => {
    const known = await readLocal(tx, KNOWN_ACCOUNTS);
    const others = known.filter(user => user.id !== id);
    await writeLocal(tx, KNOWN_ACCOUNTS, [...others, ...replacement]);
  });
}

export function rememberAccount(profiles: Profiles, user: User): Promise<void> {
  return replaceAccount(profiles, user.id, [user]);
}

/** Deletes the file of an account that is not the active one. */
export async function forgetAccount(
  profiles: Profiles,
  id: string,
): Promise<void> {
  await profiles.remove(id);
  await replaceAccount(profiles, id, []);
}
