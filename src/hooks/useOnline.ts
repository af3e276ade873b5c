import { useSyncExternalStore } from 'react';
import { usePlatform } from '../context/PlatformContext';

export function useOnline() {
  const { network } = usePlatform();
  return useSyncExternalStore(network.onChange, network.isOnline);
}
