import {
  readLocal,
  selectRecords,
  writeLocal,
  type LocalKey,
  type Reader,
  type Transaction,
} from '../../../shared/database';
import {
  CHALLENGE_SESSION_ID,
  FIRST_SESSION_ID,
  SESSIONS,
  type Session,
} from './session';

export const CHOSEN_SESSION: LocalKey<string> = {
  name: 'chosenSession',
  scope: 'profile',
  initial: FIRST_SESSION_ID,
};

/**
 * The chosen session, or the oldest when that is gone. Null before the first
 * solve. The challenge's session is never one to time in.
 */
export async function readCurrentSession(
  reader: Reader,
): Promise<Session | null> {
  const [session] = await selectRecords(
    reader,
    SESSIONS,
    'WHERE deletedAt IS NULL AND id != ? ORDER BY id = ? DESC, createdAt, id LIMIT 1',
    [CHALLENGE_SESSION_ID, await readLocal(reader, CHOSEN_SESSION)],
  );
  return session ?? null;
}

export function chooseSession(tx: Transaction, id: string): Promise<void> {
  return writeLocal(tx, CHOSEN_SESSION, id);
}
