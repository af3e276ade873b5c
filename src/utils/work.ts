import {
  unstable_LowPriority as LOW_PRIORITY,
  unstable_scheduleCallback as schedule,
} from 'scheduler';

/** Long, pure work. It yields often, with its progress from 0 to 1 when it knows it. */
export type Work<Result> = Generator<number | void, Result, void>;

export interface WorkOptions {
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** Thrown when the reader stops a job. It is not a failure, and nothing shows it. */
export class Cancelled extends Error {}

export const SLICE_MS = 10;

/** Lets the screen paint and answer touches. Unlike a timer, it also waits for whatever React has left to draw. */
export const breathe = () =>
  new Promise<void>(resolve => schedule(LOW_PRIORITY, () => resolve()));

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Cancelled();
  }
}

export async function runInSlices<Result>(
  work: Work<Result>,
  { onProgress, signal }: WorkOptions = {},
): Promise<Result> {
  let sliceEnd = performance.now() + SLICE_MS;
  let progress = 0;
  for (;;) {
    throwIfCancelled(signal);
    const step = work.next();
    if (step.done) {
      return step.value;
    }
    progress = step.value ?? progress;
    if (performance.now() >= sliceEnd) {
      onProgress?.(progress);
      await breathe();
      sliceEnd = performance.now() + SLICE_MS;
    }
  }
}

export function runAtOnce<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) {
      return step.value;
    }
  }
}
