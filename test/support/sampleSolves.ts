import {unsafeUniformIntDistribution, xoroshiro128plus} from 'pure-rand';
import {FIRST_SESSION_ID} from '../../src/entities/Session/model';
import {draftSolve, type Solve} from '../../src/entities/Solve/model';

export const FIRST_SOLVE_AT = Date.UTC(2024, 0, 1);

/** Solve `number` of a session with one a minute. */
export function sampleSolve(
  number: number,
  fields: Partial<Solve> = {},
): Solve {
  const createdAt = FIRST_SOLVE_AT + number * 60000;
  return {
    ...draftSolve({
      id: `00000000-0000-7000-8000-${String(number).padStart(12, '0')}`,
      sessionId: FIRST_SESSION_ID,
      timeMs: 10000,
      scramble: "F2 U' B2 D R2 U2 L2 F2 D' B2 L' U R' F D2 B' L2 U' R D2",
      source: 'screen',
      createdAt,
    }),
    updatedAt: createdAt,
    deletedAt: null,
    ...fields,
  };
}

/** Times of 9 to 17 s, of which 3% have a +2 and 0.5% are DNFs. */
export function sampleSolves(count: number, seed = 1): Solve[] {
  const random = xoroshiro128plus(seed);
  const between = (low: number, high: number) =>
    unsafeUniformIntDistribution(low, high, random);
  return Array.from({length: count}, (_, at) => {
    const luck = between(0, 199);
    return sampleSolve(at + 1, {
      timeMs: between(9000, 17000),
      penalty: luck === 0 ? 'dnf' : luck <= 6 ? 'plus2' : 'none',
    });
  });
}
