import { usePlatform } from '../context/PlatformContext';
import { useRun } from './useRun';
import type { PickedFile } from '../types/files';

/** Lets the reader pick a file for a job, and discards the app's copy however the job ends. */
export function usePickFile() {
  const { filePicker } = usePlatform();
  const run = useRun();

  return async (job: (file: PickedFile) => Promise<unknown>) => {
    const file = await run(() => filePicker.pick());
    if (file) {
      // A copy that can't be removed lies in the caches, which the system clears.
      await job(file).finally(() => file.discard().catch(() => {}));
    }
  };
}
