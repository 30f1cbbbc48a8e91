import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import type {TimerHandle} from '../../../entities/Solve/model';
import {useServices} from '../../../shared/api';

/** The space bar is a finger, any key stops, and Escape leaves an inspection. */
export function useTimerKeys(timer: TimerHandle, enabled: boolean): void {
  const {keys} = useServices();

  useFocusEffect(
    useCallback(() => {
      return keys?.listen(({key, down, at}) => {
        if (!down) {
          if (key === 'space') {
            timer.send({type: 'release', at});
          }
        } else if (!enabled) {
          return;
        } else if (key === 'space') {
          // A key that came up in another window was never reported.
          timer.send({type: 'touchCancelled'});
          timer.send({type: 'press', at});
        } else if (key === 'activate' || timer.getState().phase === 'running') {
          timer.send({type: 'activate', at});
        } else if (key === 'escape') {
          timer.send({type: 'cancel', at});
        }
      });
    }, [keys, timer, enabled]),
  );
}
