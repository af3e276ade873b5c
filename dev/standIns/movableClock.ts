/** Runs with the real time, or stands still when it is given a moment to start at. */
export function createMovableClock(stoppedAt?: Date | string) {
  const base = stoppedAt ? () => new Date(stoppedAt).getTime() : Date.now;
  let offset = 0;
  return {
    now: () => new Date(base() + offset),
    moveTo(moment: Date | string) {
      offset = new Date(moment).getTime() - base();
    },
    moveBy(milliseconds: number) {
      offset += milliseconds;
    },
  };
}
