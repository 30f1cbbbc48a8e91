import {selectRecords, type Reader} from '../../../shared/database';
import type {Solve} from './solve';
import {SOLVES} from './solveKind';

/** A solve dated further ahead than this came from a wrong clock. */
const CLOCK_SLACK_MS = 24 * 60 * 60 * 1000;

export async function readLastSolve(
  reader: Reader,
  sessionId: string,
  now: number,
): Promise<Solve | null> {
  const [last] = await selectRecords(
    reader,
    SOLVES,
    `WHERE sessionId = ? AND deletedAt IS NULL AND createdAt < ?
     ORDER BY createdAt DESC, id DESC LIMIT 1`,
    [sessionId, now + CLOCK_SLACK_MS],
  );
  return last ?? null;
}
