import {z} from 'zod';
import {momentSchema, syncedRecordSchema} from '../../../shared/database';
import {MAX_SESSION_NAME_LENGTH, type Session} from './session';

export const sessionSchema: z.ZodType<Session> = syncedRecordSchema.extend({
  name: z.string().min(1).max(MAX_SESSION_NAME_LENGTH),
  puzzle: z.literal('3x3'),
  createdAt: momentSchema,
});
