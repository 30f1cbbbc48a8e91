import {getStringAsync, setStringAsync} from 'expo-clipboard';
import type {Clipboard} from '../shared/services';

export const clipboard: Clipboard = {
  read: () => getStringAsync(),
  async write(text) {
    await setStringAsync(text);
  },
};
