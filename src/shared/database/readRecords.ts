import type {SqlParams} from './connection';
import type {Reader} from './database';
import type {RecordKind, SyncedRecord} from './recordKind';

/** `clause` follows `FROM table`. Deleted rows come too, unless it says not. */
export async function selectRecords<Row extends SyncedRecord>(
  reader: Reader,
  kind: RecordKind<Row>,
  clause: string = 'WHERE deletedAt IS NULL',
  params: SqlParams = [],
): Promise<Row[]> {
  const rows = await reader.all<Record<string, unknown>>(
    `SELECT ${kind.table}.* FROM ${kind.table} ${clause}`,
    params,
  );
  for (const [name, type] of Object.entries(kind.columns)) {
    if (type === 'plain') {
      continue;
    }
    for (const row of rows) {
      const stored = row[name];
      row[name] =
        type === 'flag' ? stored === 1 : stored && JSON.parse(stored as string);
    }
  }
  return rows as Row[];
}

/** The row with this id, unless it is deleted. */
export async function findRecord<Row extends SyncedRecord>(
  reader: Reader,
  kind: RecordKind<Row>,
  id: string,
): Promise<Row | null> {
  const clause = 'WHERE id = ? AND deletedAt IS NULL';
  const [row] = await selectRecords(reader, kind, clause, [id]);
  return row ?? null;
}
