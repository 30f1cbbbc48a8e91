import {z} from 'zod';
import {momentSchema, syncedRecordSchema} from '../../../shared/database';
import {
  isMisfire,
  isUnstarted,
  MAX_COMMENT_LENGTH,
  PENALTIES,
  PHASE_NAMES,
  SOLVE_SOURCES,
  type Solve,
} from './solve';

export const MAX_SCRAMBLE_LENGTH = 1000;
export const MAX_MOVES_LENGTH = 50000;

const duration = z.int().min(0);

const phaseSchema = z.object({
  name: z.enum(PHASE_NAMES),
  startMs: duration,
  endMs: duration,
  stmCount: z.int().min(0),
});

export const solveSchema: z.ZodType<Solve> = syncedRecordSchema
  .extend({
    sessionId: z.uuid(),
    timeMs: duration,
    penalty: z.enum(PENALTIES),
    scramble: z.string().max(MAX_SCRAMBLE_LENGTH),
    source: z.enum(SOLVE_SOURCES),
    inspectionMs: duration.nullable(),
    comment: z.string().max(MAX_COMMENT_LENGTH),
    moves: z.string().max(MAX_MOVES_LENGTH).nullable(),
    phases: z.array(phaseSchema).max(PHASE_NAMES.length).nullable(),
    incomplete: z.boolean(),
    startState: z
      .string()
      .regex(/^[URFDLB]{54}$/)
      .nullable(),
    splitsMs: z.array(duration).max(PHASE_NAMES.length).nullable(),
    challengeDate: z.iso.date().nullable(),
    createdAt: momentSchema,
  })
  .refine(solve => isUnstarted(solve) || !isMisfire(solve.timeMs), {
    path: ['timeMs'],
    error: 'A misfire is not a solve',
  });
