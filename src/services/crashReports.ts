import {getApps} from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import type {CrashReports} from '../shared/services';

/** Also starts catching uncaught errors. A build without Firebase's config reports nothing. */
export function createCrashReports(): CrashReports {
  if (getApps().length === 0) {
    return {setUser: () => undefined, record: () => undefined};
  }
  const crashlytics = getCrashlytics();
  return {
    setUser(userId) {
      setUserId(crashlytics, userId ?? '');
    },
    record(error) {
      recordError(
        crashlytics,
        error instanceof Error ? error : new Error(String(error)),
      );
    },
  };
}
