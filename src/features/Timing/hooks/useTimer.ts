import {useState} from 'react';
import {
  createTimer,
  type TimerHandle,
  type TimerRules,
} from '../../../entities/Solve/model';

/** A timer that lives as long as the component, and follows `rules`. */
export function useTimer(rules: TimerRules): TimerHandle {
  const [timer] = useState(() => createTimer(rules));
  timer.setRules(rules);
  return timer;
}
