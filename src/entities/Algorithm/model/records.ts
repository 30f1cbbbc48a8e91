import {
  idFromName,
  SYNCED_COLUMNS,
  type RecordKind,
  type SyncedRecord,
} from '../../../shared/database';
import type {LocalDate} from '../../../shared/lib';

export const STATUSES = ['notStarted', 'learning', 'learned'] as const;
export type Status = (typeof STATUSES)[number];

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

export const LEAST_EASE = 1.3;

/**
 * A case's status is on the row of its standard algorithm, and `isPrimary`
 * only on the user's own. So a status set on one phone and an algorithm chosen
 * on another never overwrite each other.
 */
export interface UserAlg extends SyncedRecord {
  caseId: string;
  alg: string;
  status: Status;
  isPrimary: boolean;
}

export interface ReviewCard extends SyncedRecord {
  caseId: string;
  ease: number;
  intervalDays: number;
  reps: number;
  dueDate: LocalDate;
  lastGrade: Grade | null;
}

export const USER_ALGS: RecordKind<UserAlg> = {
  table: 'userAlgs',
  columns: {
    ...SYNCED_COLUMNS,
    caseId: 'plain',
    alg: 'plain',
    status: 'plain',
    isPrimary: 'flag',
  },
};

export const REVIEW_CARDS: RecordKind<ReviewCard> = {
  table: 'reviewCards',
  columns: {
    ...SYNCED_COLUMNS,
    caseId: 'plain',
    ease: 'plain',
    intervalDays: 'plain',
    reps: 'plain',
    dueDate: 'plain',
    lastGrade: 'plain',
  },
};

// Ids come from the case, so phones that work on it offline write one row.

export function standardAlgId(caseId: string): string {
  return idFromName(`userAlg/${caseId}`);
}

export function ownAlgId(caseId: string, alg: string): string {
  return idFromName(`userAlg/${caseId}/${alg}`);
}

export function reviewCardId(caseId: string): string {
  return idFromName(`reviewCard/${caseId}`);
}
