import type {Transaction} from './database';

/** What every row that syncs has. Times are epoch ms. */
export interface SyncedRecord {
  id: string;
  updatedAt: number;
  deletedAt: number | null;
}

/** A record before `saveRecords` stamps it. */
export type Draft<Row extends SyncedRecord> = Omit<
  Row,
  'updatedAt' | 'deletedAt'
> & {deletedAt?: number | null};

/** How a field is stored: as it is, as 0 or 1, or as JSON text. */
export type ColumnType = 'plain' | 'flag' | 'json';

/** Wraps every write of the rows `ids`, to keep derived values in step. */
export type WriteHook = (
  tx: Transaction,
  ids: readonly string[],
  write: () => Promise<void>,
) => Promise<void>;

export interface RecordKind<Row extends SyncedRecord = SyncedRecord> {
  /** Also the kind's name in sync and in an export. */
  table: string;
  columns: {[Field in keyof Row]: ColumnType};
  aroundWrite?: WriteHook;
}

export const SYNCED_COLUMNS: RecordKind['columns'] = {
  id: 'plain',
  updatedAt: 'plain',
  deletedAt: 'plain',
};
