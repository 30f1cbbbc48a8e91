import {Kysely, PostgresDialect} from 'kysely';
import {Pool, TypeOverrides, types} from 'pg';
import type {Store} from './tables';

const CONNECT_TIMEOUT_MS = 10_000;

export function connect(
  connectionString: string,
  onLostConnection: (error: Error) => void,
): Store {
  const parsers = new TypeOverrides();
  // Every bigint here is a time or a cursor, and both stay below 2^53.
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types: parsers,
  });
  // Unheard, the loss of a connection, idle or in use, would end the process.
  pool.on('error', onLostConnection);
  pool.on('connect', client => client.on('error', onLostConnection));
  return new Kysely({dialect: new PostgresDialect({pool})});
}
