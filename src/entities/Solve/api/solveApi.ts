import {api, fromRuntime, tableTags} from '../../../shared/api';
import {findRecord} from '../../../shared/database';
import {SOLVES, type Solve} from '../model';

export const {useSolveQuery} = api.injectEndpoints({
  endpoints: build => ({
    solve: build.query<Solve | null, string>({
      queryFn: fromRuntime(({database}, id) =>
        findRecord(database, SOLVES, id),
      ),
      providesTags: tableTags(SOLVES.table),
    }),
  }),
});
