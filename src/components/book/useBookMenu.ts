import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../hooks/useNotebook';
import { usePrompts } from '../../hooks/usePrompts';
import { useRun } from '../../hooks/useRun';
import { useUndoable } from '../../hooks/useUndoable';
import type { Book } from '../../types/model';
import { useSharingItems } from './useSharingItems';

/** Opens the sheet of a book's rarer actions. */
export function useBookMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { markBook, removeBook } = useActions();
  const { ask, confirmDelete, menu } = usePrompts();
  const run = useRun();
  const undoable = useUndoable();
  const sharingItems = useSharingItems();

  async function askAboutQuotes(book: Book, count: number) {
    const title = t('books.delete.title', { title: book.title });
    if (count === 0) {
      const agreed = await confirmDelete({
        title,
        message: t('common.recoverable'),
      });
      return agreed ? 'keep' : undefined;
    }
    return ask<'keep' | 'delete' | undefined>(
      { title, message: t('books.delete.message', { count }) },
      [
        { value: 'keep', label: t('books.delete.keep') },
        { value: 'delete', label: t('books.delete.all'), look: 'destructive' },
        { value: undefined, label: t('common.cancel'), look: 'soft' },
      ],
    );
  }

  async function remove(book: Book, quoteCount: number) {
    const quotes = await askAboutQuotes(book, quoteCount);
    if (quotes) {
      navigation.goBack();
      undoable(
        t('books.delete.done'),
        options => removeBook({ id: book.id, quotes }, options),
        quoteCount,
      );
    }
  }

  return (book: Book, quoteCount: number) =>
    menu(book.title, [
      ...sharingItems('book', book.id),
      {
        icon: 'weather-sunset-up',
        title: t(book.skipDaily ? 'books.includeDaily' : 'books.skipDaily'),
        onPress: () =>
          run(() => markBook({ id: book.id, skipDaily: !book.skipDaily })),
      },
      {
        icon: 'delete-outline',
        tone: 'danger',
        title: t('common.delete'),
        onPress: () => remove(book, quoteCount),
      },
    ]);
}
