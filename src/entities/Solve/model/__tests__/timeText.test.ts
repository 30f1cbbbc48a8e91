import fc from 'fast-check';
import {formatResult, formatTime, parseTime} from '..';

test.each([
  [300, '0.30'],
  [59997, '59.99'],
  [60000, '1:00.00'],
  [62509, '1:02.50'],
  [3600000, '1:00:00.00'],
  [Infinity, 'DNF'],
  [null, '–'],
])('%s ms shows as %s', (ms, text) => {
  expect(formatTime(ms)).toBe(text);
});

test('a result shows its penalty', () => {
  expect(formatResult({timeMs: 12345, penalty: 'plus2'})).toBe('14.34+');
  expect(formatResult({timeMs: 12345, penalty: 'dnf'})).toBe('DNF(12.34)');
  expect(formatResult({timeMs: 0, penalty: 'dnf'})).toBe('DNF');
});

test.each([
  ['12.34', 12340],
  ['12,34', 12340],
  [' 1:02.50\u00a0', 62500],
  ['1:02,5', 62500],
  ['1.02.50', 62500],
  ['9', 9000],
  ['.75', 750],
  ['8.123 s', 8123],
  ['１２．３４', 12340],
  ['1:00:00', 3600000],
])('%j is read as %d ms', (text, ms) => {
  expect(parseTime(text)).toBe(ms);
});

test.each([
  '',
  '.',
  'abc',
  '-5',
  '1:75.00',
  '1.2.3',
  '12.3456',
  '1e3',
  '1:',
  '12 34',
])('%j is not a time', text => {
  expect(parseTime(text)).toBeNull();
});

test('any shown time reads back as its hundredths', () => {
  fc.assert(
    fc.property(fc.nat(86400000), ms => {
      expect(parseTime(formatTime(ms))).toBe(ms - (ms % 10));
    }),
    {seed: 1},
  );
});
