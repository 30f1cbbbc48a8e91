import {DNFS_THAT_VOID, trimCount, truncatedMean} from '../average';

export const CATEGORIES = ['single', 'mo3', 'ao5', 'ao12', 'ao100'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_SIZES: Record<Category, number> = {
  single: 1,
  mo3: 3,
  ao5: 5,
  ao12: 12,
  ao100: 100,
};

/** How many later solves have an average that includes a given one. */
export const REACH = CATEGORY_SIZES.ao100 - 1;

/** The value that ends at each solve: null while too few came before. */
export type Rolling = readonly (number | null)[];

/** Slower than any time, yet an integer, which is far quicker without a JIT. */
const DNF = 100_000_000;

function rollingMeansOfThree(times: readonly number[]): Rolling {
  const means = new Array<number | null>(times.length).fill(null);
  for (let end = 2; end < times.length; end++) {
    means[end] = truncatedMean(times[end - 2] + times[end - 1] + times[end], 3);
  }
  return means;
}

/**
 * `averageOf` for every `size` consecutive times. The window stays sorted as it
 * slides, and its trimmed ends are added up only when one of them changes.
 */
export function rollingAverages(
  times: readonly number[],
  size: number,
): Rolling {
  const {length} = times;
  const trim = trimCount(size);
  const firstTrimmedHigh = size - trim;
  const kept = size - 2 * trim;
  const voidingRank = size - DNFS_THAT_VOID;
  const averages = new Array<number | null>(length).fill(null);
  // The window starts full of zeros, which the first times push out.
  const sorted = new Int32Array(size);
  const queue = new Int32Array(size + length);
  let sum = 0;
  let trimmedSum = 0;

  for (let end = 0; end < length; end++) {
    const time = times[end];
    const entering = time < DNF ? time | 0 : DNF;
    const leaving = queue[end];
    queue[end + size] = entering;
    sum += entering - leaving;

    const from = sorted.indexOf(leaving);
    let to = 0;
    for (let high = size; to < high;) {
      const middle = (to + high) >> 1;
      if (sorted[middle] < entering) {
        to = middle + 1;
      } else {
        high = middle;
      }
    }
    if (to > from) {
      sorted.copyWithin(from, from + 1, to--);
    } else if (to < from) {
      sorted.copyWithin(to + 1, to, from);
    }
    sorted[to] = entering;

    if (
      from < trim ||
      to < trim ||
      from >= firstTrimmedHigh ||
      to >= firstTrimmedHigh
    ) {
      trimmedSum = 0;
      for (let rank = 0; rank < trim; rank++) {
        trimmedSum += sorted[rank] + sorted[firstTrimmedHigh + rank];
      }
    }
    averages[end] =
      sorted[voidingRank] === DNF
        ? Infinity
        : truncatedMean(sum - trimmedSum, kept);
  }
  return averages.fill(null, 0, size - 1);
}

/** Every category's value at each of these effective times. */
export function rollingValues(
  times: readonly number[],
): Record<Category, Rolling> {
  return {
    single: times,
    mo3: rollingMeansOfThree(times),
    ao5: rollingAverages(times, 5),
    ao12: rollingAverages(times, 12),
    ao100: rollingAverages(times, 100),
  };
}
