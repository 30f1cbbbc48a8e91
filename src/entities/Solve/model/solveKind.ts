import {SYNCED_COLUMNS, type RecordKind} from '../../../shared/database';
import type {Solve} from './solve';
import {keepStats} from './stats';

export const SOLVES: RecordKind<Solve> = {
  table: 'solves',
  columns: {
    ...SYNCED_COLUMNS,
    sessionId: 'plain',
    timeMs: 'plain',
    penalty: 'plain',
    scramble: 'plain',
    source: 'plain',
    inspectionMs: 'plain',
    comment: 'plain',
    moves: 'plain',
    phases: 'json',
    incomplete: 'flag',
    startState: 'plain',
    splitsMs: 'json',
    challengeDate: 'plain',
    createdAt: 'plain',
  },
  aroundWrite: keepStats,
};
