import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({ gap, fill, style, ...props }: StackProps) {
  return (
    <View style={[gap && styles[gap], fill && styles.fill, style]} {...props} />
  );
}

export function Inline({
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  return (
    <Stack style={[styles.inline, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  xs: { gap: SPACE.xs },
  sm: { gap: SPACE.sm },
  md: { gap: SPACE.md },
  lg: { gap: SPACE.lg },
  xl: { gap: SPACE.xl },
  xxl: { gap: SPACE.xxl },
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
