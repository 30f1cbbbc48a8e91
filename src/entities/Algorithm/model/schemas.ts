import {z} from 'zod';
import {syncedRecordSchema} from '../../../shared/database';
import {
  GRADES,
  LEAST_EASE,
  STATUSES,
  type ReviewCard,
  type UserAlg,
} from './records';

const caseId = z.string().min(1).max(20);

export const userAlgSchema: z.ZodType<UserAlg> = syncedRecordSchema.extend({
  caseId,
  alg: z.string().max(500),
  status: z.enum(STATUSES),
  isPrimary: z.boolean(),
});

export const reviewCardSchema: z.ZodType<ReviewCard> =
  syncedRecordSchema.extend({
    caseId,
    ease: z.number().min(LEAST_EASE),
    intervalDays: z.int().min(0),
    reps: z.int().min(0),
    dueDate: z.iso.date(),
    lastGrade: z.enum(GRADES).nullable(),
  });
