import {sql} from 'kysely';
import {SYNC_LIMITS, type Change} from '../../src/features/Sync/model';
import {inIndexOrder} from '../database/inIndexOrder';
import type {Store} from '../database/tables';
import {signInRequired} from '../Refusal';
import {fromStored, type StoredChange} from './storedChange';

interface Page {
  changes: Change[];
  cursor: number;
  hasMore: boolean;
}

/** The account's next changes after the cursor `since`, oldest first. */
export async function readPage(
  store: Store,
  userId: string,
  since: number,
): Promise<Page> {
  const {last_seq: lastSeq} = await store
    .selectFrom('users')
    .select('last_seq')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signInRequired);
  if (since >= lastSeq) {
    return {changes: [], cursor: since, hasMore: false};
  }

  const page = sql<StoredChange>`
    select kind, id, seq, changed_at, fields
    from (
      select *, sum(coalesce(octet_length(fields), 0))
        over (order by seq rows unbounded preceding) as length_so_far
      from records
      where user_id = ${userId} and seq > ${since} and seq > 0
      order by seq
      limit ${SYNC_LIMITS.pageChanges}
    ) page
    where length_so_far <= ${SYNC_LIMITS.pageLength}
    order by seq`;
  const {rows} = await inIndexOrder(store, ordered => page.execute(ordered));
  const cursor = rows.at(-1)?.seq ?? lastSeq;
  return {changes: rows.map(fromStored), cursor, hasMore: cursor < lastSeq};
}
