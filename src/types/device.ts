import type { View } from 'react-native';
import type { Base64 } from './files';
import type { Day, Id, Language } from './model';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
}

export interface Lifecycle {
  /** Calls back each time the app returns to the front. */
  onForeground(listener: () => void): Unsubscribe;
}

export interface Network {
  /** True also while the state is unknown, since a call is then worth a try. */
  isOnline(): boolean;
  onChange(listener: (online: boolean) => void): Unsubscribe;
}

/** `dictation` stands for the microphone and speech recognition together. */
export type PermissionName = 'dictation' | 'notifications';

export interface Permissions {
  /** Never prompts. */
  check(name: PermissionName): Promise<'granted' | 'askable' | 'refused'>;
  /** Prompts when the system still allows it. Resolves to whether it is granted. */
  request(name: PermissionName): Promise<boolean>;
  openSettings(name: PermissionName): Promise<void>;
}

export interface Reminder {
  day: Day;
  quoteId: Id;
  at: Date;
  /** Plain text, like the body. */
  title: string;
  body: string;
}

export type ReminderTap = Pick<Reminder, 'day' | 'quoteId'>;

export interface Notifier {
  /** Leaves exactly these reminders scheduled. Android lists them under `channelName`. */
  replaceAll(reminders: Reminder[], channelName: string): Promise<void>;
  /** Also reports the tap that started the app. */
  onOpen(listener: (tap: ReminderTap) => void): Unsubscribe;
}

export type DictationFailure =
  | 'permissionRefused'
  | 'languageNotOnDevice'
  | 'unsupported'
  | 'nothingHeard'
  | 'failed';

export interface DictationListener {
  /** The whole transcript so far, not only its newest words. */
  onTranscript(text: string): void;
  /** Called once, however the listening ends. */
  onEnd(failure?: DictationFailure): void;
}

export interface Dictation {
  /** Asks for the permission when needed. Never rejects: a failure to start arrives through `onEnd`. */
  start(language: Language, listener: DictationListener): Promise<void>;
  /** The last words, and then `onEnd`, can arrive a moment after this resolves. */
  stop(): Promise<void>;
}

/** Both resolve to false when the reader is known to have cancelled, which only iOS tells. */
export interface ShareSheet {
  /** Paths are in the caches folder. The receiving app may read them after this resolves. */
  shareFiles(paths: string[], mimeType: string): Promise<boolean>;
  shareText(text: string): Promise<boolean>;
}

export interface Clipboard {
  copy(text: string): void;
}

export interface ViewCapture {
  /** A PNG of exactly this many pixels, whatever the screen's density. */
  capturePng(
    view: View,
    pixels: { width: number; height: number },
  ): Promise<Base64>;
}

export interface TimePickerProps {
  /** Local time as HH:mm. */
  value: string;
  onChange(value: string): void;
  accessibilityLabel: string;
  language: Language;
  dark: boolean;
}
