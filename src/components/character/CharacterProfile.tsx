import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNotebook } from '../../hooks/useNotebook';
import { inSeriesOrder } from '../../notebook/series';
import type { Character } from '../../types/model';
import { BookRow } from '../book/BookRow';
import { Passage } from '../book/Passage';
import {
  AppText,
  Badge,
  Panel,
  Row,
  RowGroup,
  Section,
  Stack,
} from '../common';
import { Monogram } from './Monogram';

interface CharacterProfileProps {
  character: Character;
  quoteCount: number;
  onLink(): void;
}

export function CharacterProfile({
  character,
  quoteCount,
  onLink,
}: CharacterProfileProps) {
  const { t } = useTranslation();
  const books = useNotebook(notebook =>
    notebook.books.getMany(character.bookIds),
  );
  return (
    <Stack gap="lg">
      <Stack gap="sm" style={styles.portrait}>
        <Monogram name={character.name} size={88} />
        <AppText variant="bookTitle" centered>
          {character.name}
        </AppText>
        {!!character.otherNames?.length && (
          <AppText variant="small" tone="muted" centered>
            {t('characters.alsoCalled', {
              names: character.otherNames.join(', '),
            })}
          </AppText>
        )}
        <Badge text={t(`common.roles.${character.role}`)} tone="link" />
      </Stack>
      {!!character.notes && (
        <Panel>
          <Passage
            title={t('characters.fields.notes')}
            text={character.notes}
          />
        </Panel>
      )}
      <Section title={t('characters.appearsIn')}>
        <RowGroup>
          {inSeriesOrder(books).map(book => (
            <BookRow key={book.id} book={book} />
          ))}
          {books.length === 0 && (
            <Row
              icon="book-off-outline"
              tone="muted"
              title={t('common.noBook')}
            />
          )}
          <Row
            icon="link-variant-plus"
            title={t('characters.link.action')}
            trailing={null}
            onPress={onLink}
          />
        </RowGroup>
      </Section>
      <Section title={t('common.quoteCount', { count: quoteCount })} />
    </Stack>
  );
}

const styles = StyleSheet.create({ portrait: { alignItems: 'center' } });
