import type { Base64 } from '../types/files';
import type { Platform } from '../types/platform';
import { throwIfCancelled, type WorkOptions } from '../utils/work';

const FOLDER = 'images';

/** Draws and writes one image at a time, and resolves to the step that shares them all. */
export async function prepareImages(
  {
    caches,
    shareSheet,
    clock,
  }: Pick<Platform, 'caches' | 'shareSheet' | 'clock'>,
  count: number,
  draw: (index: number) => Promise<Base64>,
  { onProgress, signal }: WorkOptions = {},
) {
  // The last images stay until now, since the app that received them may read them late.
  await caches.remove(FOLDER);
  await caches.makeFolder(FOLDER);
  // A name that was used before can bring up the receiving app's old thumbnail.
  const name = `frasario-${clock.now().getTime().toString(36)}`;
  const paths: string[] = [];
  for (let index = 0; index < count; index++) {
    const number = String(index + 1).padStart(String(count).length, '0');
    const path = `${FOLDER}/${name}-${number}.png`;
    await caches.write(path, await draw(index));
    paths.push(path);
    throwIfCancelled(signal);
    onProgress?.(paths.length / count);
  }
  return () => shareSheet.shareFiles(paths, 'image/png');
}
