import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppActive} from '../../../shared/ui';
import {useConnection, useCubeStatus} from './useConnection';

/** Whether a cube is connected. Reconnects to the last while the screen is in view. */
export function useCubeConnected(): boolean {
  const connection = useConnection();
  const isFocused = useIsFocused();
  const isInView = useAppActive() && isFocused;
  useEffect(
    () => (isInView ? connection.keepConnected() : undefined),
    [connection, isInView],
  );
  return useCubeStatus('phase') === 'connected';
}
