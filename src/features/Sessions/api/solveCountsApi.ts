import {
  readSolveCounts,
  STATS_TABLE,
} from '../../../entities/Solve/model/stats';
import {api, fromRuntime, tableTags} from '../../../shared/api';

export const {useSolveCountsQuery} = api.injectEndpoints({
  endpoints: build => ({
    solveCounts: build.query<Partial<Record<string, number>>, void>({
      queryFn: fromRuntime(({database}) => readSolveCounts(database)),
      providesTags: tableTags(STATS_TABLE),
    }),
  }),
});
