import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';
import { guardSpot } from './DoubleTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Holds all the control's visible words, in their order. Null lets those words name it. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
  /** For a button that is meant to be tapped again and again. */
  repeats?: boolean;
}

/** The base of every control: a role, a label, a thumb-sized target and a pressed look. */
export function Touchable({
  label,
  role = 'button',
  style,
  repeats,
  onPress,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      onPress={event => {
        if (!repeats && (role === 'button' || role === 'radio')) {
          guardSpot(event);
        }
        onPress?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
