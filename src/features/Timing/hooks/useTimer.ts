import {useState, useSyncExternalStore} from 'react';
import {
  createTimer,
  type TimerHandle,
  type TimerRules,
  type TimerState,
} from '../../../entities/Solve/model';

/** A timer that lives as long as the component, and follows `rules`. */
export function useTimer(rules: TimerRules): TimerHandle {
  const [timer] = useState(() => createTimer(rules));
  timer.setRules(rules);
  return timer;
}

/** Renders again only when the selected value changes. */
export function useTimerState<Value>(
  timer: TimerHandle,
  select: (state: TimerState) => Value,
): Value {
  return useSyncExternalStore(timer.subscribe, () => select(timer.getState()));
}
