import {
  SYNCED_COLUMNS,
  type RecordKind,
  type SyncedRecord,
} from '../../../shared/database';

export const TASKS = ['tol', 'angle', 'memory', 'motor', 'cubeplan'] as const;

export type TaskName = (typeof TASKS)[number];

export interface TaskResult extends SyncedRecord {
  task: TaskName;
  score: number;
  metrics: Record<string, number>;
  durationMs: number;
  createdAt: number;
}

export const TASK_RESULTS: RecordKind<TaskResult> = {
  table: 'taskResults',
  columns: {
    ...SYNCED_COLUMNS,
    task: 'plain',
    score: 'plain',
    metrics: 'json',
    durationMs: 'plain',
    createdAt: 'plain',
  },
};
