import {MAINTENANCE_URL, runSql} from '../../dev/api/postgres';
import {describeFailure} from '../../server/describeFailure';

/** Jest's global set-up: one line in place of a failure for every test. */
export default async function requirePostgres() {
  try {
    await runSql(MAINTENANCE_URL, 'select 1');
  } catch (error) {
    console.error(
      `PostgreSQL can't be reached (${describeFailure(error)}). Set DATABASE_URL to a server on which the tests may create databases.`,
    );
    process.exit(1);
  }
}
