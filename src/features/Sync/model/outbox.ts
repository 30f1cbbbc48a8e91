import {USER_DATA_KINDS} from '../../../entities/UserData/model';
import type {Reader, SyncedRecord, Transaction} from '../../../shared/database';
import {idsOf, recordsById} from './byIds';
import {tombstone} from './changes';
import {BOOKKEEPING} from './progress';
import {SYNC_LIMITS, type Change} from './protocol';

interface Entry {
  seq: number;
  kind: string;
  id: string;
}

export interface Batch {
  changes: Change[];
  /** The outbox entry of each change. */
  seqs: number[];
}

export interface Backlog {
  /** Changes that the server does not have yet. */
  pending: number;
  /** Those of them that it has turned down. */
  refused: number;
}

const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export async function countBacklog(reader: Reader): Promise<Backlog> {
  return (await reader.get<Backlog>(
    'SELECT count(*) AS pending, total(refused) AS refused FROM outbox',
  ))!;
}

export async function pendingAmong(
  reader: Reader,
  kind: string,
  ids: readonly string[],
): Promise<Set<string>> {
  const entries = await reader.all<Entry>(
    `SELECT id FROM outbox WHERE kind = ? AND id ${IN_LIST}`,
    [kind, JSON.stringify(ids)],
  );
  return new Set(idsOf(entries));
}

/** An entry replaced since it was read has another `seq`, and so stays. */
export function removeEntries(tx: Transaction, seqs: number[]): Promise<void> {
  return tx.run(BOOKKEEPING, `DELETE FROM outbox WHERE seq ${IN_LIST}`, [
    JSON.stringify(seqs),
  ]);
}

export function markRefused(tx: Transaction, seqs: number[]): Promise<void> {
  return tx.run(
    BOOKKEEPING,
    `UPDATE outbox SET refused = 1 WHERE seq ${IN_LIST}`,
    [JSON.stringify(seqs)],
  );
}

export function retryRefused(tx: Transaction): Promise<void> {
  return tx.run(BOOKKEEPING, 'UPDATE outbox SET refused = 0 WHERE refused');
}

/**
 * A session goes before its solves and its deletion after theirs, so another
 * phone never takes a half-sent change for solves that lost their session.
 */
async function nextEntries(reader: Reader): Promise<Entry[]> {
  const sessions = await reader.all<Entry & {deletedAt: number | null}>(
    `SELECT seq, kind, id, deletedAt FROM outbox LEFT JOIN sessions USING (id)
     WHERE kind = 'sessions' AND NOT refused`,
  );
  const others = await reader.all<Entry>(
    `SELECT seq, kind, id FROM outbox
     WHERE kind != 'sessions' AND NOT refused ORDER BY seq LIMIT ?`,
    [SYNC_LIMITS.pageChanges],
  );
  return [
    ...sessions.filter(session => session.deletedAt === null),
    ...others,
    ...sessions.filter(session => session.deletedAt !== null),
  ].slice(0, SYNC_LIMITS.pageChanges);
}

async function changesOf(
  reader: Reader,
  entries: Entry[],
): Promise<(Change | null)[]> {
  const rows = new Map<string, Map<string, SyncedRecord>>();
  for (const kind of USER_DATA_KINDS) {
    const ids = idsOf(entries.filter(entry => entry.kind === kind.table));
    if (ids.length > 0) {
      rows.set(kind.table, await recordsById(reader, kind, ids));
    }
  }
  return entries.map(({kind, id}) => {
    const row = rows.get(kind)?.get(id);
    if (!row) {
      return null;
    }
    const record = row.deletedAt === null ? row : tombstone(id, row.updatedAt);
    return {kind, record};
  });
}

/** The next page to send, or null when the outbox has nothing more to send. */
export async function takeBatch(tx: Transaction): Promise<Batch | null> {
  const entries = await nextEntries(tx);
  if (entries.length === 0) {
    return null;
  }
  const batch: Batch = {changes: [], seqs: []};
  let room = SYNC_LIMITS.pageLength;
  for (const [at, change] of (await changesOf(tx, entries)).entries()) {
    const {seq} = entries[at];
    const {length} = JSON.stringify(change);
    if (!change) {
      await removeEntries(tx, [seq]);
    } else if (length > SYNC_LIMITS.recordLength) {
      await markRefused(tx, [seq]);
    } else if (length > room) {
      break;
    } else {
      room -= length;
      batch.changes.push(change);
      batch.seqs.push(seq);
    }
  }
  return batch;
}
