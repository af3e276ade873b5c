import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareSheet } from '../../types/device';
import type { FileSystem } from '../../types/files';

async function open(options: ShareOptions) {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  // Android passes on the receiving app's result, and most say "cancelled" after a good share.
  return success || Platform.OS === 'android';
}

export function createPhoneShareSheet(caches: FileSystem): ShareSheet {
  return {
    shareFiles(paths, type) {
      const urls = paths.map(caches.uri);
      // Android offers a list of files to fewer apps than a single one.
      return open(urls.length === 1 ? { url: urls[0], type } : { urls, type });
    },
    shareText: message => open({ message }),
  };
}
