import Sqlite from 'better-sqlite3';
import {
  openDatabase,
  type Database,
  type SqlConnection,
  type SqlStorage,
} from '../../src/shared/database';

export function connectionTo(file: Sqlite.Database): SqlConnection {
  return {
    async exec(sql) {
      file.exec(sql);
    },
    async run(sql, params) {
      file.prepare(sql).run(params);
    },
    all: async (sql, params) => file.prepare(sql).all(params) as never[],
    // The file stays open, so that a test can start the app on it again.
    async close() {
      if (file.inTransaction) {
        file.exec('ROLLBACK');
      }
    },
  };
}

/** The app's real schema and SQL, on SQLite in memory. */
export function memoryDatabase(clock?: () => number): Promise<Database> {
  return openDatabase(connectionTo(new Sqlite(':memory:')), clock);
}

export function memoryStorage(): SqlStorage {
  const files = new Map<string, Sqlite.Database>();
  return {
    async open(name) {
      const file = files.get(name) ?? new Sqlite(':memory:');
      files.set(name, file);
      return connectionTo(file);
    },
    async remove(name) {
      files.delete(name);
    },
  };
}
