// Hermes has neither Intl.PluralRules nor crypto.getRandomValues.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import {Config} from 'react-native-config';
import {getLocales} from 'react-native-localize';
import type {Services} from '../shared/services';
import {createBluetooth} from './bluetooth';
import {clipboard} from './clipboard';
import {createCrashReports} from './crashReports';
import {files} from './files';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {createMicrophone} from './microphone';
import {network} from './network';
import {permissions} from './permissions';
import {speech} from './speech';
import {sqliteStorage} from './sqlite';
import {textSharing} from './textSharing';
import {TimePicker} from './TimePicker';
import {tokens} from './tokens';

export function createPhoneServices(): Services {
  return {
    crashReports: createCrashReports(),
    apiUrl: Config.API_URL || null,
    preferredLanguages: getLocales().map(locale => locale.languageTag),
    storage: sqliteStorage,
    bluetooth: createBluetooth(),
    microphone: createMicrophone(),
    speech,
    haptics,
    keepAwake,
    clipboard,
    textSharing,
    files,
    permissions,
    tokens,
    network,
    TimePicker,
  };
}
