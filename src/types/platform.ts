import type { ComponentType } from 'react';
import type { CoverSource } from './covers';
import type {
  Clipboard,
  Clock,
  Dictation,
  Lifecycle,
  Network,
  Notifier,
  Permissions,
  ShareSheet,
  TimePickerProps,
  ViewCapture,
} from './device';
import type {
  FilePicker,
  FileSystem,
  KeyValueStore,
  PhotoPicker,
} from './files';
import type { ShareBackend } from './shareBackend';

/** All that the app needs from the outside. An entry point builds one and hands it to `App`. */
export interface Platform {
  documents: FileSystem;
  caches: FileSystem;
  keyValues: KeyValueStore;
  clock: Clock;
  lifecycle: Lifecycle;
  network: Network;
  permissions: Permissions;
  notifier: Notifier;
  dictation: Dictation;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  filePicker: FilePicker;
  photoPicker: PhotoPicker;
  viewCapture: ViewCapture;
  TimePicker: ComponentType<TimePickerProps>;
  /** BCP 47 tags, the most preferred first. */
  deviceLanguages: readonly string[];
  coverSource: CoverSource;
  /** Missing in a build that was given no share server. */
  shareBackend?: ShareBackend;
}
