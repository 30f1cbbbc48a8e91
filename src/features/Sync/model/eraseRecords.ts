import {
  purgeRecords,
  type Database,
  type RecordKind,
} from '../../../shared/database';
import {idsOf} from './byIds';

/** Removes every row of `kinds`, and leaves no trace of them in the file. */
export async function eraseRecords(
  database: Database,
  kinds: readonly RecordKind[],
): Promise<void> {
  await database.all('PRAGMA secure_delete = ON');
  await database.write(async tx => {
    for (const kind of kinds) {
      const rows = await tx.all<{id: string}>(`SELECT id FROM ${kind.table}`);
      await purgeRecords(tx, kind, idsOf(rows));
      await tx.run('outbox', 'DELETE FROM outbox WHERE kind = ?', [kind.table]);
    }
  });
  await database.all('PRAGMA wal_checkpoint(TRUNCATE)');
}
