import type { Notifier, Reminder, ReminderTap } from '../../src/types/device';
import { createMailbox } from '../../src/utils/mailbox';

export interface RecordingNotifier extends Notifier {
  scheduled(): Reminder[];
  /** A tap with no listener yet is the one that starts the app: it waits for the first. */
  tap(reminder: ReminderTap): void;
}

export function createRecordingNotifier(
  onChange?: (reminders: Reminder[]) => void,
): RecordingNotifier {
  const taps = createMailbox<ReminderTap>();
  let scheduled: Reminder[] = [];

  return {
    async replaceAll(reminders) {
      scheduled = [...reminders];
      onChange?.(scheduled);
    },
    onOpen: taps.subscribe,
    scheduled: () => scheduled,
    tap: ({ day, quoteId }) => taps.post({ day, quoteId }),
  };
}
