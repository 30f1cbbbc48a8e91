import {localTable, type LocalKey} from '../../../shared/database';

export interface SyncProgress {
  /** The server's cursor: every change up to it is on this phone. */
  cursor: number;
  /** The kinds and fields that the app knew when it read up to `cursor`. */
  shape: string;
  /** The latest moment, on the server's clock, that this phone has seen. */
  latestStamp: number;
  /** How far the server's clock was last found to be ahead of the phone's. */
  clockOffset: number;
  /** Outbox entries up to this `seq` have been moved onto the server's clock. */
  datedSeq: number;
  /** When a sync last ran to its end, on the phone's clock. */
  finishedAt: number | null;
}

export const SYNC_PROGRESS: LocalKey<SyncProgress> = {
  name: 'syncProgress',
  scope: 'profile',
  initial: {
    cursor: 0,
    shape: '',
    latestStamp: 0,
    clockOffset: 0,
    datedSeq: 0,
    finishedAt: null,
  },
};

/** What sync's own bookkeeping reports, so that it never starts another sync. */
export const BOOKKEEPING = localTable(SYNC_PROGRESS.name);
