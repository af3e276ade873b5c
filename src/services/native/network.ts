import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../../types/device';
import { createObservable } from '../../utils/observable';

export function createPhoneNetwork(): Network {
  // Left alone, the library polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const online = createObservable(true);
  NetInfo.addEventListener(state => online.set(state.isConnected !== false));

  return {
    isOnline: online.get,
    onChange: listener => online.subscribe(() => listener(online.get())),
  };
}
