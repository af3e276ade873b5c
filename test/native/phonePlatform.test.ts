import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import Share from 'react-native-share';
import { createPhonePlatform } from '../../src/services/native/phonePlatform';
import { AppState, PHONES, PixelRatio, Platform } from './models/reactNative';

jest.mock('react-native', () => require('./models/reactNative'));
jest.mock('@notifee/react-native', () => require('./models/notifee'));
jest.mock('@react-native-voice/voice', () => require('./models/voice'));
jest.mock('react-native-permissions', () => require('./models/permissions'));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
  DocumentDirectoryPath: '/Documents',
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }],
  uses24HourClock: () => true,
}));
jest.mock('@react-native-community/netinfo', () => ({
  // Configuring drops the listeners, and the first listener starts the polling.
  configure(configuration) {
    Object.assign(this, configuration, { listener: undefined });
  },
  addEventListener(listener) {
    this.polls = this.reachabilityShouldRun?.() ?? true;
    this.listener = listener;
  },
}));
jest.mock('react-native-view-shot', () => ({
  async captureRef(_view, { width, height, format, result }) {
    const phone = require('./models/reactNative');
    const scale = phone.Platform.OS === 'ios' ? phone.PixelRatio.get() : 1;
    return `${result} ${format} ${width * scale}x${height * scale}`;
  },
}));

function open(phone, shareServerUrl?) {
  Platform.OS = phone;
  return createPhonePlatform(shareServerUrl);
}

test('a build has a share backend only when it is given an address', () => {
  expect(open('ios', '').shareBackend).toBeUndefined();
  expect(open('ios', 'https://share.example').shareBackend.pageUrl('a')).toBe(
    'https://share.example/shares/a',
  );
});

test("the phone's languages come in its order", () => {
  expect(open('ios').deviceLanguages).toEqual(['pt-BR', 'en-US']);
});

test('the network is followed without polling, and unknown counts as online', () => {
  const { network } = open('ios');
  const changes = [];
  network.onChange(online => changes.push(online));
  expect([network.isOnline(), NetInfo.polls]).toEqual([true, false]);
  for (const isConnected of [null, true, false, false, null]) {
    NetInfo.listener({ isConnected, isInternetReachable: false });
  }
  expect(changes).toEqual([false, true]);
});

test('only a return to the front is reported', () => {
  const listener = jest.fn();
  const stop = open('ios').lifecycle.onForeground(listener);
  ['inactive', 'background', 'active'].forEach(AppState.become);
  stop();
  AppState.become('active');
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', 2],
  ['ios', 3],
  ['android', 2.625],
])(
  'a capture on %s at density %d has the pixels asked for',
  async (phone, density) => {
    PixelRatio.density = density;
    const pixels = { width: 1080, height: 1350 };
    expect(await open(phone).viewCapture.capturePng({}, pixels)).toBe(
      'base64 png 1080x1350',
    );
  },
);

describe('the share sheet', () => {
  const answer = success =>
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel && !success) {
        throw new Error('User did not share');
      }
      return { success };
    });

  test.each([
    [['1.png'], { url: 'file:///Caches/1.png' }],
    [
      ['1.png', '2.png'],
      { urls: ['file:///Caches/1.png', 'file:///Caches/2.png'] },
    ],
  ])('sends %j from the caches', async (paths, files) => {
    answer(true);
    expect(await open('ios').shareSheet.shareFiles(paths, 'image/png')).toBe(
      true,
    );
    expect(Share.open.mock.lastCall[0]).toMatchObject({
      ...files,
      type: 'image/png',
    });
  });

  test('believes "cancelled" only from iOS', async () => {
    answer(false);
    expect(await open('ios').shareSheet.shareText('a link')).toBe(false);
    expect(await open('android').shareSheet.shareText('a link')).toBe(true);
  });
});

test.each(PHONES)('the time picker of %s speaks HH:mm', phone => {
  const onChange = jest.fn();
  const { props } = open(phone).TimePicker({
    value: '21:30',
    onChange,
    language: 'en',
    accessibilityLabel: 'Time',
  });
  props.onPress?.();
  const picker =
    phone === 'ios' ? props : DateTimePickerAndroid.open.mock.lastCall[0];
  picker.onValueChange({}, new Date(2030, 0, 15, 0, 5));
  expect(props.accessibilityLabel).toBe('Time');
  expect([picker.value.getHours(), picker.value.getMinutes()]).toEqual([
    21, 30,
  ]);
  expect(onChange).toHaveBeenCalledWith('00:05');
});
