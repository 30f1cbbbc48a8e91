import {api, fromRuntime, tableTags} from '../../../shared/api';
import {readLocal} from '../../../shared/database';
import {BOOKKEEPING, countBacklog, SYNC_PROGRESS, type Backlog} from '../model';

export interface SyncSummary extends Backlog {
  finishedAt: number | null;
}

export const {useSyncSummaryQuery} = api.injectEndpoints({
  endpoints: build => ({
    syncSummary: build.query<SyncSummary, void>({
      queryFn: fromRuntime(({database}) =>
        database.read(async reader => ({
          ...(await countBacklog(reader)),
          finishedAt: (await readLocal(reader, SYNC_PROGRESS)).finishedAt,
        })),
      ),
      providesTags: tableTags('outbox', BOOKKEEPING),
    }),
  }),
});
