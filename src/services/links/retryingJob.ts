import { ShareError } from '../../types/shareBackend';

/** Edits made within this time go out together. */
export const PAUSE_MS = 1_000;
const FIRST_REST_MS = 2_000;
const LONGEST_REST_MS = 300_000;

/** `resting` means that the last turn failed, and it is too early to try the server again. */
type Turn = (resting: boolean) => Promise<void>;

export interface RetryingJob {
  runSoon(): void;
  /** Also ends a rest. */
  runNow(): void;
  stop(): void;
}

/** Runs one turn at a time. A turn that rejects is tried again, after ever longer rests. */
export function createRetryingJob(
  prepare: (stopped: AbortSignal) => Turn,
): RetryingJob {
  const stopper = new AbortController();
  const { signal } = stopper;
  const takeTurn = prepare(signal);
  let pause: ReturnType<typeof setTimeout> | undefined;
  let rest: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let running = false;
  let wanted = false;

  function restAfter(error: unknown) {
    const asked = error instanceof ShareError ? error.retryAfterMs : 0;
    const wait = Math.max(asked, FIRST_REST_MS * 2 ** failures++);
    clearTimeout(rest);
    if (!signal.aborted) {
      rest = setTimeout(runNow, Math.min(wait, LONGEST_REST_MS));
    }
  }

  async function run() {
    clearTimeout(pause);
    pause = undefined;
    wanted = true;
    while (wanted && !running && !signal.aborted) {
      wanted = false;
      running = true;
      const resting = rest !== undefined;
      await takeTurn(resting).then(() => {
        failures = resting ? failures : 0;
      }, restAfter);
      running = false;
    }
  }

  function runNow() {
    clearTimeout(rest);
    rest = undefined;
    run();
  }

  return {
    runSoon() {
      pause ??= setTimeout(run, PAUSE_MS);
    },
    runNow,
    stop() {
      stopper.abort();
      clearTimeout(pause);
      clearTimeout(rest);
    },
  };
}
