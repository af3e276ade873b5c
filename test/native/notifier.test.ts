import { createRecordingNotifier } from '../../dev/standIns/recordingNotifier';
import { createPhoneNotifier } from '../../src/services/native/notifier';
import { EventType, tray } from './models/notifee';
import { PHONES, Platform, settle } from './models/reactNative';

jest.mock('react-native', () => require('./models/reactNative'));
jest.mock('@notifee/react-native', () => require('./models/notifee'));

const reminder = (day, body = `The quote of ${day}`) => ({
  day,
  quoteId: `quote-${day}`,
  at: new Date(`${day}T08:00`),
  title: 'Your quote of the day is ready',
  body,
});
const [first, second, third] = ['01', '02', '03'].map(day =>
  reminder(`2100-01-${day}`),
);
const tapOf = ({ day, quoteId }) => ({ day, quoteId });
const shown = reminders =>
  reminders.map(({ at, title, body }) => ({ at, title, body }));

function open(where) {
  if (where === 'the stand-in') {
    const notifier = createRecordingNotifier();
    return { ...notifier, upcoming: () => shown(notifier.scheduled()) };
  }
  Platform.OS = where;
  tray.reset();
  return {
    ...createPhoneNotifier(),
    upcoming: tray.upcoming,
    tap: ({ at }, app) => tray.touch(at, app),
  };
}

describe.each(['the stand-in', ...PHONES])('reminders on %s', where => {
  let notifier;
  beforeEach(async () => {
    notifier = open(where);
    await notifier.replaceAll([first, second], 'Daily quote');
  });

  test('are exactly those of the latest plan', async () => {
    const plan = [{ ...second, body: 'Edited' }, third];
    await Promise.all([
      notifier.replaceAll([first, second, third], 'Daily quote'),
      notifier.replaceAll(plan, 'Daily quote'),
    ]);
    expect(notifier.upcoming()).toEqual(shown(plan));
    await notifier.replaceAll([], 'Daily quote');
    expect(notifier.upcoming()).toEqual([]);
  });

  test('show a quote as it was written', async () => {
    const text = '<b>1 < 2</b> &amp; «ação»\n📖 שלום 本';
    await notifier.replaceAll([reminder(first.day, text)], 'Daily quote');
    expect(notifier.upcoming()[0].body).toBe(text);
  });

  test.each(['foreground', 'background'])(
    'report taps in the %s until told to stop',
    async app => {
      const listener = jest.fn();
      const stop = notifier.onOpen(listener);
      notifier.tap(first, app);
      stop();
      notifier.tap(second, app);
      await settle();
      expect(listener.mock.calls).toEqual([[tapOf(first)]]);
    },
  );

  test('report the tap that started the app, once', async () => {
    const listener = jest.fn();
    notifier.tap(second, 'closed');
    notifier.onOpen(listener);
    await settle();
    expect(listener.mock.calls).toEqual([[tapOf(second)]]);
  });
});

test('a moment that has passed does not cost the other reminders', async () => {
  await open('ios').replaceAll([reminder('2001-01-01'), first], 'Daily quote');
  expect(tray.upcoming()).toEqual(shown([first]));
});

test("Android's one channel follows the language", async () => {
  const notifier = open('android');
  await notifier.replaceAll([first], 'Daily quote');
  await notifier.replaceAll([first], 'Cita del día');
  expect([...tray.channels.values()]).toEqual(['Cita del día']);
});

test('a delivery or a dismissal is not a tap', async () => {
  const notifier = open('android');
  const listener = jest.fn();
  await notifier.replaceAll([first], 'Daily quote');
  notifier.onOpen(listener);
  tray.touch(first.at, 'background', EventType.DELIVERED);
  tray.touch(first.at, 'foreground', EventType.DISMISSED);
  await settle();
  expect(listener).not.toHaveBeenCalled();
});
