import {sql} from 'kysely';
import {
  judgePush,
  type Change,
  type PushReply,
  type PushRequest,
} from '../../src/features/Sync/model';
import type {Context} from '../context';
import type {Store} from '../database/tables';
import {signInRequired} from '../Refusal';
import {fromStored, toStored, type StoredChange} from './storedChange';

async function findHeld(
  store: Store,
  userId: string,
  changes: readonly Change[],
): Promise<Change[]> {
  // The limit makes it one index lookup per change, never a scan of the account.
  const {rows} = await sql<StoredChange>`
    select held.*
    from unnest(
      ${changes.map(change => change.kind)}::text[],
      ${changes.map(change => change.record.id)}::text[]
    ) as sent (kind, id),
    lateral (
      select * from records
      where user_id = ${userId} and kind = sent.kind and id = sent.id
      limit 1
    ) held
  `.execute(store);
  return rows.map(fromStored);
}

async function writeRows(
  store: Store,
  userId: string,
  rows: StoredChange[],
): Promise<void> {
  await sql`
    with written as (
      insert into records (user_id, kind, id, seq, changed_at, fields)
      select ${userId}, kind, id, seq, changed_at, fields
      from json_populate_recordset(null::records, ${JSON.stringify(rows)})
      on conflict (user_id, kind, id) do update
      set seq = excluded.seq,
        changed_at = excluded.changed_at,
        fields = excluded.fields
      returning seq
    )
    update users set last_seq = (select max(seq) from written)
    where id = ${userId}
  `.execute(store);
}

/**
 * An account's pushes take turns on its row in `users`. So its changes commit
 * in the order of their `seq`, and no cursor can pass one that commits late.
 */
export function storePush(
  context: Context,
  userId: string,
  {since, changes}: PushRequest,
): Promise<PushReply> {
  return context.store.transaction().execute(async store => {
    const {last_seq: lastSeq} = await store
      .selectFrom('users')
      .select('last_seq')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(signInRequired);
    const now = context.now();
    const {accepted, ...reply} = await judgePush(changes, now, valid =>
      findHeld(store, userId, valid),
    );
    if (accepted.length === 0) {
      return {...reply, cursor: since};
    }

    // Starting from the clock keeps new changes ahead of every phone's cursor,
    // even after the database has been put back to a backup.
    const firstSeq = Math.max(lastSeq + 1, now * 1000);
    const rows = accepted.map((change, at) => toStored(change, firstSeq + at));
    await writeRows(store, userId, rows);
    const cursor = since === lastSeq ? firstSeq + rows.length - 1 : since;
    return {...reply, cursor};
  });
}
