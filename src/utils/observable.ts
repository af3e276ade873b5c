import type { Unsubscribe } from '../types/device';

/** A value that screens read with `useSyncExternalStore`. */
export interface Observable<T> {
  get(): T;
  subscribe(listener: () => void): Unsubscribe;
}

export function createObservable<T>(initial: T) {
  const listeners = new Set<() => void>();
  let value = initial;
  return {
    get: () => value,
    set(next: T) {
      if (next !== value) {
        value = next;
        listeners.forEach(listener => listener());
      }
    },
    subscribe(listener: () => void): Unsubscribe {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
