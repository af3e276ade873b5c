// @notifee/react-native, with what each phone then does to a notification.
import { decodeHTML } from 'entities';
import { Platform } from './reactNative';

export const AlarmType = { SET_AND_ALLOW_WHILE_IDLE: 1, SET_EXACT: 2 };
export const AndroidStyle = { BIGTEXT: 1 };
export const EventType = { DISMISSED: 0, PRESS: 1, DELIVERED: 3 };
export const TriggerType = { TIMESTAMP: 0 };

const triggers = new Map();
const channels = new Map();
let handlers = {};
let initial = null;

const onAndroid = () => Platform.OS === 'android';

function asShown(text) {
  return onAndroid()
    ? decodeHTML(
        text.replace(/\n/g, ' ').replace(/<br>/g, '\n').replace(/<.*?>/g, ''),
      )
    : text;
}

/** Android drops, in silence, one with no channel or with an exact alarm. */
const willShow = ({ notification, trigger }) =>
  !onAndroid() ||
  (channels.has(notification.android.channelId) &&
    (!trigger.alarmManager || trigger.alarmManager.type < AlarmType.SET_EXACT));

export const tray = {
  channels,
  reset() {
    triggers.clear();
    channels.clear();
    handlers = {};
    initial = null;
  },
  upcoming: () =>
    [...triggers.values()]
      .filter(willShow)
      .map(({ notification, trigger }) => ({
        at: new Date(trigger.timestamp),
        title: asShown(notification.title),
        body: asShown(notification.body),
      }))
      .sort((a, b) => a.at - b.at),
  /** `app` is 'foreground', 'background' or 'closed'. */
  touch(at, app, type = EventType.PRESS) {
    const { notification } = [...triggers.values()].find(
      ({ trigger }) => trigger.timestamp === at.getTime(),
    );
    if (onAndroid() && !notification.android.pressAction) {
      return;
    }
    const whenClosed = onAndroid() ? 'background' : 'foreground';
    initial = app === 'closed' ? { notification } : null;
    handlers[initial ? whenClosed : app]({ type, detail: { notification } });
  },
};

export default {
  createChannel: async ({ id, name }) => channels.set(id, name),
  getTriggerNotificationIds: async () => [...triggers.keys()],
  cancelTriggerNotifications: async ids =>
    ids.forEach(id => triggers.delete(id)),
  createTriggerNotification(notification, trigger) {
    if (trigger.timestamp <= Date.now()) {
      throw new Error('The date must be in the future');
    }
    return Promise.resolve(
      triggers.set(notification.id, { notification, trigger }),
    );
  },
  async getInitialNotification() {
    const once = initial;
    initial = null;
    return once;
  },
  onForegroundEvent: handler => (handlers.foreground = handler),
  onBackgroundEvent: handler => (handlers.background = handler),
};
