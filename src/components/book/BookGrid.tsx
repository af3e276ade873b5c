import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useBackToTop } from '../../hooks/useBackToTop';
import type { Book } from '../../types/model';
import { AppText, LongList, Touchable } from '../common';
import { BookCover } from './BookCover';

const NARROWEST_TILE = 84;

interface BookGridProps {
  books: readonly Book[];
  /** What the books are sorted and filtered by. */
  arrangement: string;
  header?: ReactElement;
  empty: ReactElement;
}

export function BookGrid({ books, arrangement, header, empty }: BookGridProps) {
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(screen.width);
  const room = width - SPACE.md;
  const columns = Math.max(
    2,
    Math.floor(room / (NARROWEST_TILE * screen.fontScale + SPACE.xl)),
  );
  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth(layout.width)
      }
    >
      <LongList
        ref={useBackToTop<Book>(arrangement)}
        data={books}
        numColumns={columns}
        keyExtractor={book => book.id}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        renderItem={({ item, index }) => (
          <BookTile
            book={item}
            width={room / columns - SPACE.md}
            inset={((index % columns) * SPACE.md) / columns}
          />
        )}
      />
    </View>
  );
}

interface BookTileProps {
  book: Book;
  width: number;
  /** The list's cells are equal, so each tile shifts to make the gaps equal too. */
  inset: number;
}

const BookTile = memo(({ book, width, inset }: BookTileProps) => {
  const navigation = useNavigation();
  return (
    <Touchable
      label={null}
      style={[styles.tile, { width, marginLeft: inset }]}
      onPress={() => navigation.navigate('Book', { bookId: book.id })}
    >
      <BookCover book={book} width={width} />
      <AppText variant="label" numberOfLines={2} style={styles.title}>
        {book.title}
      </AppText>
      <AppText variant="caption" tone="muted" numberOfLines={1}>
        {book.author}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1 },
  tile: { paddingBottom: SPACE.sm },
  title: { marginTop: SPACE.sm, marginBottom: 2 },
});
