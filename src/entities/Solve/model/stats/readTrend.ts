import type {Reader} from '../../../../shared/database';
import {effectiveMs} from '../solve';
import {BLOCK_SIZE, type Outline} from './blocks';
import {NUMBERED_BLOCKS, readLines} from './readLines';

/** Beyond this many blocks, their outlines alone fill a phone's width. */
const MOST_BLOCKS_IN_FULL = 50;

/** `x` is a solve's number and `y` is in ms. DNFs have no point. */
export type Trend = Record<keyof Outline, {x: number; y: number}[]>;

/** Every time and ao12 of a session, or for a long one each block's extremes. */
export async function readTrend(
  reader: Reader,
  sessionId: string,
): Promise<Trend> {
  const trend: Trend = {single: [], ao12: []};
  const add = (line: keyof Trend, x: number, y: number | null): void => {
    if (y !== null && y !== Infinity) {
      trend[line].push({x, y});
    }
  };
  const blocks = await reader.all<{firstNumber: number; outline: string}>(
    `SELECT firstNumber, outline FROM (${NUMBERED_BLOCKS}) ORDER BY firstNumber`,
    [sessionId],
  );

  if (blocks.length > MOST_BLOCKS_IN_FULL) {
    for (const {firstNumber, outline} of blocks) {
      const {single, ao12}: Outline = JSON.parse(outline);
      single.forEach(([at, ms]) => add('single', firstNumber + at, ms));
      ao12.forEach(([at, ms]) => add('ao12', firstNumber + at, ms));
    }
  } else {
    for (const line of await readLines(
      reader,
      sessionId,
      1,
      blocks.length * BLOCK_SIZE,
    )) {
      add('single', line.number, line.counts ? effectiveMs(line) : null);
      add('ao12', line.number, line.ao12);
    }
  }
  return trend;
}
