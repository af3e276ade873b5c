import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePresent } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { usePrompts } from '../../hooks/usePrompts';
import { useRun } from '../../hooks/useRun';
import { useUndoable } from '../../hooks/useUndoable';
import { booksOfSeries } from '../../notebook/lookups';
import { inSeriesOrder, shareOneSeries } from '../../notebook/series';
import type { Book, Character } from '../../types/model';
import { without } from '../../utils/arrays';
import { bookRowProps } from '../book/BookRow';
import { usePickBook } from '../book/usePickBook';
import { DuplicateSheet } from './DuplicateSheet';

export function useCharacterActions(character: Character) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, actions } = useServices();
  const { choose, confirm, confirmDelete, menu, tell } = usePrompts();
  const present = usePresent();
  const pickBook = usePickBook();
  const run = useRun();
  const undoable = useUndoable();
  const { id, name, bookIds } = character;

  const chooseBook = (title: string, books: readonly Book[]) =>
    choose(
      title,
      inSeriesOrder(books).map(book => ({
        value: book,
        ...bookRowProps(book),
      })),
    );

  async function askForAnotherBook() {
    const notebook = store.get();
    const [firstBook] = notebook.books.getMany(bookIds);
    if (!firstBook) {
      return (await pickBook())?.bookId;
    }
    const others = booksOfSeries(notebook, firstBook.seriesName).filter(
      book => !bookIds.includes(book.id),
    );
    return others.length > 0
      ? (await chooseBook(t('characters.link.action'), others))?.id
      : tell({
          title: t('characters.link.none'),
          message: t('characters.link.how'),
        });
  }

  async function link() {
    const bookId = await askForAnotherBook();
    if (bookId) {
      run(() =>
        actions.saveCharacter({ ...character, bookIds: [...bookIds, bookId] }),
      );
    }
  }

  async function unlink() {
    const book = await chooseBook(
      t('characters.unlink.action'),
      store.get().books.getMany(bookIds),
    );
    const question = book && {
      title: t('characters.unlink.title', { name, title: book.title }),
      message: t('characters.unlink.message'),
      confirmLabel: t('characters.unlink.confirm'),
    };
    if (question && (await confirm(question))) {
      undoable(t('characters.unlink.done'), options =>
        actions.saveCharacter(
          { ...character, bookIds: without(bookIds, book.id) },
          options,
        ),
      );
    }
  }

  async function merge() {
    const duplicate = await present<Character>(close => (
      <DuplicateSheet character={character} onPick={close} />
    ));
    if (!duplicate) {
      return;
    }
    const question = {
      title: t('characters.merge.title', {
        kept: name,
        duplicate: duplicate.name,
      }),
      message: t('characters.merge.message', { kept: name }),
      confirmLabel: t('characters.merge.confirm'),
    };
    if (!shareOneSeries(store.get(), [...bookIds, ...duplicate.bookIds])) {
      tell({
        title: t('characters.merge.refused'),
        message: t('common.errors.needSameSeries'),
      });
    } else if (await confirm(question)) {
      undoable(t('characters.merge.done'), options =>
        actions.mergeCharacters(
          { keptId: id, duplicateId: duplicate.id },
          options,
        ),
      );
    }
  }

  async function remove() {
    if (
      await confirmDelete({
        title: t('characters.delete.title', { name }),
        message: t('characters.delete.message'),
      })
    ) {
      navigation.goBack();
      undoable(t('characters.delete.done'), options =>
        actions.removeCharacter(id, options),
      );
    }
  }

  const openMenu = () =>
    menu(name, [
      {
        icon: 'call-merge',
        title: t('characters.merge.action'),
        onPress: merge,
      },
      bookIds.length > 0 && {
        icon: 'link-variant-off',
        title: t('characters.unlink.action'),
        onPress: unlink,
      },
      {
        icon: 'delete-outline',
        tone: 'danger',
        title: t('common.delete'),
        onPress: remove,
      },
    ]);

  return { link, openMenu };
}
