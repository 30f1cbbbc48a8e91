import type {Reader} from '../../../../shared/database';
import {averageOf, truncatedMean} from '../average';
import type {Block} from './blocks';
import {END, readTimesBefore} from './places';

export interface Totals extends Pick<Block, 'solves' | 'counted' | 'finished'> {
  /** Of the finished solves. Null when there are none. */
  meanMs: number | null;
}

/** Null with too few solves, and Infinity for a DNF. */
export interface Averages {
  ao5: number | null;
  ao12: number | null;
}

export async function readTotals(
  reader: Reader,
  sessionId: string,
): Promise<Totals> {
  const [{sumMs, ...counts}] = await reader.all<
    Omit<Totals, 'meanMs'> & {sumMs: number}
  >(
    `SELECT total(solves) AS solves, total(counted) AS counted,
       total(finished) AS finished, total(sumMs) AS sumMs
     FROM solveBlocks WHERE sessionId = ?`,
    [sessionId],
  );
  const {finished} = counts;
  return {
    ...counts,
    meanMs: finished > 0 ? truncatedMean(sumMs, finished) : null,
  };
}

/** By session id. A session with no solves is missing. */
export async function readSolveCounts(
  reader: Reader,
): Promise<Record<string, number>> {
  const rows = await reader.all<{sessionId: string; solves: number}>(
    'SELECT sessionId, sum(solves) AS solves FROM solveBlocks GROUP BY sessionId',
  );
  return Object.fromEntries(rows.map(row => [row.sessionId, row.solves]));
}

/** The averages that end at the session's latest solve. */
export async function readCurrentAverages(
  reader: Reader,
  sessionId: string,
): Promise<Averages> {
  const times = await readTimesBefore(reader, sessionId, END, 12);
  const last = (size: number): number | null =>
    times.length < size ? null : averageOf(times.slice(-size));
  return {ao5: last(5), ao12: last(12)};
}
