import {Search} from 'min2phase.js';
import {memoryDatabase} from '../../../../../test/support/memoryDatabase';
import {readLocal, writeLocal} from '../../../../shared/database';
import {STOCK} from '../stock';
import {createScrambleSupply} from '../supply';

const searches = jest.spyOn(Search.prototype, 'solution');
const pass = ms => jest.advanceTimersByTimeAsync(ms);
const shown = supply => supply.stock().queue[0];

async function stocked(count) {
  const database = await memoryDatabase();
  const queue = Array.from({length: count}, (_, i) => `scramble ${i}`);
  await database.write(tx => writeLocal(tx, STOCK, {previous: null, queue}));
  return database;
}

async function launch(database, onError = jest.fn()) {
  const supply = createScrambleSupply(database, onError);
  const pause = supply.resume();
  await pass(100);
  return {supply, pause};
}

beforeEach(() => {
  jest.useFakeTimers();
  searches.mockClear();
});
afterEach(() => jest.useRealTimers());

test('a first launch makes a few at once, and the rest while the cuber scrambles', async () => {
  const database = await memoryDatabase();
  const {supply} = await launch(database);
  const first = shown(supply);
  expect(supply.stock().queue).toHaveLength(4);

  await pass(6000);
  const {queue} = await readLocal(database, STOCK);
  expect(new Set(queue).size).toBe(200);
  expect(queue[0]).toBe(first);
});

test('a launch with any scramble in stock leaves the solver alone', async () => {
  const {supply} = await launch(await stocked(1));
  await pass(60000);
  expect(shown(supply)).toBe('scramble 0');
  expect(searches).not.toHaveBeenCalled();
});

test('the current and the previous scramble survive a restart', async () => {
  const database = await stocked(200);
  (await launch(database)).supply.next();

  const {supply} = await launch(database);
  expect(shown(supply)).toBe('scramble 1');
  supply.back();
  supply.back();
  expect(shown(supply)).toBe('scramble 0');
  supply.next();
  expect(shown(supply)).toBe('scramble 1');
});

test('a skip before the stock is read loses nothing', async () => {
  const database = await stocked(200);
  createScrambleSupply(database, jest.fn()).next();
  await pass(100);
  expect((await readLocal(database, STOCK)).queue).toHaveLength(200);
});

test('a low stock is refilled, but not just after a stop', async () => {
  const {supply, pause} = await launch(await stocked(100));
  pause();
  supply.next();
  supply.resume();
  await pass(1900);
  expect(searches).not.toHaveBeenCalled();
  await pass(4000);
  expect(supply.stock().queue).toHaveLength(200);
});

test('nothing is searched for once the cuber may be about to start', async () => {
  const {supply, pause} = await launch(await stocked(10));
  supply.next();
  await pass(1000);
  pause();
  await pass(500);
  supply.resume();
  await pass(60000);
  expect(searches).not.toHaveBeenCalled();
});

test('even an empty stock waits while paused', async () => {
  const {supply, pause} = await launch(await stocked(1));
  pause();
  supply.next();
  await pass(60000);
  expect(searches).not.toHaveBeenCalled();

  supply.resume();
  await pass(100);
  expect(shown(supply)).toMatch(/^[URFDLB]/);
});

test('scrambles keep coming when the database fails', async () => {
  const failure = new Error('disk full');
  const fail = () => Promise.reject(failure);
  const onError = jest.fn();
  const {supply} = await launch({get: fail, write: fail}, onError);
  expect(shown(supply)).toMatch(/^[URFDLB]/);
  expect(onError).toHaveBeenCalledWith(failure);
});
