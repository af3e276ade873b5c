import type { Notifier, Reminder } from '../../src/types/device';

export type Tap = Pick<Reminder, 'day' | 'quoteId'>;

export interface RecordingNotifier extends Notifier {
  scheduled(): Reminder[];
  /** A tap with no listener yet is the one that starts the app: it waits for the first. */
  tap(reminder: Tap): void;
}

export function createRecordingNotifier(
  onChange?: (reminders: Reminder[]) => void,
): RecordingNotifier {
  const listeners = new Set<(tap: Tap) => void>();
  let scheduled: Reminder[] = [];
  let waiting: Tap | undefined;

  function deliver() {
    const tap = waiting;
    if (tap && listeners.size > 0) {
      waiting = undefined;
      listeners.forEach(listener => listener(tap));
    }
  }

  return {
    async replaceAll(reminders) {
      scheduled = [...reminders];
      onChange?.(scheduled);
    },
    onOpen(listener) {
      listeners.add(listener);
      Promise.resolve().then(deliver);
      return () => {
        listeners.delete(listener);
      };
    },
    scheduled: () => scheduled,
    tap({ day, quoteId }) {
      waiting = { day, quoteId };
      deliver();
    },
  };
}
