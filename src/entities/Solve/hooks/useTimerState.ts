import {useSyncExternalStore} from 'react';
import type {TimerHandle, TimerState} from '../model';

/** Renders again only when the selected value changes. */
export function useTimerState<Value>(
  timer: TimerHandle,
  select: (state: TimerState) => Value,
): Value {
  return useSyncExternalStore(timer.subscribe, () => select(timer.getState()));
}
