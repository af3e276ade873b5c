// react-native-permissions, whose check never answers "blocked" on Android.
import { Platform } from './reactNative';

export const PERMISSIONS = {
  IOS: { MICROPHONE: 'ios.microphone', SPEECH_RECOGNITION: 'ios.speech' },
  ANDROID: { RECORD_AUDIO: 'android.microphone' },
};

export const system = { statuses: {}, allows: _permission => true };

function check(permission) {
  const status = system.statuses[permission] ?? 'denied';
  if (!permission.startsWith(Platform.OS)) {
    return 'unavailable';
  }
  return Platform.OS === 'android' && status === 'blocked' ? 'denied' : status;
}

function request(permission) {
  system.statuses[permission] ??= system.allows(permission)
    ? 'granted'
    : 'blocked';
  return check(permission) === 'unavailable'
    ? 'unavailable'
    : system.statuses[permission];
}

const forEach = answer => async permissions =>
  Object.fromEntries(permissions.map(name => [name, answer(name)]));
const forNotifications = answer => async () => ({
  status: answer(`${Platform.OS}.notifications`),
});

export const checkMultiple = forEach(check);
export const requestMultiple = forEach(request);
export const checkNotifications = forNotifications(check);
export const requestNotifications = forNotifications(request);
export const openSettings = jest.fn(async () => {});
