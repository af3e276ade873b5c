import type { Clipboard, ShareSheet } from '../../../src/types/device';
import type { FileSystem } from '../../../src/types/files';

/** `onCopy` hears the text even when the browser refuses the page its clipboard. */
export function createBrowserClipboard(
  onCopy: (text: string) => void,
): Clipboard {
  return {
    copy(text) {
      onCopy(text);
      navigator.clipboard?.writeText(text).catch(() => {});
    },
  };
}

/** Downloads files and copies text. */
export function createBrowserShareSheet(
  caches: FileSystem,
  clipboard: Clipboard,
): ShareSheet {
  return {
    async shareFiles(paths) {
      for (const path of paths) {
        // Rejects for a missing file, as the phone's sheet does.
        await caches.read(path, { start: 0, length: 1 });
        const link = document.createElement('a');
        link.href = caches.uri(path);
        link.download = path.slice(path.lastIndexOf('/') + 1);
        link.click();
      }
      return true;
    },
    async shareText(text) {
      clipboard.copy(text);
      return true;
    },
  };
}
