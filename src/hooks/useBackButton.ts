import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button for as long as there is a handler. The latest to do so wins. */
export function useBackButton(onBack: (() => void) | undefined) {
  const active = !!onBack && Platform.OS === 'android';
  const handle = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    const subscription = active
      ? BackHandler.addEventListener('hardwareBackPress', () => handle())
      : undefined;
    return () => subscription?.remove();
  }, [active]);
}
