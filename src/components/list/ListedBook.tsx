import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useServices } from '../../context/ServicesContext';
import { useActions } from '../../hooks/useNotebook';
import { usePrompts } from '../../hooks/usePrompts';
import { useRun } from '../../hooks/useRun';
import { useUndoable } from '../../hooks/useUndoable';
import type { Book, Id } from '../../types/model';
import { BookRow } from '../book/BookRow';
import { IconButton, Inline, RowGroup, Stack } from '../common';

interface ListedBookProps {
  listId: Id;
  book: Book;
}

/** A book that is dragged to its place in a list, or moved there from its menu. */
export const ListedBook = memo(({ listId, book }: ListedBookProps) => {
  const { t } = useTranslation();
  const { reorderList, toggleBookInList } = useActions();
  const { store } = useServices();
  const { menu } = usePrompts();
  const run = useRun();
  const undoable = useUndoable();
  const startDrag = useReorderableDrag();

  function openMenu() {
    const bookIds = store.get().lists.get(listId)?.bookIds ?? [];
    const from = bookIds.indexOf(book.id);
    const moveTo = (to: number) => () =>
      run(() => reorderList({ listId, from, to }));
    menu(book.title, [
      from > 0 && {
        icon: 'arrow-up',
        title: t('lists.moveUp'),
        onPress: moveTo(from - 1),
      },
      from < bookIds.length - 1 && {
        icon: 'arrow-down',
        title: t('lists.moveDown'),
        onPress: moveTo(from + 1),
      },
      {
        icon: 'playlist-remove',
        tone: 'danger',
        title: t('lists.removeBook'),
        onPress: () =>
          undoable(t('lists.bookRemoved'), () =>
            toggleBookInList({ listId, bookId: book.id }),
          ),
      },
    ]);
  }

  return (
    <View style={styles.cell}>
      <RowGroup>
        <Inline>
          <Stack fill>
            <BookRow book={book} trailing={null} onLongPress={startDrag} />
          </Stack>
          <IconButton
            icon="dots-vertical"
            tone="muted"
            label={t('lists.bookActions', { title: book.title })}
            onPress={openMenu}
          />
        </Inline>
      </RowGroup>
    </View>
  );
});

const styles = StyleSheet.create({ cell: { paddingTop: 12 } });
