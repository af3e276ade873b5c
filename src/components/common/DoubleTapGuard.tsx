import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';
import { useObserved } from '../../hooks/useObserved';
import { createObservable } from '../../utils/observable';

const DOUBLE_TAP_MS = 350;

const lastTap = createObservable<{ x: number; y: number } | undefined>(
  undefined,
);

export function guardSpot({
  nativeEvent: { pageX, pageY },
}: GestureResponderEvent) {
  // A keyboard or a screen reader presses at no spot.
  const tap = pageX ? { x: pageX, y: pageY } : undefined;
  lastTap.set(tap);
  setTimeout(
    () => lastTap.get() === tap && lastTap.set(undefined),
    DOUBLE_TAP_MS,
  );
}

/**
 * Covers the spot of the last press for a moment. The second half of a double
 * tap would land on whatever took the button's place, such as a dialog's Delete.
 */
export function DoubleTapGuard() {
  const tap = useObserved(lastTap);
  const origin = useRef<View>(null);
  const corner = tap && origin.current?.getBoundingClientRect();
  return (
    <View
      ref={origin}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.origin]}
    >
      {corner && (
        <View
          collapsable={false}
          style={[
            styles.patch,
            { left: tap.x - corner.x, top: tap.y - corner.y },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { pointerEvents: 'box-none', overflow: 'hidden' },
  patch: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
  },
});
