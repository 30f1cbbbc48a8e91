import type {Transaction} from '../../../../shared/database';
import {CHALLENGE_SESSION_ID} from '../../../Session/model';
import {cutIntoBlocks} from './blocks';
import {
  IN_SPAN,
  readEntries,
  readTimesBefore,
  spanParams,
  type Span,
} from './places';
import {REACH} from './rolling';

/** Changes whenever any statistic does, and so is the tag of their queries. */
export const STATS_TABLE = 'solveBlocks';

/** `rows` hold the table's columns in order, after `sessionId`. */
async function replaceRows(
  tx: Transaction,
  table: string,
  span: Span,
  rows: readonly unknown[][],
): Promise<void> {
  await tx.run(
    table,
    `DELETE FROM ${table} WHERE ${IN_SPAN}`,
    spanParams(span),
  );
  if (rows.length > 0) {
    const values = rows[0].map((_, at) => `value ->> ${at}`);
    await tx.run(
      table,
      `INSERT INTO ${table} SELECT ?, ${values.join()} FROM json_each(?)`,
      [span.sessionId, JSON.stringify(rows)],
    );
  }
}

/** Derives the blocks of a span anew. It must not end inside a block. */
export async function rebuild(tx: Transaction, span: Span): Promise<void> {
  const blocks = cutIntoBlocks(
    await readTimesBefore(tx, span.sessionId, span.from, REACH),
    await readEntries(tx, span),
  );
  // The daily scramble repeats, so its solves set no personal best.
  const personal = span.sessionId !== CHALLENGE_SESSION_ID;

  await replaceRows(
    tx,
    STATS_TABLE,
    span,
    blocks.map(block => [
      block.first.createdAt,
      block.first.id,
      block.solves,
      block.counted,
      block.finished,
      block.sumMs,
      block.outline,
    ]),
  );
  await replaceRows(
    tx,
    'blockBests',
    span,
    blocks
      .flatMap(block => block.bests)
      .map(({solve, category, valueMs}) => [
        solve.createdAt,
        solve.id,
        category,
        valueMs,
        personal,
      ]),
  );
}
