import { setTimeout } from 'node:timers/promises';

const LARGE_BODY_BYTES = 256 * 1024;
const REST_MS = 50;

/**
 * Parsing holds up every other request, so large snapshots are handled one at
 * a time, with a rest after each in which readers catch up.
 */
export function createTurns() {
  let last: Promise<void> = Promise.resolve();
  const rest = () => setTimeout(REST_MS);

  return function inTurn<Result>(body: Buffer, handle: () => Promise<Result>) {
    if (body.length < LARGE_BODY_BYTES) {
      return handle();
    }
    const result = last.then(handle);
    last = result.then(rest, rest);
    return result;
  };
}
