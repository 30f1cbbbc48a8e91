import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BOUNCE_MS, type TimerHandle} from '../../../entities/Solve/model';
import {useServices} from '../../../shared/api';

/** The space bar is a finger, any key stops, and Escape leaves an inspection. */
export function useTimerKeys(timer: TimerHandle): void {
  const {keys} = useServices();

  useFocusEffect(
    useCallback(() => {
      // A hand that slaps the keyboard can hit the space bar after another key.
      let slappedAt = -Infinity;

      return keys?.listen(({key, down, at}) => {
        if (!down) {
          if (key === 'space') {
            timer.send({type: 'release', at});
          }
        } else if (key === 'space' && at - slappedAt >= BOUNCE_MS) {
          // A key that came up in another window was never reported.
          timer.send({type: 'touchCancelled'});
          timer.send({type: 'press', at});
        } else if (key === 'activate' || timer.getState().phase === 'running') {
          slappedAt = at;
          timer.send({type: 'activate', at});
        } else if (key === 'escape') {
          timer.send({type: 'cancel', at});
        }
      });
    }, [keys, timer]),
  );
}
