import {useSyncExternalStore} from 'react';
import {localDateOf, type LocalDate, type Unsubscribe} from '../../lib';
import {onAppActiveChange} from './useAppActive';

// Polled, because no event tells of a new time zone or a changed clock.
function watchDate(onChange: () => void): Unsubscribe {
  const poll = setInterval(onChange, 5000);
  const stopListening = onAppActiveChange(onChange);
  return () => {
    clearInterval(poll);
    stopListening();
  };
}

/** The local date, kept right across midnight and travel. */
export function useToday(): LocalDate {
  return useSyncExternalStore(watchDate, () => localDateOf(Date.now()));
}
