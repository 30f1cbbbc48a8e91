import type {Transaction} from '../../../shared/database';
import {clamp} from '../../../shared/lib';
import {BOOKKEEPING, type SyncProgress} from './progress';

/** For how long after a reading the phone's clock is trusted to keep pace. */
const TRUSTED_MS = 30_000;

/** The server's clock showed `time` between two readings of the phone's. */
export interface ServerClock {
  time: number;
  askedAt: number;
  heardAt: number;
}

/**
 * Moves the stamps of newly queued changes onto the server's clock. Whatever
 * the phone's clock said, each was made after all that the phone had seen, and
 * before now. A change is dated once, so sending it again changes nothing.
 */
export async function dateChanges(
  tx: Transaction,
  progress: SyncProgress,
  {time, askedAt, heardAt}: ServerClock,
): Promise<SyncProgress> {
  // An offset that still fits is kept, so that a slow reply shifts nothing.
  const clockOffset = clamp(
    progress.clockOffset,
    time - heardAt,
    time - askedAt,
  );
  const serverNow = clamp(tx.now + clockOffset, time, time + TRUSTED_MS);
  // The plus keeps SQLite on the range of `seq` and off the index of kinds.
  const queued = await tx.all<{kind: string; lastSeq: number}>(
    'SELECT kind, max(seq) AS lastSeq FROM outbox WHERE seq > ? GROUP BY +kind',
    [progress.datedSeq],
  );
  const earliest = progress.latestStamp + 1;
  for (const {kind} of queued) {
    // A stamp of 0 marks a default, which must lose to any copy in the account.
    await tx.run(
      BOOKKEEPING,
      `UPDATE ${kind} SET updatedAt = max(?, min(updatedAt + ?, ?))
       WHERE updatedAt != 0
         AND id IN (SELECT id FROM outbox WHERE seq > ? AND +kind = ?)`,
      [earliest, clockOffset, serverNow, progress.datedSeq, kind],
    );
  }
  return {
    ...progress,
    datedSeq: Math.max(progress.datedSeq, ...queued.map(row => row.lastSeq)),
    latestStamp: Math.max(earliest, serverNow),
    clockOffset,
  };
}
