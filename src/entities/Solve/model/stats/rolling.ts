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

/** For a trim of one. Searches the window only when an extreme leaves it. */
function slideExtremes(
  times: readonly number[],
  size: number,
): (number | null)[] {
  const {length} = times;
  const averages = new Array<number | null>(length).fill(null);
  const queue = new Array<number>(size + length).fill(0);
  let sum = 0;
  let dnfs = 0;
  let best = 0;
  let worst = 0;

  for (let end = 0; end < length; end++) {
    let entering = DNF;
    if (times[end] < DNF) {
      entering = times[end] | 0;
    } else {
      dnfs++;
    }
    const leaving = queue[end];
    if (leaving === DNF) {
      dnfs--;
    }
    queue[end + size] = entering;
    sum += entering - leaving;

    if (leaving === best || leaving === worst) {
      best = worst = entering;
      for (let at = end + size - 1; at > end; at--) {
        const time = queue[at];
        if (time < best) {
          best = time;
        } else if (time > worst) {
          worst = time;
        }
      }
    } else if (entering < best) {
      best = entering;
    } else if (entering > worst) {
      worst = entering;
    }
    averages[end] =
      dnfs >= DNFS_THAT_VOID
        ? Infinity
        : truncatedMean(sum - best - worst, size - 2);
  }
  return averages;
}

/** Keeps the window sorted, and adds up its trimmed ends when they change. */
function slideSorted(
  times: readonly number[],
  size: number,
): (number | null)[] {
  const {length} = times;
  const trim = trimCount(size);
  const firstTrimmedHigh = size - trim;
  const kept = size - 2 * trim;
  const voidingRank = size - DNFS_THAT_VOID;
  const averages = new Array<number | null>(length).fill(null);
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
  return averages;
}

/** `averageOf` for every `size` consecutive times, without sorting each. */
export function rollingAverages(
  times: readonly number[],
  size: number,
): Rolling {
  const slide = trimCount(size) === 1 ? slideExtremes : slideSorted;
  // Either window starts full of zeros, which the first times push out.
  return slide(times, size).fill(null, 0, size - 1);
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
