import {Mutex} from 'async-mutex';
import {ApiError, type ApiFailure} from '../../../entities/Account/model';

/** Long enough for a penalty to travel with its solve. */
const SOON_MS = 1500;
const POLL_MS = 60_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

export interface SyncState {
  running: boolean;
  /** Why the latest run that was not cut short failed. */
  failure: ApiFailure | 'phoneFailed' | null;
}

export interface SyncScheduler {
  /** A change was queued. It goes shortly, or with the retry that is due. */
  changed(): void;
  /** Runs without waiting for a retry that is due. */
  syncNow(): void;
  /** Cuts a run short and starts none until `resume`. */
  pause(): void;
  resume(): void;
}

interface Options {
  sync(signal: AbortSignal): Promise<void>;
  onState(state: SyncState): void;
  /** Gets the failures that are no fault of the network or the server. */
  report(error: unknown): void;
}

/** Decides when to sync, one run at a time. It starts paused, with a run due. */
export function createScheduler({
  sync,
  onState,
  report,
}: Options): SyncScheduler {
  const mutex = new Mutex();
  let awake: AbortController | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  // These two are on a clock that the user can't set.
  let dueAt = 0;
  let quietUntil = 0;
  let failure: SyncState['failure'] = null;
  let failuresInARow = 0;

  const msUntilDue = (): number =>
    Math.max(0, Math.ceil(Math.max(dueAt, quietUntil) - performance.now()));

  function arm(): void {
    clearTimeout(timer);
    if (awake && dueAt !== Infinity) {
      const {signal} = awake;
      timer = setTimeout(
        () => mutex.runExclusive(() => run(signal)),
        msUntilDue(),
      );
    }
  }

  function runWithin(delayMs: number): void {
    dueAt = Math.min(dueAt, performance.now() + delayMs);
    arm();
  }

  function backOff(error: unknown): void {
    const known = error instanceof ApiError ? error : null;
    if (!known) {
      report(error);
    }
    failure = known?.code ?? 'phoneFailed';
    const stepMs = FIRST_RETRY_MS * 2 ** failuresInARow++;
    // Phones that failed together must not all come back together.
    const waitMs = Math.min(stepMs, LONGEST_RETRY_MS) * (1 - Math.random() / 4);
    dueAt =
      failure === 'signInRequired'
        ? Infinity
        : performance.now() + Math.max(waitMs, known?.retryAfterMs ?? 0);
  }

  async function run(signal: AbortSignal): Promise<void> {
    if (signal.aborted || msUntilDue() > 0) {
      arm();
      return;
    }
    dueAt = Infinity;
    onState({running: true, failure});
    try {
      await sync(signal);
      failure = null;
      failuresInARow = 0;
      runWithin(POLL_MS);
    } catch (error) {
      if (!signal.aborted) {
        backOff(error);
      }
    }
    if (signal.aborted) {
      runWithin(0);
    }
    onState({running: false, failure});
    arm();
  }

  return {
    changed() {
      if (!failure || mutex.isLocked()) {
        runWithin(SOON_MS);
      }
    },
    syncNow: () => runWithin(0),
    pause() {
      awake?.abort();
      awake = null;
      arm();
    },
    resume() {
      awake ??= new AbortController();
      quietUntil = performance.now() + SOON_MS;
      arm();
    },
  };
}
