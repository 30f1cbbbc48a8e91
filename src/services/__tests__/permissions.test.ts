import {Platform} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import {permissions} from '../permissions';

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const {ANDROID, IOS} = PERMISSIONS;

beforeEach(() => {
  checkMultiple.mockReset().mockResolvedValue({first: 'denied'});
  requestMultiple.mockReset().mockResolvedValue({first: 'granted'});
});

test.each([
  [
    'bluetooth',
    'android',
    31,
    [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT],
  ],
  ['bluetooth', 'android', 30, [ANDROID.ACCESS_FINE_LOCATION]],
  ['bluetooth', 'ios', '18.0', [IOS.BLUETOOTH]],
  ['microphone', 'android', 36, [ANDROID.RECORD_AUDIO]],
  ['microphone', 'ios', '18.0', [IOS.MICROPHONE]],
])('asks for %s on %s %s', async (permission, OS, Version, needed) => {
  Object.assign(Platform, {OS, Version});
  expect(await permissions.request(permission)).toBe('granted');
  expect(requestMultiple).toHaveBeenCalledWith(needed);
});

test('shows no prompt for what is already granted', async () => {
  checkMultiple.mockResolvedValue({first: 'granted'});
  expect(await permissions.request('microphone')).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('gives the worst of several answers', async () => {
  requestMultiple.mockResolvedValue({first: 'granted', second: 'blocked'});
  expect(await permissions.request('bluetooth')).toBe('blocked');
});

test('a radio that is off does not hide a grant', async () => {
  checkMultiple
    .mockResolvedValueOnce({first: 'denied'})
    .mockResolvedValueOnce({first: 'granted'});
  requestMultiple.mockResolvedValue({first: 'unavailable'});
  expect(await permissions.request('bluetooth')).toBe('granted');
});

test('a prompt that cannot be shown is a denial', async () => {
  requestMultiple.mockRejectedValue(new Error('E_INVALID_ACTIVITY'));
  expect(await permissions.request('microphone')).toBe('denied');
});
