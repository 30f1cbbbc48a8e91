/** A source of numbers in [0, 1), such as `Math.random`. */
export type Random = () => number;

export function drawBetween(low: number, high: number, random: Random): number {
  return low + random() * (high - low);
}

export function drawOne<T>(items: readonly T[], random: Random): T {
  return items[Math.floor(random() * items.length)];
}

/** Draws without replacement, so drawing all the items shuffles them. */
export function drawMany<T>(
  items: readonly T[],
  count: number,
  random: Random,
): T[] {
  const left = [...items];
  return Array.from(
    {length: count},
    () => left.splice(Math.floor(random() * left.length), 1)[0],
  );
}
