import type {Reader, SqlParams} from '../../../../shared/database';
import {effectiveMs, type Solve, type SolveResult} from '../solve';

/** Where a solve stands in its session: by date, then by id. */
export type Place = Pick<Solve, 'createdAt' | 'id'>;

export const START: Place = {createdAt: -1, id: ''};
export const END: Place = {createdAt: Number.MAX_SAFE_INTEGER, id: ''};

/** The solves of a session from one place up to, but without, another. */
export interface Span {
  sessionId: string;
  from: Place;
  until: Place;
}

/** All that statistics depend on. SQLite gives `counts` as 0 or 1. */
export interface Entry extends Place, SolveResult {
  counts: number;
}

export const ENTRY_COLUMNS =
  'createdAt, id, timeMs, penalty, startState IS NULL AS counts';
export const COUNTED = 'deletedAt IS NULL AND startState IS NULL';
export const OLDEST_FIRST = 'ORDER BY createdAt, id';
export const NEWEST_FIRST = 'ORDER BY createdAt DESC, id DESC';
export const IN_SPAN =
  'sessionId = ? AND (createdAt, id) >= (?, ?) AND (createdAt, id) < (?, ?)';

export function spanParams({sessionId, from, until}: Span): SqlParams {
  return [sessionId, from.createdAt, from.id, until.createdAt, until.id];
}

export function comparePlaces(a: Place, b: Place): number {
  return a.createdAt - b.createdAt || Number(a.id > b.id) - Number(a.id < b.id);
}

/** In order. A `limit` of -1 is none. */
export function readEntries(
  reader: Reader,
  span: Span,
  limit: number = -1,
): Promise<Entry[]> {
  return reader.all(
    `SELECT ${ENTRY_COLUMNS} FROM solves
     WHERE ${IN_SPAN} AND deletedAt IS NULL ${OLDEST_FIRST} LIMIT ?`,
    [...spanParams(span), limit],
  );
}

/** The effective times of the last `count` solves that count, oldest first. */
export async function readTimesBefore(
  reader: Reader,
  sessionId: string,
  until: Place,
  count: number,
): Promise<number[]> {
  const results = await reader.all<SolveResult>(
    `SELECT timeMs, penalty FROM solves
     WHERE ${IN_SPAN} AND ${COUNTED} ${NEWEST_FIRST} LIMIT ?`,
    [...spanParams({sessionId, from: START, until}), count],
  );
  return results.map(effectiveMs).reverse();
}

export function countedTimes(entries: readonly Entry[]): number[] {
  return entries.filter(entry => entry.counts).map(effectiveMs);
}
