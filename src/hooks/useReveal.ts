import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { OVERLAY_FADE_MS, useLayer } from '../context/OverlayContext';

/** Goes from 0 to 1 as an overlay opens, and back as it leaves. With reduced motion it jumps. */
export function useReveal() {
  const { leaving } = useLayer();
  const reveal = useSharedValue(0);
  useEffect(() => {
    reveal.set(withTiming(leaving ? 0 : 1, { duration: OVERLAY_FADE_MS }));
  }, [leaving, reveal]);
  return reveal;
}
