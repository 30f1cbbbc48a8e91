import fc from 'fast-check';
import {FAMILIES} from '../move';

export const SEEDED = {seed: 3, numRuns: 300};

export function arbitraryMove(families = Object.keys(FAMILIES)) {
  return fc.record(
    {
      family: fc.constantFrom(...families),
      amount: fc.constantFrom(1, -1, 2, -2, 3, -3),
    },
    {noNullPrototype: true},
  );
}

export function arbitraryMoves(families?) {
  return fc.array(arbitraryMove(families), {maxLength: 40, size: 'max'});
}
