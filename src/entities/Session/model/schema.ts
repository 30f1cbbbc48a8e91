import {z} from 'zod';
import {momentSchema, syncedRecordSchema} from '../../../shared/database';
import {MAX_SESSION_NAME_LENGTH, type Session} from './session';

const nameSchema = z.string().min(1).max(MAX_SESSION_NAME_LENGTH);

/** Accents in one form, and no stray spaces or line breaks. */
export function tidySessionName(typed: string): string {
  return typed.normalize().replace(/\s+/g, ' ').trim();
}

export const typedSessionNameSchema = z
  .string()
  .transform(tidySessionName)
  .pipe(nameSchema);

export const sessionSchema: z.ZodType<Session> = syncedRecordSchema.extend({
  name: nameSchema,
  puzzle: z.literal('3x3'),
  createdAt: momentSchema,
});
