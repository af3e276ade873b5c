import { StyleSheet, View } from 'react-native';
import { coverColor } from '../../../contract/palette';
import type { IconName } from '../../constants/icons';
import { RADIUS } from '../../constants/theme';
import { fold } from '../../utils/fold';
import { Glyph } from '../common';

export function Monogram({ name, size }: { name: string; size: number }) {
  const initial = /^[a-z]/.exec(fold(name))?.[0];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: coverColor(name) },
      ]}
    >
      <Glyph
        name={initial ? (`alpha-${initial}` as IconName) : 'account'}
        tone="onFilled"
        size={size * (initial ? 0.9 : 0.6)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
