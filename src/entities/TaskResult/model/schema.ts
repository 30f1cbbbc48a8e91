import {z} from 'zod';
import {momentSchema, syncedRecordSchema} from '../../../shared/database';
import {TASKS, type TaskResult} from './records';

export const taskResultSchema: z.ZodType<TaskResult> =
  syncedRecordSchema.extend({
    task: z.enum(TASKS),
    score: z.number().min(0).max(100),
    metrics: z.record(z.string().max(40), z.number()),
    durationMs: z.int().min(0),
    createdAt: momentSchema,
  });
