import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { wash, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Glyph } from './Glyph';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconTile = memo(
  ({ icon, tone = 'link', size = 40 }: IconTileProps) => {
    const backgroundColor = wash(useTheme().colors[tone]);
    return (
      <View
        style={[
          styles.tile,
          {
            width: size,
            height: size,
            borderRadius: size * 0.3,
            backgroundColor,
          },
        ]}
      >
        <Glyph name={icon} tone={tone} size={size * 0.55} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
