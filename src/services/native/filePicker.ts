import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { FilePicker } from '../../types/files';
import { createPhoneFiles, removeIfPresent } from './files';

/** The chosen file's own name comes from another app, so it is never part of a path. */
const COPY = 'picked';

async function choose() {
  try {
    // Providers mislabel .txt, .csv and .json, so no type is ruled out.
    const [chosen] = await pick({ type: [types.allFiles] });
    return chosen;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return undefined;
    }
    throw error;
  }
}

/** Resolves to the new folder that holds the copy alone. */
async function copyToCaches(uri: string) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return decodeURIComponent(
    copy.localUri.slice('file://'.length, copy.localUri.lastIndexOf('/')),
  );
}

export const phoneFilePicker: FilePicker = {
  async pick() {
    const chosen = await choose();
    if (!chosen) {
      return undefined;
    }
    const folder = await copyToCaches(chosen.uri);
    const files = createPhoneFiles(folder);
    const [copy] = await files.list('');
    return {
      name: chosen.name ?? '',
      size: copy?.size ?? 0,
      read: range => files.read(COPY, range),
      discard: () => removeIfPresent(folder),
    };
  },
};
