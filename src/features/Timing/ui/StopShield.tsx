import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Portal} from 'react-native-paper';
import {BOUNCE_MS, type TimerState} from '../../../entities/Solve/model';
import {TouchSurface, type Touches} from '../../../shared/ui';

interface Props {
  state: TimerState;
  touches: Touches;
}

/**
 * For a moment after the stop the whole screen is still the pad, so that a
 * second hand presses none of the buttons that have just appeared.
 */
export function StopShield({state, touches}: Props): ReactElement | null {
  const {stoppedAt} = state;
  const touched = state.touch !== 'none';
  const [settledStop, setSettledStop] = useState(stoppedAt);
  const raised = settledStop !== stoppedAt;

  useEffect(() => {
    if (!raised || touched) {
      return undefined;
    }
    const sinceStop = Math.max(0, performance.now() - stoppedAt);
    const timeout = setTimeout(
      () => setSettledStop(stoppedAt),
      BOUNCE_MS - sinceStop,
    );
    return () => clearTimeout(timeout);
  }, [raised, stoppedAt, touched]);

  return raised ? (
    <Portal>
      <TouchSurface aria-hidden style={StyleSheet.absoluteFill} {...touches} />
    </Portal>
  ) : null;
}
