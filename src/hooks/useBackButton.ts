import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button for as long as there is a handler. */
export function useBackButton(onBack: (() => void) | undefined) {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
