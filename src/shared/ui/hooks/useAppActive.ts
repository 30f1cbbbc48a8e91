import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import type {Unsubscribe} from '../../lib';

const isActive = (): boolean => AppState.currentState !== 'background';

/** Calls back when the app leaves the screen and when it returns. */
export function onAppActiveChange(
  listener: (active: boolean) => void,
): Unsubscribe {
  const subscription = AppState.addEventListener('change', state =>
    listener(state !== 'background'),
  );
  return () => subscription.remove();
}

export function useAppActive(): boolean {
  return useSyncExternalStore(onAppActiveChange, isActive);
}
