import { useSyncExternalStore } from 'react';
import type { Observable } from '../utils/observable';

export function useObserved<T>({ subscribe, get }: Observable<T>): T {
  return useSyncExternalStore(subscribe, get);
}
