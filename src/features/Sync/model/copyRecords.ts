import {
  queueRecords,
  selectRecords,
  storeRecords,
  type Database,
  type RecordKind,
  type SyncedRecord,
  type Transaction,
} from '../../../shared/database';
import {idsOf, recordsById} from './byIds';
import {supersedes} from './changes';

const PAGE = 5000;

/**
 * Copies another profile's rows of one kind, and queues them. Its deletions
 * stay behind: they must not delete the account's rows of the same id.
 */
export async function copyRecords(
  from: Database,
  tx: Transaction,
  kind: RecordKind,
  overrides: Partial<SyncedRecord> = {},
): Promise<void> {
  for (let lastId = ''; ;) {
    const page = await selectRecords(
      from,
      kind,
      'WHERE id > ? AND deletedAt IS NULL ORDER BY id LIMIT ?',
      [lastId, PAGE],
    );
    if (page.length === 0) {
      return;
    }
    const held = await recordsById(tx, kind, idsOf(page));
    const newer = page
      .map(row => ({...row, ...overrides}))
      .filter(row => supersedes(row, held.get(row.id)));
    await storeRecords(tx, kind, newer);
    await queueRecords(tx, kind, idsOf(newer));
    lastId = page[page.length - 1].id;
  }
}
