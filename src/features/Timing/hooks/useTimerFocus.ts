import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useLayoutEffect} from 'react';
import {
  BackHandler,
  Platform,
  type NativeEventSubscription,
} from 'react-native';
import {useDispatch} from 'react-redux';
import type {TimerHandle} from '../../../entities/Solve/model';
import {timerBusyChanged} from '../../../entities/Timer';
import {useServices} from '../../../shared/api';
import {onAppActiveChange} from '../../../shared/ui';

/** Going back leaves an inspection, but never throws a solve away. */
function takeBackGesture(timer: TimerHandle): NativeEventSubscription {
  return BackHandler.addEventListener('hardwareBackPress', () => {
    if (timer.getState().phase === 'inspecting') {
      timer.send({type: 'cancel', at: performance.now()});
    }
    return true;
  });
}

/** Gives an attempt the phone to itself, and tells the timer when it loses it. */
export function useTimerFocus(timer: TimerHandle, busy: boolean): void {
  const dispatch = useDispatch();
  const {keepAwake} = useServices();

  useLayoutEffect(() => {
    if (!busy) {
      return undefined;
    }
    dispatch(timerBusyChanged(true));
    const letSleep = keepAwake.hold();
    const back = Platform.OS === 'android' ? takeBackGesture(timer) : null;
    return () => {
      back?.remove();
      letSleep();
      dispatch(timerBusyChanged(false));
    };
  }, [busy, timer, dispatch, keepAwake]);

  useFocusEffect(
    useCallback(() => {
      const leave = (): void =>
        timer.send({type: 'backgrounded', at: performance.now()});
      const stopListening = onAppActiveChange(active => active || leave());
      return () => {
        stopListening();
        leave();
      };
    }, [timer]),
  );
}
