import {useEffect, useEffectEvent} from 'react';

/** Calls back once `active` has been true for `delayMs`. */
export function useTimeout(
  active: boolean,
  delayMs: number,
  callback: () => void,
): void {
  const onTime = useEffectEvent(callback);
  useEffect(() => {
    if (active) {
      const timeout = setTimeout(() => onTime(), delayMs);
      return () => clearTimeout(timeout);
    }
  }, [active, delayMs]);
}
