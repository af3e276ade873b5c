import { breathe, SLICE_MS, throwIfCancelled, type WorkOptions } from './work';

/** Awaited between the parts of a long file job, with the job's progress from 0 to 1. */
export type Pace = (fraction: number) => Promise<void>;

export function createPace({ onProgress, signal }: WorkOptions = {}): Pace {
  let lastBreath = performance.now();
  return async fraction => {
    onProgress?.(fraction);
    if (performance.now() - lastBreath >= SLICE_MS) {
      await breathe();
      lastBreath = performance.now();
    }
    throwIfCancelled(signal);
  };
}

/** The options for one stage of a job, which fills the progress bar between two marks. */
export function stage(
  { onProgress, signal }: WorkOptions,
  from: number,
  to: number,
): WorkOptions {
  return {
    signal,
    onProgress: fraction => onProgress?.(from + (to - from) * fraction),
  };
}
