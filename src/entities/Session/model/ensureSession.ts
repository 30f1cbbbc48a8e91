import {
  queueRecords,
  saveRecords,
  selectRecords,
  storeRecords,
  type Transaction,
} from '../../../shared/database';
import {SESSIONS, type NamedSession} from './session';

/**
 * Makes sure that a solve about to be saved has a session to show in. One that
 * the app makes by itself is stamped 0, so that any user's rename outranks it.
 */
export async function ensureSession(
  tx: Transaction,
  {id, name}: NamedSession,
): Promise<void> {
  const [known] = await selectRecords(tx, SESSIONS, 'WHERE id = ?', [id]);
  if (!known) {
    await storeRecords(tx, SESSIONS, [
      {
        id,
        name,
        puzzle: '3x3',
        createdAt: tx.now,
        updatedAt: 0,
        deletedAt: null,
      },
    ]);
    await queueRecords(tx, SESSIONS, [id]);
  } else if (known.deletedAt !== null) {
    await saveRecords(tx, SESSIONS, [{...known, deletedAt: null}]);
  }
}
