import type {Unsubscribe} from '../lib';

export type RadioState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface Bluetooth {
  /** Calls back at once with the present state, then on each change. */
  watchRadio(listener: (state: RadioState) => void): Unsubscribe;
}
