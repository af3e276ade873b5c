import { StyleSheet, View } from 'react-native';
import { coverColor } from '../../../contract/palette';
import { RADIUS } from '../../constants/theme';
import { initialOf } from '../../utils/initial';
import { AppText } from '../common';

export function Monogram({ name, size }: { name: string; size: number }) {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: coverColor(name) },
      ]}
    >
      <AppText
        variant="bookTitle"
        tone="onFilled"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {initialOf(name)}
      </AppText>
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
