import {readLastSolve, SOLVES, type Solve} from '../../../entities/Solve/model';
import {api, fromRuntime, tableTags} from '../../../shared/api';
import type {Draft} from '../../../shared/database';

export const lastSolveApi = api.injectEndpoints({
  endpoints: build => ({
    lastSolve: build.query<Draft<Solve> | null, string>({
      queryFn: fromRuntime(({database}, sessionId) =>
        readLastSolve(database, sessionId, Date.now()),
      ),
      providesTags: tableTags(SOLVES.table),
    }),
  }),
});
