import {clipboard} from '../../src/services/clipboard';
import {keepAwake} from '../../src/services/keepAwake';
import type {PermissionAnswer, Services} from '../../src/shared/services';
import {createLocalBilling} from '../localBilling';
import {browserFiles} from './files';
import {browserKeys} from './keys';
import {createBrowserReminders} from './reminders';
import {createBrowserSpeech} from './speech';
import {browserStorage} from './storage';
import {TimePicker} from './TimePicker';

/**
 * The phone's services as a browser can give them. Entries in localStorage
 * steer them: `apiUrl`, `permission.microphone` and `permission.bluetooth`.
 */
export function createBrowserServices(
  devices: Pick<Services, 'bluetooth' | 'microphone'>,
): Services {
  return {
    ...devices,
    apiUrl:
      localStorage.getItem('apiUrl') || process.env.EXPO_PUBLIC_API_URL || null,
    preferredLanguages: navigator.languages,
    storage: browserStorage,
    speech: createBrowserSpeech(),
    haptics: {tick: () => undefined},
    keepAwake,
    clipboard,
    textSharing: {share: clipboard.write},
    files: browserFiles,
    TimePicker,
    keys: browserKeys,
    permissions: {
      request: async name =>
        (localStorage.getItem(`permission.${name}`) ??
          'granted') as PermissionAnswer,
      async openSettings() {
        localStorage.removeItem('permission.microphone');
        localStorage.removeItem('permission.bluetooth');
      },
    },
    tokens: {
      read: async () => JSON.parse(localStorage.getItem('tokens') ?? 'null'),
      write: async tokens =>
        localStorage.setItem('tokens', JSON.stringify(tokens)),
      clear: async () => localStorage.removeItem('tokens'),
    },
    network: {
      onReconnect(listener) {
        window.addEventListener('online', listener);
        return () => window.removeEventListener('online', listener);
      },
    },
    crashReports: {
      setUser: () => undefined,
      record: error => console.warn(error),
    },
    reminders: createBrowserReminders(),
    billing: createLocalBilling(async () =>
      // eslint-disable-next-line no-alert
      window.confirm('Pretend store: buy Turnsplit Premium for nothing?'),
    ),
  };
}
