import {
  chooseSession,
  ensureSession,
  readCurrentSession,
  SESSIONS,
  type NamedSession,
} from '../../../entities/Session/model';
import {SOLVES} from '../../../entities/Solve/model';
import {
  editRecord,
  newId,
  saveRecords,
  selectRecords,
  type Transaction,
} from '../../../shared/database';

const DELETED_AT_ONCE = 5000;

/** The new session becomes the current one. */
export async function createSession(
  tx: Transaction,
  name: string,
): Promise<void> {
  const id = newId();
  await saveRecords(tx, SESSIONS, [
    {id, name, puzzle: '3x3', createdAt: tx.now},
  ]);
  await chooseSession(tx, id);
}

export async function renameSession(
  tx: Transaction,
  session: NamedSession,
  name: string,
): Promise<void> {
  await ensureSession(tx, session);
  await editRecord(tx, SESSIONS, session.id, {name});
}

/** Deletes its solves too. After the last session comes a new `spareName`. */
export async function deleteSession(
  tx: Transaction,
  session: NamedSession,
  spareName: string,
): Promise<void> {
  const deletedAt = tx.now;
  let deleted: number;
  do {
    const solves = await selectRecords(
      tx,
      SOLVES,
      `WHERE sessionId = ? AND deletedAt IS NULL
       ORDER BY createdAt DESC, id DESC LIMIT ?`,
      [session.id, DELETED_AT_ONCE],
    );
    await saveRecords(
      tx,
      SOLVES,
      solves.map(solve => ({...solve, deletedAt})),
    );
    deleted = solves.length;
  } while (deleted === DELETED_AT_ONCE);

  await ensureSession(tx, session);
  await editRecord(tx, SESSIONS, session.id, {deletedAt});
  const next = await readCurrentSession(tx);
  await (next ? chooseSession(tx, next.id) : createSession(tx, spareName));
}
