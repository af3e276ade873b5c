import { createObservable } from '../../src/utils/observable';

export function createManualLifecycle() {
  const returns = createObservable(0);
  return {
    onForeground: returns.subscribe,
    /** Acts as if the reader came back to the app. */
    foreground: () => returns.set(returns.get() + 1),
  };
}
