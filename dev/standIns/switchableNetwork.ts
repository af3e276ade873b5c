import type { Network } from '../../src/types/device';
import { createObservable } from '../../src/utils/observable';

export interface SwitchableNetwork extends Network {
  setOnline(online: boolean): void;
}

export function createSwitchableNetwork(initial = true): SwitchableNetwork {
  const online = createObservable(initial);
  return {
    isOnline: online.get,
    onChange: listener => online.subscribe(() => listener(online.get())),
    setOnline: online.set,
  };
}
