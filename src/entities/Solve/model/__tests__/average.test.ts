import fc from 'fast-check';
import {averageOf, meanOf} from '..';

const DNF = Infinity;

test('an ao5 drops the best and the worst', () => {
  expect(averageOf([10000, 11000, 12000, 13000, 30000])).toBe(12000);
  expect(averageOf([9000, 100000, 11000, DNF, 12000])).toBe(41000);
});

test('two DNFs void an average of any size', () => {
  expect(averageOf([10000, DNF, 12000, DNF, 30000])).toBe(DNF);
  expect(averageOf([...Array(98).fill(10000), DNF, DNF])).toBe(DNF);
});

test('an ao100 drops five at each end', () => {
  const times = [
    ...Array(5).fill(1000),
    ...Array(89).fill(10000),
    ...Array(6).fill(19000),
  ];
  expect(averageOf(times)).toBe(10100);
});

test('means are truncated, and one DNF voids a mo3', () => {
  expect(meanOf([10009, 10010, 10010])).toBe(10009);
  expect(meanOf([10000, 12000, DNF])).toBe(DNF);
});

test('the order of the times does not matter, and is left alone', () => {
  const times = fc.array(fc.integer({min: 300, max: 600000}), {
    minLength: 5,
    maxLength: 100,
  });
  fc.assert(
    fc.property(times, given => {
      expect(averageOf(Object.freeze(given))).toBe(
        averageOf([...given].reverse()),
      );
    }),
    {seed: 1},
  );
});
