import {addEventListener, configure} from '@react-native-community/netinfo';
import type {Network} from '../shared/services';

// By default the library polls a Google address to see if the internet works.
configure({reachabilityShouldRun: () => false});

export const network: Network = {
  onReconnect(listener) {
    let wasConnected: boolean | null = null;
    return addEventListener(({isConnected}) => {
      if (isConnected && wasConnected === false) {
        listener();
      }
      wasConnected = isConnected ?? wasConnected;
    });
  },
};
