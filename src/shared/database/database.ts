import {Mutex} from 'async-mutex';
import {createEmitter, type Unsubscribe} from '../lib';
import type {SqlConnection, SqlParams} from './connection';
import {migrate} from './migrate';

export interface Reader {
  all<Row>(sql: string, params?: SqlParams): Promise<Row[]>;
  get<Row>(sql: string, params?: SqlParams): Promise<Row | undefined>;
}

export interface Transaction extends Reader {
  /** The wall clock when the transaction began. */
  now: number;
  /** `table` names what changes, so that its queries are read again. */
  run(table: string, sql: string, params?: SqlParams): Promise<void>;
}

/**
 * Calls take turns, so nothing reads a half-done write. Inside `read` and
 * `write`, use only the argument: a call on the database would wait forever.
 */
export interface Database extends Reader {
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  onCommit(listener: (tables: ReadonlySet<string>) => void): Unsubscribe;
  close(): Promise<void>;
}

export async function openDatabase(
  connection: SqlConnection,
  clock: () => number = () => Date.now(),
): Promise<Database> {
  await migrate(connection);

  const mutex = new Mutex();
  const commits = createEmitter<ReadonlySet<string>>();
  const reader: Reader = {
    all: (sql, params = []) => connection.all(sql, params),
    get: async <Row>(sql: string, params: SqlParams = []) =>
      (await connection.all<Row>(sql, params))[0],
  };
  const read: Database['read'] = work => mutex.runExclusive(() => work(reader));

  async function transact<Result>(
    work: (tx: Transaction) => Promise<Result>,
    changed: Set<string>,
  ): Promise<Result> {
    await connection.exec('BEGIN IMMEDIATE');
    try {
      const result = await work({
        ...reader,
        now: clock(),
        run(table, sql, params = []) {
          changed.add(table);
          return connection.run(sql, params);
        },
      });
      await connection.exec('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and refuses to again.
      await connection.exec('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    read,
    all: (sql, params) => read(() => reader.all(sql, params)),
    get: (sql, params) => read(() => reader.get(sql, params)),
    async write(work) {
      const changed = new Set<string>();
      const result = await mutex.runExclusive(() => transact(work, changed));
      commits.emit(changed);
      return result;
    },
    onCommit: commits.on,
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
