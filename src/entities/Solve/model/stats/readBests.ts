import type {Reader, SqlParams} from '../../../../shared/database';
import {CATEGORIES, type Category} from './rolling';

/** An average belongs to the last of its solves. */
export interface Best {
  category: Category;
  valueMs: number;
  solveId: string;
  sessionId: string;
  achievedAt: number;
}

/** A category with no finished value is missing. */
export type Bests = Partial<Record<Category, Best>>;

async function readBests(
  reader: Reader,
  among: string,
  params: SqlParams,
): Promise<Bests> {
  const lookups = CATEGORIES.map(
    category => `SELECT * FROM (
      SELECT category, valueMs, id AS solveId, sessionId, createdAt AS achievedAt
      FROM blockBests WHERE ${among} AND category = '${category}'
      ORDER BY valueMs, createdAt, id LIMIT 1)`,
  );
  const bests = await reader.all<Best>(
    lookups.join(' UNION ALL '),
    CATEGORIES.flatMap(() => params),
  );
  return Object.fromEntries(bests.map(best => [best.category, best]));
}

/** Across all sessions but the challenge's. Of equal values the earlier wins. */
export function readPersonalBests(reader: Reader): Promise<Bests> {
  return readBests(reader, 'personal', []);
}

export function readSessionBests(
  reader: Reader,
  sessionId: string,
): Promise<Bests> {
  return readBests(reader, 'sessionId = ?', [sessionId]);
}
