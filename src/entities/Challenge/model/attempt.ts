import {
  SYNCED_COLUMNS,
  type RecordKind,
  type SyncedRecord,
} from '../../../shared/database';
import type {LocalDate} from '../../../shared/lib';

export const ATTEMPTS_A_DAY = 3;

/** It outlives its solve, so deleting the solve gives no attempt back. */
export interface ChallengeAttempt extends SyncedRecord {
  date: LocalDate;
  solveId: string;
  attemptNo: number;
  createdAt: number;
}

export const CHALLENGE_ATTEMPTS: RecordKind<ChallengeAttempt> = {
  table: 'challengeAttempts',
  columns: {
    ...SYNCED_COLUMNS,
    date: 'plain',
    solveId: 'plain',
    attemptNo: 'plain',
    createdAt: 'plain',
  },
};
