import {api, fromRuntime, tableTags} from '../../../shared/api';
import {readTaskHistory, TASK_RESULTS, type TaskHistory} from '../model';

export const {useTaskHistoryQuery} = api.injectEndpoints({
  endpoints: build => ({
    taskHistory: build.query<TaskHistory, number>({
      queryFn: fromRuntime(({database}, since) =>
        database.read(reader => readTaskHistory(reader, since)),
      ),
      providesTags: tableTags(TASK_RESULTS.table),
    }),
  }),
});
