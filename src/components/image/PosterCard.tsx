import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { coverColor } from '../../../contract/palette';
import { GRIDS, type Card } from '../../notebook/cards/cards';
import type { Book } from '../../types/model';
import { BookCover } from '../book/BookCover';
import { INKS } from './inks';
import { Folio, SetText } from './SetText';

const comma = (x: number) =>
  `M${x} 122C${x} 62 ${x + 34} 20 ${
    x + 88
  } 0l8 17c-34 16-53 37-57 62a48 48 0 1 1-39 43z`;
const QUOTATION_MARK = comma(2) + comma(120);

/** Bold type on the book's own colour, over a band with its cover. */
export function PosterCard({ card, book }: { card: Card; book?: Book }) {
  const backgroundColor = coverColor(book?.title ?? '');
  const spare =
    GRIDS.poster.room -
    card.quote.height -
    card.title.height -
    card.author.height;
  const markHeight = Math.min(12 + spare * 0.8, 84);
  return (
    <View style={[styles.poster, { backgroundColor }]}>
      <Svg
        viewBox="0 0 220 176"
        width={markHeight * 1.25}
        height={markHeight}
        style={styles.mark}
      >
        <Path d={QUOTATION_MARK} fill={INKS.ivory} fillOpacity={0.3} />
      </Svg>
      <View style={styles.quote}>
        <SetText block={card.quote} color={INKS.ivory} />
        <Folio style={styles.folio}>{card.folio}</Folio>
      </View>
      {book && (
        <View style={styles.band}>
          <BookCover book={book} width={40} />
          <View style={styles.credit}>
            <SetText block={card.title} color={INKS.black} />
            <SetText block={card.author} color={backgroundColor} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1 },
  mark: { position: 'absolute', top: 22, left: 28 },
  quote: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingBottom: 22,
    paddingHorizontal: 28,
  },
  folio: { top: 21, right: 28, color: INKS.ivory },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 28,
    paddingVertical: 16,
    backgroundColor: INKS.ivory,
  },
  credit: { gap: 3, paddingVertical: 4 },
});
