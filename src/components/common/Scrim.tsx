import type { PropsWithChildren } from 'react';
import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/theme';
import { useLayer } from '../../context/OverlayContext';
import { themedStyles } from '../../context/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';

interface ScrimProps {
  opacity: SharedValue<number>;
  /** Called for a tap outside the overlay, Android's back button and iOS's escape gesture. */
  onEscape(): void;
  style: StyleProp<ViewStyle>;
}

/** The dimmed ground of a sheet or a dialog, which keeps it clear of the keyboard. */
export function Scrim({
  opacity,
  onEscape,
  style,
  children,
}: PropsWithChildren<ScrimProps>) {
  const styles = useStyles();
  const { leaving } = useLayer();
  const paddingTop = useSafeAreaInsets().top + SPACE.lg;
  useBackButton(leaving ? undefined : onEscape);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      onAccessibilityEscape={onEscape}
      style={[styles.fill, style, { paddingTop }]}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.dim, { opacity }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.fill}
          onPress={onEscape}
        />
      </Animated.View>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ scrim }) => ({
  fill: { flex: 1, overflow: 'hidden' },
  dim: { backgroundColor: scrim },
}));
