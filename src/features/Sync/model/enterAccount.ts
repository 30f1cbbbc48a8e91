import {
  forgetAccount,
  KNOWN_ACCOUNTS,
  rememberAccount,
  type SignInReply,
  type User,
} from '../../../entities/Account/model';
import {SETTINGS} from '../../../entities/Settings/model';
import {SOLVES} from '../../../entities/Solve/model';
import {USER_DATA_KINDS} from '../../../entities/UserData/model';
import {
  readLocal,
  type ProfileId,
  type Profiles,
  type RecordKind,
} from '../../../shared/database';
import type {TokenStore} from '../../../shared/services';
import {copyRecords} from './copyRecords';
import {eraseRecords} from './eraseRecords';

/** What the phone holds that could move into the account. */
export interface MergeOffer {
  solves: number;
  others: number;
}

const mergedKinds = (): RecordKind[] =>
  USER_DATA_KINDS.filter(kind => kind.table !== SETTINGS.table);

/**
 * The signed-out profile, and any account of the same address that the server
 * no longer has: its file could otherwise never be opened again.
 */
async function sourcesFor(
  profiles: Profiles,
  user: User,
): Promise<ProfileId[]> {
  const known = await readLocal(profiles.device, KNOWN_ACCOUNTS);
  const former = known.filter(
    ({id, email}) => email === user.email && id !== user.id,
  );
  return [null, ...former.map(({id}) => id)];
}

/** Null when the user has made nothing here. */
export async function findMergeOffer(
  profiles: Profiles,
  user: User,
): Promise<MergeOffer | null> {
  const offer = {solves: 0, others: 0};
  for (const source of await sourcesFor(profiles, user)) {
    const database = await profiles.open(source);
    for (const {table} of mergedKinds()) {
      const [{made}] = await database.all<{made: number}>(
        `SELECT count(*) AS made FROM ${table}
         WHERE deletedAt IS NULL AND updatedAt != 0`,
      );
      offer[table === SOLVES.table ? 'solves' : 'others'] += made;
    }
  }
  return offer.solves + offer.others > 0 ? offer : null;
}

/**
 * Starts the app on the account's own file. Merged rows leave their old place
 * last, so they are always in reach, and then can't go into a second account.
 */
export async function enterAccount(
  profiles: Profiles,
  tokenStore: TokenStore,
  {user, ...tokens}: SignInReply,
  {merge}: {merge: boolean},
): Promise<void> {
  const sources = merge ? await sourcesFor(profiles, user) : [];
  await tokenStore.write(tokens);
  await rememberAccount(profiles, user);
  const account = await profiles.open(user.id);
  await account.write(async tx => {
    // Stamped 0, the phone's settings fill only what the account has not set.
    await copyRecords(profiles.device, tx, SETTINGS, {updatedAt: 0});
    for (const source of sources) {
      for (const kind of mergedKinds()) {
        await copyRecords(await profiles.open(source), tx, kind);
      }
    }
  });
  await profiles.switchTo(user.id);
  for (const source of sources) {
    await (source === null
      ? eraseRecords(profiles.device, mergedKinds())
      : forgetAccount(profiles, source));
  }
}
