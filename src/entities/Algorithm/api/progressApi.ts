import {api, fromRuntime, tableTags} from '../../../shared/api';
import {
  readProgress,
  REVIEW_CARDS,
  USER_ALGS,
  type CaseProgress,
} from '../model';

export const {useCaseProgressQuery} = api.injectEndpoints({
  endpoints: build => ({
    caseProgress: build.query<CaseProgress[], void>({
      queryFn: fromRuntime(({database}) => database.read(readProgress)),
      providesTags: tableTags(USER_ALGS.table, REVIEW_CARDS.table),
    }),
  }),
});
