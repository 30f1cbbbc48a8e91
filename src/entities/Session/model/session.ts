import {
  SYNCED_COLUMNS,
  type RecordKind,
  type SyncedRecord,
} from '../../../shared/database';

export const MAX_SESSION_NAME_LENGTH = 30;

/** These two are the same on every device, so that they merge in a sync. */
export const FIRST_SESSION_ID = '00000000-0000-4000-8000-000000000001';
export const CHALLENGE_SESSION_ID = '00000000-0000-4000-8000-000000000002';

export interface Session extends SyncedRecord {
  name: string;
  puzzle: '3x3';
  createdAt: number;
}

export type NamedSession = Pick<Session, 'id' | 'name'>;

export const SESSIONS: RecordKind<Session> = {
  table: 'sessions',
  columns: {
    ...SYNCED_COLUMNS,
    name: 'plain',
    puzzle: 'plain',
    createdAt: 'plain',
  },
};
