import {parseISO} from 'date-fns/parseISO';
import {selectRecords, type Reader} from '../../../shared/database';
import {daysAfter, type LocalDate} from '../../../shared/lib';
import {TASK_RESULTS, type TaskResult} from './records';

export const FREE_HISTORY_DAYS = 30;

export interface TaskHistory {
  /** Oldest first. */
  results: TaskResult[];
  /** How many earlier results are kept but not shown. */
  hidden: number;
}

export function freeHistoryStart(today: LocalDate): number {
  return parseISO(daysAfter(today, -FREE_HISTORY_DAYS)).getTime();
}

export async function readTaskHistory(
  reader: Reader,
  since: number,
): Promise<TaskHistory> {
  const results = await selectRecords(
    reader,
    TASK_RESULTS,
    'WHERE deletedAt IS NULL AND createdAt >= ? ORDER BY createdAt, id',
    [since],
  );
  const [{hidden}] = await reader.all<{hidden: number}>(
    `SELECT count(*) AS hidden FROM ${TASK_RESULTS.table}
     WHERE deletedAt IS NULL AND createdAt < ?`,
    [since],
  );
  return {results, hidden};
}
