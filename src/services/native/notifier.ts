import notifee, {
  AlarmType,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { escapeText } from 'entities/escape';
import { Platform } from 'react-native';
import type { Notifier, Reminder, ReminderTap } from '../../types/device';
import { createMailbox } from '../../utils/mailbox';
import { createQueue } from '../../utils/queue';

const CHANNEL = 'daily-quote';

/** Android reads a notification's texts as HTML. */
const asShown = (text: string) =>
  Platform.OS === 'android' ? escapeText(text).replace(/\n/g, '<br>') : text;

/** The day is the id, so scheduling a day again replaces its reminder. */
function schedule({ day, quoteId, at, title, body }: Reminder) {
  return notifee.createTriggerNotification(
    {
      id: day,
      title: asShown(title),
      body: asShown(body),
      data: { day, quoteId, at: at.toISOString() },
      android: {
        channelId: CHANNEL,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        ...(body && {
          style: { type: AndroidStyle.BIGTEXT, text: asShown(body) },
        }),
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at.getTime(),
      // Inexact, so it needs no permission, yet it wakes a dozing phone.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function replaceAll(reminders: Reminder[], channelName: string) {
  // By id: cancelling all at once on Android clears its records late, new ones included.
  const days = new Set(reminders.filter(isAhead).map(({ day }) => day));
  const scheduled = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(
    scheduled.filter(id => !days.has(id)),
  );

  if (days.size > 0) {
    await notifee.createChannel({ id: CHANNEL, name: channelName });
  }
  for (const reminder of reminders) {
    if (isAhead(reminder)) {
      await schedule(reminder);
    }
  }
}

/** The library throws for a moment that has passed. */
function isAhead({ at }: Reminder) {
  return at.getTime() > Date.now();
}

/** Call it as the bundle loads: Android wakes the app for background events without any screen. */
export function createPhoneNotifier(): Notifier {
  const inTurn = createQueue();
  const taps = createMailbox<ReminderTap>();
  let lastTapped: unknown;

  function report(notification: Notification | undefined) {
    const { day, quoteId, at } = notification?.data ?? {};
    // The tap that starts the app can arrive as an event and as the initial notification.
    if (
      typeof day === 'string' &&
      typeof quoteId === 'string' &&
      at !== lastTapped
    ) {
      lastTapped = at;
      taps.post({ day, quoteId });
    }
  }

  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      report(detail.notification);
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return {
    replaceAll: (reminders, channelName) =>
      inTurn(() => replaceAll(reminders, channelName)),
    onOpen(listener) {
      notifee.getInitialNotification().then(
        initial => report(initial?.notification),
        // The app then opens on Home, which shows the same quote.
        () => {},
      );
      return taps.subscribe(listener);
    },
  };
}
