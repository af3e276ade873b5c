import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { CARD_POINTS, type Card } from '../../notebook/cards/cards';
import { INKS } from './inks';
import { Folio, SetText } from './SetText';

const star = (x: number, y: number, reach: number) =>
  `M${x} ${y - reach}Q${x} ${y} ${x + reach} ${y}Q${x} ${y} ${x} ${y + reach}` +
  `Q${x} ${y} ${x - reach} ${y}Q${x} ${y} ${x} ${y - reach}z`;

const NOTCHED_FRAME =
  'M33 17H327a16 16 0 0 0 16 16V417a16 16 0 0 0-16 16H33a16 16 0 0 0-16-16V33a16 16 0 0 0 16-16z';
const CORNER_STARS = [21, 339]
  .flatMap(x => [21, 429].map(y => star(x, y, 5)))
  .join('');

/** A cloth binding, tooled in gold. */
export function GiltCard({ card }: { card: Card }) {
  return (
    <View style={styles.cloth}>
      <Svg {...CARD_POINTS} style={StyleSheet.absoluteFill}>
        <Rect
          x={12}
          y={12}
          width={336}
          height={426}
          fill="none"
          stroke={INKS.gold}
          strokeWidth={1.2}
        />
        <Path
          d={NOTCHED_FRAME}
          fill="none"
          stroke={INKS.gold}
          strokeWidth={0.5}
        />
        <Path d={CORNER_STARS} fill={INKS.gold} />
      </Svg>
      <SetText block={card.quote} color={INKS.ivory} />
      <Svg width={96} height={44}>
        <Path d="M0 25h34M62 25h34" stroke={INKS.gold} strokeWidth={0.5} />
        <Path d={star(48, 25, 7)} fill={INKS.gold} />
      </Svg>
      <SetText block={card.title} color={INKS.gold} />
      <SetText block={card.author} color={INKS.ivory} />
      <Folio style={styles.folio}>{card.folio}</Folio>
    </View>
  );
}

const styles = StyleSheet.create({
  cloth: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingBottom: 6,
    backgroundColor: INKS.cloth,
  },
  folio: { bottom: 23, color: INKS.gold },
});
