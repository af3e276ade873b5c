import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { getLocales } from 'react-native-localize';
import { createOpenLibrary } from '../../api/openLibrary';
import { createShareServer } from '../../api/shareServer';
import type { Platform } from '../../types/platform';
import { createPhoneDictation } from './dictation';
import { phoneFilePicker } from './filePicker';
import { createPhoneFiles } from './files';
import { phoneLifecycle } from './lifecycle';
import { createPhoneNetwork } from './network';
import { createPhoneNotifier } from './notifier';
import { createPhonePermissions } from './permissions';
import { PhoneTimePicker } from './PhoneTimePicker';
import { phonePhotoPicker } from './photoPicker';
import { createPhoneShareSheet } from './shareSheet';
import { phoneViewCapture } from './viewCapture';

export function createPhonePlatform(shareServerUrl?: string): Platform {
  const caches = createPhoneFiles(CachesDirectoryPath);
  const permissions = createPhonePermissions();
  const deviceLanguages = getLocales().map(locale => locale.languageTag);

  return {
    documents: createPhoneFiles(DocumentDirectoryPath),
    caches,
    // The default store is the one that the library keeps out of iCloud.
    keyValues: AsyncStorage,
    clock: { now: () => new Date() },
    lifecycle: phoneLifecycle,
    network: createPhoneNetwork(),
    permissions,
    notifier: createPhoneNotifier(),
    dictation: createPhoneDictation(permissions, deviceLanguages),
    shareSheet: createPhoneShareSheet(caches),
    clipboard: { copy: text => Clipboard.setString(text) },
    filePicker: phoneFilePicker,
    photoPicker: phonePhotoPicker,
    viewCapture: phoneViewCapture,
    TimePicker: PhoneTimePicker,
    deviceLanguages,
    coverSource: createOpenLibrary(),
    shareBackend: shareServerUrl
      ? createShareServer(shareServerUrl)
      : undefined,
  };
}
