import {Client, DatabaseError, escapeIdentifier} from 'pg';

const NO_SUCH_DATABASE = '3D000';

export const DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/turnsplit';

export function withDatabaseName(url: string, name: string): string {
  const changed = new URL(url);
  changed.pathname = name;
  return changed.href;
}

export async function runSql<Row>(url: string, sql: string): Promise<Row[]> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runSql(url, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) {
      throw error;
    }
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await runSql(
      withDatabaseName(url, 'postgres'),
      `create database ${escapeIdentifier(name)}`,
    );
  }
}
