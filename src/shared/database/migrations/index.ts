import {RECORD_TABLES} from './recordTables';
import {STATS_TABLES} from './statsTables';
import {SYNC_TABLES} from './syncTables';

/**
 * Entry N takes a file from version N to N + 1. A released entry never
 * changes: add another.
 */
export const MIGRATIONS: readonly string[] = [
  RECORD_TABLES + STATS_TABLES + SYNC_TABLES,
];
