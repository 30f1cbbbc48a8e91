import {api, fromRuntime, tableTags} from '../../../shared/api';
import {localTable, selectRecords} from '../../../shared/database';
import {
  CHALLENGE_SESSION_ID,
  CHOSEN_SESSION,
  readCurrentSession,
  SESSIONS,
  type Session,
} from '../model';

export const sessionApi = api.injectEndpoints({
  endpoints: build => ({
    currentSession: build.query<Session | null, void>({
      queryFn: fromRuntime(({database}) => database.read(readCurrentSession)),
      providesTags: tableTags(SESSIONS.table, localTable(CHOSEN_SESSION.name)),
    }),
    /** The user's own, newest first. */
    sessions: build.query<Session[], void>({
      queryFn: fromRuntime(({database}) =>
        selectRecords(
          database,
          SESSIONS,
          'WHERE deletedAt IS NULL AND id != ? ORDER BY createdAt DESC, id DESC',
          [CHALLENGE_SESSION_ID],
        ),
      ),
      providesTags: tableTags(SESSIONS.table),
    }),
  }),
});

export const {useCurrentSessionQuery, useSessionsQuery} = sessionApi;
