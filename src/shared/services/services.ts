import type {ComponentType} from 'react';
import type {SqlStorage} from '../database';
import type {Network, TokenStore} from './account';
import type {Billing} from './billing';
import type {Bluetooth} from './bluetooth';
import type {Files} from './files';
import type {Microphone} from './microphone';
import type {Permissions} from './permissions';
import type {
  Clipboard,
  CrashReports,
  Haptics,
  KeepAwake,
  Keys,
  Speech,
  TextSharing,
  TimePickerProps,
} from './phone';
import type {ReminderScheduler} from './reminders';

/** Everything that the app needs from outside. An entry hands it in. */
export interface Services {
  /** The sync server's address. Without one the app offers no sign-in. */
  apiUrl: string | null;
  /** The phone's language tags, most wanted first. */
  preferredLanguages: readonly string[];
  storage: SqlStorage;
  speech: Speech;
  haptics: Haptics;
  keepAwake: KeepAwake;
  clipboard: Clipboard;
  textSharing: TextSharing;
  files: Files;
  bluetooth: Bluetooth;
  microphone: Microphone;
  permissions: Permissions;
  tokens: TokenStore;
  network: Network;
  crashReports: CrashReports;
  TimePicker: ComponentType<TimePickerProps>;
  keys?: Keys;
  reminders?: ReminderScheduler;
  billing?: Billing;
}
