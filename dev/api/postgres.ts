import {Client, DatabaseError, escapeIdentifier} from 'pg';

const NO_SUCH_DATABASE = '3D000';

export const DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/turnsplit';

/** Another database on the same server. */
export function urlOfDatabase(name: string): string {
  return DATABASE_URL.replace(/(\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export const MAINTENANCE_URL = urlOfDatabase('postgres');

export async function runSql<Row>(url: string, sql: string): Promise<Row[]> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(): Promise<void> {
  try {
    await runSql(DATABASE_URL, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) {
      throw error;
    }
    const name = escapeIdentifier(new Client(DATABASE_URL).database!);
    await runSql(MAINTENANCE_URL, `create database ${name}`);
  }
}
