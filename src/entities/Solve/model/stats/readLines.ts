import type {Reader} from '../../../../shared/database';
import {
  countedTimes,
  END,
  OLDEST_FIRST,
  readEntries,
  readTimesBefore,
  type Entry,
  type Place,
} from './places';
import type {Averages} from './readTotals';
import {rollingAverages} from './rolling';

/** A solve as a list shows it. The session's first is number 1. */
export interface SolveLine extends Entry, Averages {
  number: number;
}

/** A session's blocks, each with the number of its first solve. */
export const NUMBERED_BLOCKS = `
  SELECT *, 1 + sum(solves) OVER (${OLDEST_FIRST}) - solves AS firstNumber
  FROM solveBlocks WHERE sessionId = ? ${OLDEST_FIRST}`;

/** Up to `count` solves from number `first` on, oldest first. */
export async function readLines(
  reader: Reader,
  sessionId: string,
  first: number,
  count: number,
): Promise<SolveLine[]> {
  const block = await reader.get<Place & {firstNumber: number}>(
    `SELECT createdAt, id, firstNumber FROM (${NUMBERED_BLOCKS})
     WHERE ? BETWEEN firstNumber AND firstNumber + solves - 1 LIMIT 1`,
    [sessionId, first],
  );
  if (!block) {
    return [];
  }
  const skipped = first - block.firstNumber;
  const earlier = await readTimesBefore(reader, sessionId, block, 11);
  const entries = await readEntries(
    reader,
    {sessionId, from: block, until: END},
    skipped + count,
  );
  const times = earlier.concat(countedTimes(entries));
  const ao5 = rollingAverages(times, 5);
  const ao12 = rollingAverages(times, 12);

  let end = earlier.length - 1;
  return entries
    .map((entry, at) => {
      end += entry.counts;
      return {
        ...entry,
        number: block.firstNumber + at,
        ao5: entry.counts ? ao5[end] : null,
        ao12: entry.counts ? ao12[end] : null,
      };
    })
    .slice(skipped);
}
