import {useEffect, useState, useSyncExternalStore} from 'react';
import {useRuntime} from '../../../shared/api';
import {createScrambleSupply} from '../model';

export interface Scrambles {
  /** Null until the stock is read, or while an empty one is being filled. */
  scramble: string | null;
  next(): void;
  back(): void;
  canGoBack: boolean;
}

/** Nothing is searched for while `paused`. */
export function useScrambles({paused}: {paused: boolean}): Scrambles {
  const {profiles, services} = useRuntime();
  const [{stock, subscribe, next, back, resume}] = useState(() =>
    createScrambleSupply(profiles.device, error =>
      services.crashReports.record(error),
    ),
  );
  useEffect(() => (paused ? undefined : resume()), [paused, resume]);

  const scramble = useSyncExternalStore(
    subscribe,
    () => stock().queue[0] ?? null,
  );
  const canGoBack = useSyncExternalStore(
    subscribe,
    () => stock().previous !== null,
  );
  return {scramble, next, back, canGoBack};
}
