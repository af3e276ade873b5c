import { AppState } from 'react-native';
import type { Lifecycle } from '../../types/device';

export const phoneLifecycle: Lifecycle = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
