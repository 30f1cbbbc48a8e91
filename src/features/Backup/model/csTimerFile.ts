import {z} from 'zod';
import {BackupRefused} from './backup';

export const SESSION_KEY = /^session(\d+)$/;

export interface CsTimerSession {
  name: string;
  puzzle: string;
  entries: unknown[];
}

/** csTimer holds some values, and in older files all of them, as JSON text. */
function maybeJson<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess(value => {
    try {
      return typeof value === 'string' ? JSON.parse(value) : value;
    } catch {
      return value;
    }
  }, schema);
}

const puzzle = z.string().nullish();
const aboutSchema = z.object({
  name: z.coerce.string().nullish(),
  opt: z.object({scrType: puzzle}).nullish(),
  scr: puzzle,
  scrType: puzzle,
});
const propertiesSchema = maybeJson(
  z.object({
    sessionData: maybeJson(z.record(z.string(), aboutSchema)).nullish(),
  }),
).nullish();
const entriesSchema = maybeJson(z.array(z.unknown()));

/** Without its list of sessions, a 4x4 time could pass for a 3x3 one. */
function whole<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new BackupRefused('cutOff');
  }
  return result.data;
}

export function csTimerSessions(
  file: Record<string, unknown>,
): CsTimerSession[] {
  const described = whole(propertiesSchema, file.properties)?.sessionData;
  return Object.keys(file).flatMap(key => {
    const number = SESSION_KEY.exec(key)?.[1];
    if (number === undefined) {
      return [];
    }
    const about = described?.[number];
    return {
      name: about?.name?.trim() || number,
      puzzle: about?.opt?.scrType || about?.scr || about?.scrType || '333',
      entries: whole(entriesSchema, file[key]),
    };
  });
}
