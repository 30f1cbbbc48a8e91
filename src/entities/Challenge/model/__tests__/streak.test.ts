import {dailySeed} from '..';
import {streakOf} from '../streak';

test('the seed is the date as a number', () => {
  expect(dailySeed('2027-01-07')).toBe(20270107);
});

test.each([
  ['no attempts', [], '2027-01-07', 0],
  ['today is not over', ['2027-01-05', '2027-01-06'], '2027-01-07', 2],
  ['a day was missed', ['2027-01-04', '2027-01-05'], '2027-01-07', 0],
  [
    'a gap earlier on',
    ['2027-01-04', '2027-01-06', '2027-01-07'],
    '2027-01-07',
    2,
  ],
  ['a new year', ['2026-12-31', '2027-01-01'], '2027-01-01', 2],
  ['a leap day', ['2028-02-28', '2028-03-01'], '2028-03-01', 1],
  [
    'clocks going forward',
    ['2027-03-27', '2027-03-28', '2027-03-29'],
    '2027-03-29',
    3,
  ],
  [
    'a flight west',
    ['2027-01-06', '2027-01-07', '2027-01-08'],
    '2027-01-07',
    3,
  ],
  [
    'a flight back to an open day',
    ['2027-01-06', '2027-01-08'],
    '2027-01-07',
    2,
  ],
  [
    'a clock that was years ahead',
    ['2027-01-07', '2031-05-05'],
    '2027-01-07',
    1,
  ],
])('the streak with %s', (_name, dates, today, streak) => {
  expect(streakOf(new Set(dates), today)).toBe(streak);
});
