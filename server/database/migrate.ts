import {Migrator} from 'kysely';
import {accounts} from './migrations/0001-accounts';
import type {Store} from './tables';

const MIGRATIONS = {'0001-accounts': accounts};

/**
 * Kysely holds a lock meanwhile, so servers may start together, and it refuses
 * a database that has a migration which is not listed here.
 */
export async function migrate(store: Store): Promise<void> {
  const {error} = await new Migrator({
    db: store,
    provider: {getMigrations: async () => MIGRATIONS},
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}
