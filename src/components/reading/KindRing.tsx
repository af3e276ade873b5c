import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { QuoteKind } from '../../types/model';

const SIZE = 168;
const CENTER = SIZE / 2;
const THICKNESS = 20;
const RING_RADIUS = CENTER - THICKNESS / 2;
const ROUND = 2 * Math.PI * RING_RADIUS;
const GAP = 3;

interface KindRingProps {
  /** The shares add up to 1. */
  slices: { kind: QuoteKind; share: number }[];
}

/** Only a picture: its legend tells the same to a screen reader. */
export function KindRing({
  slices,
  children,
}: PropsWithChildren<KindRingProps>) {
  const { colors } = useTheme();
  const gap = slices.length > 1 ? GAP : 0;
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {slices.map(({ kind, share }, at) => {
          const before = slices
            .slice(0, at)
            .reduce((sum, slice) => sum + slice.share, 0);
          return (
            <Circle
              key={kind}
              cx={CENTER}
              cy={CENTER}
              r={RING_RADIUS}
              fill="none"
              stroke={colors[kind]}
              strokeWidth={THICKNESS}
              strokeDasharray={[Math.max(share * ROUND - gap, 1), ROUND]}
              transform={`rotate(${before * 360 - 90} ${CENTER} ${CENTER})`}
            />
          );
        })}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    marginVertical: THICKNESS,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
