import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePresent } from '../../context/OverlayContext';
import { useSetting } from '../../context/SettingsContext';
import { useNotebook } from '../../hooks/useNotebook';
import { listsWithBook } from '../../notebook/books';
import { charactersOfBook } from '../../notebook/lookups';
import { byName } from '../../notebook/order';
import type { Book } from '../../types/model';
import { CharacterChips } from '../character/CharacterChips';
import { Chip, ChipLine, Section, Stack } from '../common';
import { AddToListSheet } from '../list/AddToListSheet';
import { BookHeading } from './BookHeading';

/** All of a book's page that stands above its quotes. */
export const BookSummary = memo(({ book }: { book: Book }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const present = usePresent();
  const language = useSetting('language');
  const characters = useNotebook(notebook =>
    charactersOfBook(notebook, book.id),
  );
  const lists = useNotebook(notebook => listsWithBook(notebook, book.id));
  const addToList = () => present(() => <AddToListSheet bookId={book.id} />);
  return (
    <Stack gap="md">
      <BookHeading book={book} />
      <CharacterChips characters={characters}>
        <Chip
          icon="plus"
          text={t('characters.new')}
          onPress={() =>
            navigation.navigate('CharacterEditor', { bookId: book.id })
          }
        />
      </CharacterChips>
      <Section title={t('library.lists')}>
        <ChipLine inPaddedPage>
          <Chip icon="plus" text={t('books.addToList')} onPress={addToList} />
          {byName(lists, language).map(({ id, name }) => (
            <Chip
              key={id}
              icon="format-list-bulleted"
              text={name}
              onPress={() => navigation.navigate('List', { listId: id })}
            />
          ))}
        </ChipLine>
      </Section>
    </Stack>
  );
});
