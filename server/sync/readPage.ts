import {sql} from 'kysely';
import {SYNC_LIMITS, type Change} from '../../src/features/Sync/model';
import type {Store} from '../database/tables';
import {fromStored, type StoredChange} from './storedChange';

export interface Page {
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
  const {rows} = await sql<StoredChange & {last_seq: number}>`
    select kind, id, seq, changed_at, fields,
      (select last_seq from users where id = ${userId})
    from (
      select *, sum(coalesce(octet_length(fields), 0))
        over (order by seq rows unbounded preceding) as length_so_far
      from records
      where user_id = ${userId} and seq > ${since}
      order by seq
      limit ${SYNC_LIMITS.pageChanges}
    ) page
    where length_so_far <= ${SYNC_LIMITS.pageLength}
    order by seq
  `.execute(store);
  const last = rows.at(-1);
  return {
    changes: rows.map(fromStored),
    cursor: last?.seq ?? since,
    hasMore: last !== undefined && last.seq < last.last_seq,
  };
}
