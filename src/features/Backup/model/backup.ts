import type {Session} from '../../../entities/Session/model';
import type {Solve} from '../../../entities/Solve/model';
import type {SyncedRecord} from '../../../shared/database';

export const FORMAT = 'turnsplit';
/** Raise it when an older app would misread a file, and keep reading old ones. */
export const VERSION = 1;
export const MAX_FILE_MB = 200;

/** How much of a file does not come in as it is, by cause. */
export interface Losses {
  otherPuzzles: number;
  misfires: number;
  unreadable: number;
  /** Solves that come in without their splits, or with a shortened comment. */
  splits: number;
  comments: number;
}

export function noLosses(): Losses {
  return {otherPuzzles: 0, misfires: 0, unreadable: 0, splits: 0, comments: 0};
}

export interface Contents {
  source: 'Turnsplit' | 'csTimer';
  sessions: Session[];
  solves: Solve[];
  /** The rows of every other kind, by table. */
  others: Record<string, SyncedRecord[]>;
  losses: Losses;
}

/** Valid rows only, the solves in order of date. */
export interface Backup extends Contents {
  /** Some bytes were not UTF-8, so some names or comments have lost letters. */
  isGarbled: boolean;
}

export type Refusal =
  'empty' | 'wrongFile' | 'cutOff' | 'notUtf8' | 'tooLarge' | 'newerVersion';

export class BackupRefused extends Error {
  constructor(readonly reason: Refusal) {
    super(`The file was refused: ${reason}`);
  }
}

export function refuseIfTooLarge(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_MB * 1e6) {
    throw new BackupRefused('tooLarge');
  }
}
