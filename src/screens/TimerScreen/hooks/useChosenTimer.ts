import {useSettings} from '../../../entities/Settings';
import type {TimerHandle} from '../../../entities/Solve/model';
import {useTimer} from '../../../features/Timing';

/** A timer with the input and the rules that the user chose. */
export function useChosenTimer(locked: boolean = false): TimerHandle {
  const {inputSource, inspection, holdMs} = useSettings();
  return useTimer({source: inputSource, inspection, holdMs, locked});
}
