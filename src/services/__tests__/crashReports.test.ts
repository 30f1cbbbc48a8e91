import {getApps} from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import {createCrashReports} from '../crashReports';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

function reportWith(apps) {
  jest.clearAllMocks();
  getApps.mockReturnValue(apps);
  const reports = createCrashReports();
  reports.setUser(null);
  reports.record('disk full');
}

test("leaves Crashlytics alone without Firebase's config", () => {
  reportWith([]);
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('hands Crashlytics the string and the Error that it insists on', () => {
  reportWith([{name: '[DEFAULT]'}]);
  expect(setUserId).toHaveBeenCalledWith('crashlytics', '');
  expect(recordError).toHaveBeenCalledWith(
    'crashlytics',
    new Error('disk full'),
  );
});
