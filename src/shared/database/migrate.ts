import {DatabaseRefused, type SqlConnection} from './connection';
import {MIGRATIONS} from './migrations';

/** Brings a file up to this app's version, or leaves it as it was. */
export async function migrate(connection: SqlConnection): Promise<void> {
  try {
    const [{user_version: version}] = await connection.all<{
      user_version: number;
    }>('PRAGMA user_version', []);
    if (version > MIGRATIONS.length) {
      throw new DatabaseRefused('newerVersion');
    }
    if (version < MIGRATIONS.length) {
      await connection.exec(`
        PRAGMA journal_mode = WAL;
        BEGIN IMMEDIATE;
        ${MIGRATIONS.slice(version).join('\n')}
        PRAGMA user_version = ${MIGRATIONS.length};
        COMMIT;`);
    }
  } catch (error) {
    // Closing rolls a failed migration back.
    await connection.close();
    throw error;
  }
}
