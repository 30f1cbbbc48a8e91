import {drawMany} from '../draw';
import {seededRandom} from './seededRandom';

test('every order of a shuffle is about as likely', () => {
  const random = seededRandom(1);
  const counts = new Map();
  for (let i = 0; i < 6000; i++) {
    const order = drawMany(['a', 'b', 'c'], 3, random).join('');
    counts.set(order, (counts.get(order) ?? 0) + 1);
  }
  expect([...counts.keys()].sort()).toEqual([
    'abc',
    'acb',
    'bac',
    'bca',
    'cab',
    'cba',
  ]);
  expect(Math.min(...counts.values())).toBeGreaterThan(900);
});
