import {readLocal, writeLocal, type Database} from '../../../shared/database';
import {createEmitter, type Unsubscribe} from '../../../shared/lib';
import {quickScramble, steadyScramble} from './scramble';
import {runSlice, type Sliced} from './slices';
import {movedBack, movedOn, STOCK, type Stock} from './stock';

/** A stock that has run out is brought to this size without delay. */
const RESERVE = 4;
/** Far apart, so that most sessions never need the solver's tables. */
const REFILL_BELOW = 100;
const FULL = 200;
/**
 * The time after a scramble appears in which the cuber has read the result
 * and is turning the cube, so that a busy thread is not felt.
 */
const HANDS_OFF_FROM_MS = 2000;
const HANDS_OFF_UNTIL_MS = 6000;

export interface ScrambleSupply {
  stock(): Stock;
  subscribe(listener: () => void): Unsubscribe;
  next(): void;
  back(): void;
  /** Lets it search until the returned function is called. */
  resume(): Unsubscribe;
}

export function createScrambleSupply(
  database: Database,
  onError: (error: unknown) => void,
): ScrambleSupply {
  const changes = createEmitter();
  let stock = STOCK.initial;
  let saved: Stock | null = null;
  let search: Sliced<string> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let shownAt = -Infinity;
  let isPaused = true;
  let isUrgent = false;
  let isRefilling = false;

  function save(): void {
    if (saved !== null && saved !== stock) {
      const latest = (saved = stock);
      database.write(tx => writeLocal(tx, STOCK, latest)).catch(onError);
    }
  }

  /** How long until the next slice may run. Null when none is due. */
  function searchDelay(): number | null {
    if (isPaused || !isRefilling) {
      return null;
    }
    if (isUrgent) {
      return 0;
    }
    const shownFor = performance.now() - shownAt;
    return shownFor < HANDS_OFF_UNTIL_MS
      ? Math.max(0, HANDS_OFF_FROM_MS - shownFor)
      : null;
  }

  function schedule(): void {
    clearTimeout(timer);
    const delay = searchDelay();
    if (delay !== null) {
      timer = setTimeout(searchOneSlice, delay);
    }
    if (delay !== 0) {
      save();
    }
  }

  function change(changed: Stock): void {
    const isNewOnShow = saved !== null && changed.queue[0] !== stock.queue[0];
    const {length} = changed.queue;
    stock = changed;
    isUrgent = length < (isUrgent ? RESERVE : 1);
    isRefilling = length < (isRefilling ? FULL : REFILL_BELOW);
    if (isNewOnShow) {
      shownAt = performance.now();
      save();
    }
    changes.emit();
    schedule();
  }

  function searchOneSlice(): void {
    search ??= isUrgent ? quickScramble() : steadyScramble();
    const step = runSlice(search);
    if (step.done) {
      search = null;
      change({...stock, queue: [...stock.queue, step.value]});
    } else {
      schedule();
    }
  }

  readLocal(database, STOCK)
    .catch(error => {
      onError(error);
      return STOCK.initial;
    })
    .then(stored => {
      change(stored);
      saved = stored;
    });

  return {
    stock: () => stock,
    subscribe: changes.on,
    next: () => change(movedOn(stock)),
    back: () => change(movedBack(stock)),
    resume() {
      isPaused = false;
      schedule();
      return () => {
        isPaused = true;
        shownAt = -Infinity;
        schedule();
      };
    },
  };
}
