import type {Transaction} from './database';
import {findRecord} from './readRecords';
import type {ColumnType, Draft, RecordKind, SyncedRecord} from './recordKind';

const BATCH = 5000;

function toStored(value: unknown, type: ColumnType): unknown {
  if (type === 'plain' || value === null) {
    return value;
  }
  return type === 'flag' ? Number(value) : JSON.stringify(value);
}

function hooked<Row extends SyncedRecord>(
  tx: Transaction,
  kind: RecordKind<Row>,
  ids: readonly string[],
  write: () => Promise<void>,
): Promise<void> {
  return kind.aroundWrite ? kind.aroundWrite(tx, ids, write) : write();
}

/** Writes rows exactly as given, and queues nothing for the server. */
export function storeRecords<Row extends SyncedRecord>(
  tx: Transaction,
  kind: RecordKind<Row>,
  rows: readonly NoInfer<Row>[],
): Promise<void> {
  const names = Object.keys(kind.columns) as (keyof Row & string)[];
  const updates = names
    .filter(name => name !== 'id')
    .map(name => `${name} = excluded.${name}`);
  const sql = `INSERT INTO ${kind.table} (${names.join()})
    SELECT ${names.map((_, at) => `value ->> ${at}`).join()}
    FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${updates.join()}`;
  const ids = rows.map(row => row.id);

  return hooked(tx, kind, ids, async () => {
    for (let from = 0; from < rows.length; from += BATCH) {
      const values = rows
        .slice(from, from + BATCH)
        .map(row => names.map(name => toStored(row[name], kind.columns[name])));
      await tx.run(kind.table, sql, [JSON.stringify(values)]);
    }
  });
}

export function queueRecords(
  tx: Transaction,
  kind: RecordKind,
  ids: readonly string[],
): Promise<void> {
  return tx.run(
    'outbox',
    'INSERT OR REPLACE INTO outbox (kind, id) SELECT ?, value FROM json_each(?)',
    [kind.table, JSON.stringify(ids)],
  );
}

/** Writes the user's own changes and queues them for the server. */
export async function saveRecords<Row extends SyncedRecord>(
  tx: Transaction,
  kind: RecordKind<Row>,
  drafts: readonly Draft<NoInfer<Row>>[],
): Promise<void> {
  const rows = drafts.map(
    draft => ({deletedAt: null, ...draft, updatedAt: tx.now}) as Row,
  );
  const ids = rows.map(row => row.id);
  await storeRecords(tx, kind, rows);
  await queueRecords(tx, kind, ids);
}

/** Changes some fields of a row. Gives the row as it was, or throws. */
export async function editRecord<Row extends SyncedRecord>(
  tx: Transaction,
  kind: RecordKind<Row>,
  id: string,
  changes: Partial<NoInfer<Row>>,
): Promise<Row> {
  const before = await findRecord(tx, kind, id);
  if (!before) {
    throw new Error(`There is no such row in ${kind.table}`);
  }
  await saveRecords(tx, kind, [{...before, ...changes}]);
  return before;
}

/** Removes rows for good. A user's delete sets `deletedAt` instead. */
export function purgeRecords(
  tx: Transaction,
  kind: RecordKind,
  ids: readonly string[],
): Promise<void> {
  return hooked(tx, kind, ids, () =>
    tx.run(
      kind.table,
      `DELETE FROM ${kind.table} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    ),
  );
}
