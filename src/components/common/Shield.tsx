import { StyleSheet, View, type ViewProps } from 'react-native';

interface ShieldProps extends ViewProps {
  raised?: boolean;
}

/** While raised, what is inside is only a picture: no touch, focus or screen reader reaches it. */
export function Shield({ raised = true, style, ...props }: ShieldProps) {
  return (
    <View
      collapsable={false}
      aria-hidden={raised}
      {...{ inert: raised }}
      style={[style, raised && styles.raised]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ raised: { pointerEvents: 'none' } });
