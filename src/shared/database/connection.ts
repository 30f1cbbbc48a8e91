export type SqlParams = readonly (string | number | null)[];

/** One open SQLite file. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params: SqlParams): Promise<void>;
  all<Row>(sql: string, params: SqlParams): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqlStorage {
  open(fileName: string): Promise<SqlConnection>;
  remove(fileName: string): Promise<void>;
}

/** The file is whole, but this app must not touch it. */
export class DatabaseRefused extends Error {
  constructor(readonly reason: 'newerVersion' | 'openElsewhere') {
    super(`The database was refused: ${reason}`);
  }
}
