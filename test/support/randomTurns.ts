import {unsafeUniformIntDistribution, xoroshiro128plus} from 'pure-rand';
import {FACES} from '../../src/entities/Cube/model';

/** The same `count` sequences of 22 face turns on every call. */
export function randomTurns(count: number): string[] {
  const generator = xoroshiro128plus(7);
  const below = (limit: number) =>
    unsafeUniformIntDistribution(0, limit - 1, generator);
  let face = 0;
  return Array.from({length: count}, () =>
    Array.from({length: 22}, () => {
      face = (face + 1 + below(5)) % 6;
      return FACES[face] + ['', "'", '2'][below(3)];
    }).join(' '),
  );
}
