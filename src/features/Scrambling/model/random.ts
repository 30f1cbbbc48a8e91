import {mersenne, unsafeUniformIntDistribution} from 'pure-rand';

/** A whole number from 0 to `bound - 1`, each as likely as the others. */
export type RandomBelow = (bound: number) => number;

const WORD_VALUES = 2 ** 32;

export function secureRandom(bound: number): number {
  const [word] = crypto.getRandomValues(new Uint32Array(1));
  // The last, partial run of `bound` words would favour the low numbers.
  const isFair = word < WORD_VALUES - (WORD_VALUES % bound);
  return isFair ? word % bound : secureRandom(bound);
}

/** The Mersenne Twister, since it keeps seeds that are a day apart unrelated. */
export function seededRandom(seed: number): RandomBelow {
  const generator = mersenne(seed);
  return bound => unsafeUniformIntDistribution(0, bound - 1, generator);
}
