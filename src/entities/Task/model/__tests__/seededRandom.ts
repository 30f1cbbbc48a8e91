import {unsafeUniformIntDistribution, mersenne} from 'pure-rand';

export function seededRandom(seed) {
  const generator = mersenne(seed);
  return () =>
    unsafeUniformIntDistribution(0, 2 ** 32 - 1, generator) / 2 ** 32;
}
