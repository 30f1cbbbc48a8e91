import type {z} from 'zod';
import type {RecordKind, SyncedRecord} from '../../../shared/database';
import {REVIEW_CARDS, USER_ALGS} from '../../Algorithm/model/records';
import {reviewCardSchema, userAlgSchema} from '../../Algorithm/model/schemas';
import {
  CHALLENGE_ATTEMPTS,
  challengeAttemptSchema,
} from '../../Challenge/model';
import {SESSIONS, sessionSchema} from '../../Session/model';
import {SETTINGS, settingSchema} from '../../Settings/model';
import {SOLVES, solveSchema} from '../../Solve/model';
import {TASK_RESULTS} from '../../TaskResult/model/records';
import {taskResultSchema} from '../../TaskResult/model/schema';

export interface UserDataKind extends RecordKind {
  schema: z.ZodType<SyncedRecord>;
}

/**
 * Every kind of row that belongs to a user. A kind listed here syncs, exports
 * and imports, and the server accepts it. Each stands after those it refers to.
 */
export const USER_DATA_KINDS: readonly UserDataKind[] = [
  {...SETTINGS, schema: settingSchema},
  {...SESSIONS, schema: sessionSchema},
  {...SOLVES, schema: solveSchema},
  {...CHALLENGE_ATTEMPTS, schema: challengeAttemptSchema},
  {...USER_ALGS, schema: userAlgSchema},
  {...REVIEW_CARDS, schema: reviewCardSchema},
  {...TASK_RESULTS, schema: taskResultSchema},
];
