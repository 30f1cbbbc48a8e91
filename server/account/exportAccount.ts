import {USER_DATA_KINDS} from '../../src/entities/UserData/model';
import {FORMAT, VERSION} from '../../src/features/Backup/model';
import type {Context} from '../context';
import {inIndexOrder} from '../database/inIndexOrder';
import type {Store} from '../database/tables';
import {signInRequired} from '../Refusal';
import {fromStored} from '../sync/storedChange';
import {USER_COLUMNS} from './userColumns';

const PAGE_ROWS = 500;

/** A JSON object with one list of records for each kind. */
async function* listsByKind(
  store: Store,
  userId: string,
  which: 'live' | 'deleted',
): AsyncGenerator<string> {
  for (const [at, {table}] of USER_DATA_KINDS.entries()) {
    yield `${at === 0 ? '{' : ','}"${table}":[`;
    for (let lastId = ''; ;) {
      const rows = await inIndexOrder(store, ordered =>
        ordered
          .selectFrom('records')
          .selectAll()
          .where('user_id', '=', userId)
          .where('kind', '=', table)
          .where('id', '>', lastId)
          .where('fields', which === 'live' ? 'is not' : 'is', null)
          .orderBy('id')
          .limit(PAGE_ROWS)
          .execute(),
      );
      if (rows.length === 0) {
        break;
      }
      const texts = rows.map(row => JSON.stringify(fromStored(row).record));
      yield (lastId === '' ? '' : ',') + texts.join();
      lastId = rows[rows.length - 1].id;
    }
    yield ']';
  }
  yield '}';
}

/**
 * The app's backup file, with the account and its deletions added. It comes in
 * pieces, so that an account of any size takes the same memory.
 */
export async function* exportAccount(
  {store, now}: Context,
  userId: string,
): AsyncGenerator<string> {
  const account = await store
    .selectFrom('users')
    .select([...USER_COLUMNS, 'language', 'created_at as createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signInRequired);
  const head = {format: FORMAT, version: VERSION, exportedAt: now(), account};
  yield `${JSON.stringify(head).slice(0, -1)},"records":`;
  yield* listsByKind(store, userId, 'live');
  yield ',"deleted":';
  yield* listsByKind(store, userId, 'deleted');
  yield '}';
}
