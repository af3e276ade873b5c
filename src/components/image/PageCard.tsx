import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Card } from '../../notebook/cards/cards';
import { INKS } from './inks';
import { Folio, SetText } from './SetText';

/** A page of cream paper, marked with a ribbon. */
export function PageCard({ card }: { card: Card }) {
  const [firstOfTitle] = card.title.lines;
  return (
    <View style={styles.paper}>
      <Svg width={18} height={36} style={styles.ribbon}>
        <Path d="M0 0h18v36l-9-7-9 7z" fill={INKS.red} />
      </Svg>
      <Folio style={styles.folio}>{card.folio}</Folio>
      <View style={styles.quote}>
        <SetText block={card.quote} color={INKS.black} />
      </View>
      {firstOfTitle && <View style={styles.rule} />}
      <SetText block={card.title} color={INKS.black} />
      <SetText block={card.author} color={INKS.red} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    paddingTop: 50,
    paddingBottom: 34,
    paddingHorizontal: 36,
    gap: 2,
    backgroundColor: INKS.paper,
  },
  ribbon: { position: 'absolute', top: 0, left: 36 },
  folio: { top: 24, right: 36, color: INKS.gray },
  quote: { flex: 1, justifyContent: 'center' },
  rule: {
    height: 0.67,
    marginTop: 11,
    marginBottom: 10,
    backgroundColor: INKS.black,
  },
});
