import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '../../types/device';

const forDictation = () =>
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
    : [PERMISSIONS.ANDROID.RECORD_AUDIO];

async function statusesOf(name: PermissionName): Promise<PermissionStatus[]> {
  return name === 'dictation'
    ? Object.values(await checkMultiple(forDictation()))
    : [(await checkNotifications()).status];
}

async function askFor(name: PermissionName): Promise<PermissionStatus[]> {
  return name === 'dictation'
    ? Object.values(await requestMultiple(forDictation()))
    : [(await requestNotifications(['alert', 'sound'])).status];
}

const isGranted = (status: PermissionStatus) => status === 'granted';
const isFinal = (status: PermissionStatus) =>
  status === 'blocked' || status === 'unavailable';

export function createPhonePermissions(): Permissions {
  // Android tells a refusal from "not asked yet" only in its answer to a request.
  const asked = new Set<PermissionName>();

  return {
    async check(name) {
      const statuses = await statusesOf(name);
      if (statuses.every(isGranted)) {
        return 'granted';
      }
      return asked.has(name) || statuses.some(isFinal) ? 'refused' : 'askable';
    },
    async request(name) {
      const statuses = await askFor(name);
      asked.add(name);
      return statuses.every(isGranted);
    },
    openSettings: name =>
      openSettings(name === 'notifications' ? 'notifications' : 'application'),
  };
}
