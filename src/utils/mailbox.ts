import type { Unsubscribe } from '../types/device';

/** Hands each item to its listeners. While there are none, the latest item waits for the first. */
export function createMailbox<Item extends object>() {
  const listeners = new Set<(item: Item) => void>();
  let waiting: Item | undefined;

  function deliver() {
    const item = waiting;
    if (item && listeners.size > 0) {
      waiting = undefined;
      listeners.forEach(listener => listener(item));
    }
  }

  return {
    post(item: Item) {
      waiting = item;
      deliver();
    },
    subscribe(listener: (item: Item) => void): Unsubscribe {
      listeners.add(listener);
      Promise.resolve().then(deliver);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
