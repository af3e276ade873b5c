import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotebook } from '../../hooks/useNotebook';
import { ranked, type Counts } from '../../notebook/reading/years';
import type { Id } from '../../types/model';
import { dotted } from '../../utils/dotted';
import { BookRow } from '../book/BookRow';
import { Monogram } from '../character/Monogram';
import { Row, RowGroup, Section } from '../common';

const PLACES = 5;

const useLeaders = (counts: Counts<Id>) =>
  useMemo(
    () =>
      ranked(counts)
        .slice(0, PLACES)
        .map(({ key }) => key),
    [counts],
  );

export function MostQuotedBooks({ counts }: { counts: Counts<Id> }) {
  const { t } = useTranslation();
  const ids = useLeaders(counts);
  const books = useNotebook(notebook => notebook.books.getMany(ids));
  return (
    books.length > 0 && (
      <Section title={t('reading.books')}>
        <RowGroup>
          {books.map((book, place) => (
            <BookRow
              key={place}
              book={book}
              subtitle={dotted(
                t('common.quoteCount', { count: counts.get(book.id)! }),
                book.author,
              )}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}

export function MostQuotedCharacters({ counts }: { counts: Counts<Id> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ids = useLeaders(counts);
  const characters = useNotebook(notebook => notebook.characters.getMany(ids));
  return (
    characters.length > 0 && (
      <Section title={t('reading.characters')}>
        <RowGroup>
          {characters.map(({ id, name }, place) => (
            <Row
              key={place}
              leading={<Monogram name={name} size={36} />}
              title={name}
              subtitle={t('common.quoteCount', { count: counts.get(id)! })}
              onPress={() =>
                navigation.navigate('Character', { characterId: id })
              }
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
}
