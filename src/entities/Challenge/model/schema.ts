import {z} from 'zod';
import {momentSchema, syncedRecordSchema} from '../../../shared/database';
import {ATTEMPTS_A_DAY, type ChallengeAttempt} from './attempt';

export const challengeAttemptSchema: z.ZodType<ChallengeAttempt> =
  syncedRecordSchema.extend({
    date: z.iso.date(),
    solveId: z.uuid(),
    attemptNo: z.int().min(1).max(ATTEMPTS_A_DAY),
    createdAt: momentSchema,
  });
