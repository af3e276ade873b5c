import { createSwitchablePermissions } from '../../dev/standIns/switchablePermissions';
import { createPhonePermissions } from '../../src/services/native/permissions';
import { openSettings, PERMISSIONS, system } from './models/permissions';
import { PHONES, Platform } from './models/reactNative';

jest.mock('react-native', () => require('./models/reactNative'));
jest.mock('react-native-permissions', () => require('./models/permissions'));

function open(where, allows) {
  if (where === 'the stand-in') {
    const choice = allows() ? 'willGrant' : 'willRefuse';
    return createSwitchablePermissions({
      dictation: choice,
      notifications: choice,
    });
  }
  Platform.OS = where;
  Object.assign(system, { statuses: {}, allows });
  return {
    ...createPhonePermissions(),
    set: (_name, status) =>
      Object.keys(system.statuses).forEach(
        key => (system.statuses[key] = status),
      ),
  };
}

describe.each(['the stand-in', ...PHONES])('on %s', where => {
  describe.each(['dictation', 'notifications'])('permission for %s', name => {
    test('is askable until it is granted', async () => {
      const permissions = open(where, () => true);
      expect(await permissions.check(name)).toBe('askable');
      expect(await permissions.request(name)).toBe(true);
      expect(await permissions.check(name)).toBe('granted');
    });

    test("stays refused until it is changed in the system's settings", async () => {
      const permissions = open(where, () => false);
      expect(await permissions.request(name)).toBe(false);
      expect(await permissions.check(name)).toBe('refused');
      permissions.set(name, 'granted');
      expect(await permissions.check(name)).toBe('granted');
    });
  });
});

test('on iOS the microphone alone is not enough, also after a restart', async () => {
  const permissions = open(
    'ios',
    asked => asked === PERMISSIONS.IOS.MICROPHONE,
  );
  expect(await permissions.request('dictation')).toBe(false);
  expect(await createPhonePermissions().check('dictation')).toBe('refused');
});

test('each permission leads to its own page of the settings', async () => {
  await createPhonePermissions().openSettings('notifications');
  await createPhonePermissions().openSettings('dictation');
  expect(openSettings.mock.calls).toEqual([['notifications'], ['application']]);
});
