import {USER_DATA_KINDS} from '../../../entities/UserData/model';
import {
  purgeRecords,
  storeRecords,
  type Transaction,
} from '../../../shared/database';
import {idsOf} from './byIds';
import {pendingAmong} from './outbox';
import type {Change} from './protocol';

/**
 * Takes the server's copies as they are. A row with an unsent change is left
 * alone: the server weighs that change, and answers with its copy if it loses.
 */
export async function applyChanges(
  tx: Transaction,
  changes: readonly Change[],
): Promise<void> {
  for (const kind of USER_DATA_KINDS) {
    const records = changes
      .filter(change => change.kind === kind.table)
      .map(change => change.record);
    if (records.length === 0) {
      continue;
    }
    const pending = await pendingAmong(tx, kind.table, idsOf(records));
    const settled = records.filter(record => !pending.has(record.id));
    const deleted = settled.filter(record => record.deletedAt !== null);
    const live = settled.filter(record => record.deletedAt === null);
    // Purging comes first, so a deletion that lost gives way to the winner.
    if (deleted.length > 0) {
      await purgeRecords(tx, kind, idsOf(deleted));
    }
    if (live.length > 0) {
      await storeRecords(tx, kind, live);
    }
  }
}
