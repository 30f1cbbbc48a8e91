import {countedTimes, type Entry, type Place} from './places';
import {
  CATEGORIES,
  rollingValues,
  type Category,
  type Rolling,
} from './rolling';

export const BLOCK_SIZE = 100;

/** A solve's offset in its block, and a value in ms. */
export type OutlinePoint = [offset: number, valueMs: number];

/** A block's fastest and slowest values, in order: its share of a chart. */
export type Outline = Record<'single' | 'ao12', OutlinePoint[]>;

export interface Block {
  first: Place;
  solves: number;
  counted: number;
  /** How many of the counted solves are not DNFs. `sumMs` is their sum. */
  finished: number;
  sumMs: number;
  outline: Outline;
  bests: {category: Category; valueMs: number; solve: Place}[];
}

/** The first lowest and the first highest value, leaving DNFs out. */
function extremesOf(
  values: Rolling,
  from: number,
  offsets: readonly number[],
): OutlinePoint[] {
  let lowest: OutlinePoint = [0, Infinity];
  let highest: OutlinePoint = [0, -1];
  for (let at = 0; at < offsets.length; at++) {
    const value = values[from + at] ?? Infinity;
    if (value < lowest[1]) {
      lowest = [offsets[at], value];
    }
    if (value > highest[1] && value !== Infinity) {
      highest = [offsets[at], value];
    }
  }
  if (lowest[1] === Infinity) {
    return [];
  }
  return lowest[0] === highest[0] ? [lowest] : [lowest, highest];
}

/** Cuts consecutive solves into blocks. `earlier` are the times before them. */
export function cutIntoBlocks(
  earlier: readonly number[],
  entries: readonly Entry[],
): Block[] {
  const times = earlier.concat(countedTimes(entries));
  const values = rollingValues(times);
  const blocks: Block[] = [];

  for (
    let start = 0, from = earlier.length;
    start < entries.length;
    start += BLOCK_SIZE
  ) {
    const members = entries.slice(start, start + BLOCK_SIZE);
    const offsets = members.map((_, at) => at).filter(at => members[at].counts);
    const finished = times
      .slice(from, from + offsets.length)
      .filter(Number.isFinite);
    const block: Block = {
      first: members[0],
      solves: members.length,
      counted: offsets.length,
      finished: finished.length,
      sumMs: finished.reduce((sum, time) => sum + time, 0),
      outline: {single: [], ao12: []},
      bests: [],
    };
    for (const category of CATEGORIES) {
      const extremes = extremesOf(values[category], from, offsets);
      if (extremes.length > 0) {
        const [[offset, valueMs]] = extremes;
        block.bests.push({category, valueMs, solve: members[offset]});
      }
      if (category === 'single' || category === 'ao12') {
        block.outline[category] = extremes.sort(([a], [b]) => a - b);
      }
    }
    blocks.push(block);
    from += offsets.length;
  }
  return blocks;
}
