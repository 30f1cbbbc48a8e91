import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission as SystemPermission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  Permission,
  PermissionAnswer,
  Permissions,
} from '../shared/services';

const ANDROID_12 = 31;
const WORST_FIRST = ['unavailable', 'blocked', 'denied'] as const;

function neededFor(permission: Permission): SystemPermission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return [permission === 'microphone' ? IOS.MICROPHONE : IOS.BLUETOOTH];
  }
  if (permission === 'microphone') {
    return [ANDROID.RECORD_AUDIO];
  }
  return Platform.Version >= ANDROID_12
    ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
    : [ANDROID.ACCESS_FINE_LOCATION];
}

function worstOf(statuses: Record<string, PermissionStatus>): PermissionAnswer {
  const given = Object.values(statuses);
  return WORST_FIRST.find(refusal => given.includes(refusal)) ?? 'granted';
}

async function ask(needed: SystemPermission[]): Promise<PermissionAnswer> {
  const known = worstOf(await checkMultiple(needed));
  if (known !== 'denied') {
    return known;
  }
  const answer = worstOf(await requestMultiple(needed));
  // With Bluetooth switched off, iOS says this whatever the user chose.
  return answer === 'unavailable'
    ? worstOf(await checkMultiple(needed))
    : answer;
}

export const permissions: Permissions = {
  // Android rejects when there is no activity to show the prompt in.
  request: permission => ask(neededFor(permission)).catch(() => 'denied'),
  openSettings: () => openSettings(),
};
