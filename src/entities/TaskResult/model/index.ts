export {figuresOf, type Figure} from './figures';
export {
  FREE_HISTORY_DAYS,
  freeHistoryStart,
  readTaskHistory,
  type TaskHistory,
} from './history';
export {TASK_RESULTS, TASKS, type TaskName, type TaskResult} from './records';
export {taskResultSchema} from './schema';
