import {
  ensureSession,
  SESSIONS,
  type Session,
} from '../../../entities/Session/model';
import {saveRecords, type Transaction} from '../../../shared/database';

/** Hops from one session's solves to the next's, so size does not matter. */
const MISSING_SESSIONS = `
  WITH RECURSIVE used (id) AS (
    SELECT ''
    UNION ALL
    SELECT (
      SELECT min(sessionId) FROM solves
      WHERE sessionId > used.id AND deletedAt IS NULL
    ) FROM used WHERE id IS NOT NULL
  )
  SELECT id FROM used WHERE id != ''
  EXCEPT SELECT id FROM sessions WHERE deletedAt IS NULL`;

/**
 * Brings back each session that one phone deleted while another added solves
 * to it. One that is not among `known` gets `fallbackName`; pass null while
 * the real one may still be on its way.
 */
export async function restoreSessions(
  tx: Transaction,
  known: readonly Session[],
  fallbackName: string | null,
): Promise<void> {
  for (const {id} of await tx.all<{id: string}>(MISSING_SESSIONS)) {
    const session = known.find(candidate => candidate.id === id);
    if (session) {
      await saveRecords(tx, SESSIONS, [{...session, deletedAt: null}]);
    } else if (fallbackName !== null) {
      await ensureSession(tx, {id, name: fallbackName});
    }
  }
}
