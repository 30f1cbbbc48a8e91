import {
  SYNCED_COLUMNS,
  type RecordKind,
  type SyncedRecord,
} from '../../../shared/database';
import type {LocalDate} from '../../../shared/lib';

export const STATUSES = ['notStarted', 'learning', 'learned'] as const;
export const GRADES = ['again', 'hard', 'good', 'easy'] as const;

export interface UserAlg extends SyncedRecord {
  caseId: string;
  alg: string;
  status: (typeof STATUSES)[number];
  isPrimary: boolean;
}

export interface ReviewCard extends SyncedRecord {
  caseId: string;
  ease: number;
  intervalDays: number;
  reps: number;
  dueDate: LocalDate;
  lastGrade: (typeof GRADES)[number] | null;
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
