import {
  selectRecords,
  type Reader,
  type RecordKind,
  type SyncedRecord,
} from '../../../shared/database';

export const idsOf = (rows: readonly {id: string}[]): string[] =>
  rows.map(row => row.id);

/** The rows with these ids, deleted or not. */
export async function recordsById(
  reader: Reader,
  kind: RecordKind,
  ids: readonly string[],
): Promise<Map<string, SyncedRecord>> {
  const rows = await selectRecords(
    reader,
    kind,
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return new Map(rows.map(row => [row.id, row]));
}
