import {ApiError} from '../../../../entities/Account/model';
import {createScheduler} from '../scheduler';

const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);
const slowly = (signal: AbortSignal) =>
  new Promise<void>((resolve, reject) => {
    setTimeout(resolve, 10_000);
    signal.addEventListener('abort', () => reject(new ApiError('unreachable')));
  });
const failing = error => () => Promise.reject(error);

/** A scheduler whose first run has just begun. */
async function started(work = async (_signal: AbortSignal) => {}) {
  const sync = jest.fn(work);
  const onState = jest.fn();
  const report = jest.fn();
  const scheduler = createScheduler({sync, onState, report});
  scheduler.resume();
  await pass(1.5);
  expect(sync).toHaveBeenCalledTimes(1);
  return {scheduler, sync, report, state: () => onState.mock.lastCall[0]};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends a burst of changes in one run, and then polls each minute', async () => {
  const {scheduler, sync} = await started();
  scheduler.changed();
  await pass(1);
  scheduler.changed();
  await pass(59);
  expect(sync).toHaveBeenCalledTimes(2);
  await pass(2);
  expect(sync).toHaveBeenCalledTimes(3);
});

it('runs one at a time, and once more for what was asked meanwhile', async () => {
  const {scheduler, sync} = await started(slowly);
  for (let second = 0; second < 9; second++) {
    scheduler.syncNow();
    await pass(1);
  }
  expect(sync).toHaveBeenCalledTimes(1);
  await pass(50);
  expect(sync).toHaveBeenCalledTimes(2);
});

it('stops for a solve, without a failure, and carries on after it', async () => {
  const {scheduler, sync, state} = await started(slowly);
  scheduler.pause();
  scheduler.changed();
  scheduler.syncNow();
  await pass(600);
  expect(sync).toHaveBeenCalledTimes(1);
  expect(sync.mock.lastCall[0].aborted).toBe(true);
  expect(state()).toEqual({running: false, failure: null});
  scheduler.resume();
  await pass(2);
  expect(sync).toHaveBeenCalledTimes(2);
});

it('leaves the moment after a solve to its result, though a run is due', async () => {
  const {scheduler, sync} = await started();
  scheduler.pause();
  await pass(600);
  scheduler.resume();
  scheduler.changed();
  await pass(1);
  expect(sync).toHaveBeenCalledTimes(1);
});

it('backs off up to five minutes, and tries at once on reconnect', async () => {
  const times: number[] = [];
  const {scheduler, sync, state, report} = await started(async () => {
    times.push(Date.now());
    throw new ApiError('unreachable');
  });
  await pass(1800);
  [2, 4, 8, 16, 32, 64, 128, 256, 300, 300].forEach((step, at) => {
    const gap = (times[at + 1] - times[at]) / 1000;
    expect(gap).toBeGreaterThanOrEqual(step * 0.75);
    expect(gap).toBeLessThan(step + 0.1);
  });
  expect(state().failure).toBe('unreachable');
  expect(report).not.toHaveBeenCalled();

  sync.mockResolvedValue();
  scheduler.syncNow();
  await pass(0.1);
  expect(state()).toEqual({running: false, failure: null});
});

it('waits as long as the server asks, whatever is queued', async () => {
  const {scheduler, sync} = await started(
    failing(new ApiError('tooManyRequests', 40_000)),
  );
  scheduler.changed();
  await pass(39);
  expect(sync).toHaveBeenCalledTimes(1);
  await pass(2);
  expect(sync).toHaveBeenCalledTimes(2);
});

it('does not retry while a sign-in is needed', async () => {
  const {sync, state} = await started(failing(new ApiError('signInRequired')));
  await pass(3600);
  expect(sync).toHaveBeenCalledTimes(1);
  expect(state().failure).toBe('signInRequired');
});

it("reports a fault of the phone's own", async () => {
  const fault = new Error('database or disk is full');
  const {report, state} = await started(failing(fault));
  expect(report).toHaveBeenCalledWith(fault);
  expect(state().failure).toBe('phoneFailed');
});
