import type {CallServer} from '../../../entities/Account/model';
import {SESSIONS} from '../../../entities/Session/model';
import {USER_DATA_KINDS} from '../../../entities/UserData/model';
import {
  readLocal,
  selectRecords,
  writeLocal,
  type Database,
  type Transaction,
} from '../../../shared/database';
import {applyChanges} from './applyChanges';
import {readChange} from './changes';
import {dateChanges, type ServerClock} from './dateChanges';
import {markRefused, removeEntries, takeBatch} from './outbox';
import {SYNC_PROGRESS, type SyncProgress} from './progress';
import {pullReplySchema, pushReplySchema, type PullReply} from './protocol';
import {restoreSessions} from './restoreSessions';

export interface SyncRun {
  database: Database;
  /** Calls as the account that `database` belongs to. */
  call: CallServer;
  /** The name for a restored session whose own name is gone. */
  restoredName: string;
  /** Stops the run between steps. The next run carries on from there. */
  signal?: AbortSignal;
  now?: () => number;
}

const currentShape = (): string =>
  USER_DATA_KINDS.map(
    ({table, columns}) => `${table}(${Object.keys(columns)})`,
  ).join();

async function datedProgress(
  tx: Transaction,
  clock: ServerClock,
): Promise<SyncProgress> {
  return dateChanges(tx, await readLocal(tx, SYNC_PROGRESS), clock);
}

/** A page and its cursor are stored together, or not at all. */
async function storePage(
  tx: Transaction,
  {restoredName}: SyncRun,
  clock: ServerClock,
  {changes: inputs, cursor, hasMore}: Omit<PullReply, 'serverTime'>,
): Promise<void> {
  const progress = await datedProgress(tx, clock);
  const changes = inputs
    .map(readChange)
    .filter(change => typeof change !== 'string');
  if (inputs.length > 0) {
    const sessions = await selectRecords(tx, SESSIONS, '');
    await applyChanges(tx, changes);
    await restoreSessions(tx, sessions, hasMore ? null : restoredName);
  }
  await writeLocal(tx, SYNC_PROGRESS, {
    ...progress,
    cursor,
    shape: currentShape(),
    latestStamp: Math.max(
      progress.latestStamp,
      ...changes.map(change => change.record.updatedAt),
    ),
  });
}

async function pull(run: SyncRun): Promise<ServerClock> {
  const {database, call, signal, now = Date.now} = run;
  const {cursor, shape} = await readLocal(database, SYNC_PROGRESS);
  // An older app passed over what it did not know, so a newer one starts over.
  let since = shape === currentShape() ? cursor : 0;
  for (;;) {
    const askedAt = now();
    const page = await call(
      {url: '/sync', params: {since}, signal},
      pullReplySchema,
    );
    const clock = {time: page.serverTime, askedAt, heardAt: now()};
    await database.write(tx => storePage(tx, run, clock, page));
    if (!page.hasMore) {
      return clock;
    }
    since = page.cursor;
  }
}

/** Sends one page. Gives false when there was nothing left to send. */
async function pushPage(run: SyncRun, clock: ServerClock): Promise<boolean> {
  const {database, call, signal} = run;
  const {batch, since} = await database.write(async tx => {
    const progress = await datedProgress(tx, clock);
    const taken = await takeBatch(tx);
    const finishedAt = taken ? progress.finishedAt : tx.now;
    await writeLocal(tx, SYNC_PROGRESS, {...progress, finishedAt});
    return {batch: taken, since: progress.cursor};
  });
  if (!batch) {
    return false;
  }

  const {changes, seqs} = batch;
  const reply = await call(
    {method: 'POST', url: '/sync', data: {since, changes}, signal},
    pushReplySchema,
  );
  const refused = new Set(reply.refused.map(({index}) => seqs[index]));
  const answered = seqs.filter(seq => !refused.has(seq));
  const deletions = changes.filter(change => change.record.deletedAt !== null);
  await database.write(async tx => {
    await markRefused(tx, [...refused]);
    await removeEntries(tx, answered);
    await storePage(tx, run, clock, {
      changes: [...deletions, ...reply.current],
      cursor: reply.cursor,
      hasMore: false,
    });
  });
  return true;
}

/** Fetches all that is new, then sends all that is queued. Safe to cut short. */
export async function syncOnce(run: SyncRun): Promise<void> {
  const clock = await pull(run);
  let hasMore = true;
  while (hasMore && !run.signal?.aborted) {
    hasMore = await pushPage(run, clock);
  }
}
