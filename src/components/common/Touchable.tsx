import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Holds all the control's visible words, in their order. Null lets those words name it. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a thumb-sized target and a pressed look. */
export function Touchable({
  label,
  role = 'button',
  style,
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
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
