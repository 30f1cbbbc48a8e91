/** This many DNFs make an average of any size a DNF. */
export const DNFS_THAT_VOID = 2;

/** How many times an average of `size` drops at each end: 5%, rounded up. */
export function trimCount(size: number): number {
  return Math.ceil(size / 20);
}

/** Means are cut to whole ms, never rounded up. */
export function truncatedMean(sumMs: number, count: number): number {
  return Math.floor(sumMs / count);
}

/** The mean of all these times, as in mo3. A DNF is Infinity, in and out. */
export function meanOf(effectiveMs: readonly number[]): number {
  const sum = effectiveMs.reduce((total, time) => total + time, 0);
  return truncatedMean(sum, effectiveMs.length);
}

/** The aoN of exactly these times. A DNF is Infinity, in and out. */
export function averageOf(effectiveMs: readonly number[]): number {
  const size = effectiveMs.length;
  const sorted = new Float64Array(effectiveMs).sort();
  if (sorted[size - DNFS_THAT_VOID] === Infinity) {
    return Infinity;
  }
  const trim = trimCount(size);
  let sum = 0;
  for (let at = trim; at < size - trim; at++) {
    sum += sorted[at];
  }
  return truncatedMean(sum, size - 2 * trim);
}
