import { useTranslation } from 'react-i18next';
import { BookRow } from '../components/book/BookRow';
import { CharacterChips } from '../components/character/CharacterChips';
import {
  ActionButton,
  AppText,
  Gone,
  IconButton,
  Inline,
  Later,
  Row,
  RowGroup,
  Screen,
  ScrollingBody,
  Section,
  showToast,
  Stack,
  SwitchRow,
} from '../components/common';
import { QuotePanel } from '../components/quote/QuotePanel';
import { TagChips } from '../components/quote/TagChips';
import { useDeleteQuotes } from '../components/quote/useDeleteQuotes';
import { usePlatform } from '../context/PlatformContext';
import {
  useActions,
  useBook,
  useNotebook,
  useQuote,
} from '../hooks/useNotebook';
import { useRun } from '../hooks/useRun';
import type { QuoteMarks } from '../notebook/quotes';
import type { ScreenProps } from '../types/routes';

export function QuoteScreen({ route, navigation }: ScreenProps<'Quote'>) {
  const { t } = useTranslation();
  const { quoteId } = route.params;
  const quote = useQuote(quoteId);
  const book = useBook(quote?.bookId);
  const tags = useNotebook(notebook =>
    notebook.tags.getMany(quote?.tagIds ?? []),
  );
  const characters = useNotebook(notebook =>
    notebook.characters.getMany(quote?.characterIds ?? []),
  );
  const { clipboard } = usePlatform();
  const { markQuotes } = useActions();
  const deleteQuotes = useDeleteQuotes();
  const run = useRun();
  if (!quote) {
    return <Gone title={t('quote.title')} />;
  }

  const mark = (marks: QuoteMarks) =>
    run(() => markQuotes({ ids: [quoteId], ...marks }));
  const copy = () => {
    const source = [book?.author, book?.title].filter(Boolean).join(', ');
    clipboard.copy(source ? `${quote.text}\n— ${source}` : quote.text);
    showToast(t('quote.copied'));
  };

  const actions = (
    <>
      <IconButton
        role="checkbox"
        aria-checked={quote.favorite}
        icon={quote.favorite ? 'heart' : 'heart-outline'}
        tone={quote.favorite ? 'danger' : 'ink'}
        label={t('common.favorite')}
        onPress={() => mark({ favorite: !quote.favorite })}
      />
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('QuoteEditor', { quoteId })}
      />
      <IconButton
        icon="delete-outline"
        label={t('common.delete')}
        onPress={() => deleteQuotes([quoteId], navigation.goBack)}
      />
    </>
  );

  return (
    <Screen title={t('quote.title')} actions={actions}>
      <ScrollingBody>
        <QuotePanel quote={quote} />
        <Inline gap="sm">
          <Stack fill>
            <ActionButton
              icon="image-outline"
              label={t('quote.shareImage')}
              onPress={() => navigation.navigate('QuoteImage', { quoteId })}
            />
          </Stack>
          <IconButton
            tone="link"
            icon="content-copy"
            label={t('quote.copy')}
            onPress={copy}
          />
        </Inline>
        <RowGroup>
          {book ? (
            <BookRow book={book} />
          ) : (
            <Row
              icon="book-off-outline"
              tone="muted"
              title={t('common.noBook')}
            />
          )}
        </RowGroup>
        {!!quote.comment && (
          <Section title={t('editor.comment')}>
            <AppText selectable>{quote.comment}</AppText>
          </Section>
        )}
        <Later>
          {tags.length > 0 && <TagChips tags={tags} />}
          {characters.length > 0 && <CharacterChips characters={characters} />}
          <RowGroup>
            <SwitchRow
              icon="weather-sunset"
              tone="caution"
              title={t('quote.skipDaily')}
              on={!!quote.skipDaily}
              onChange={skipDaily => mark({ skipDaily })}
            />
            <SwitchRow
              icon="lock-outline"
              tone="good"
              title={t('quote.neverShare')}
              subtitle={t('quote.neverShareHint')}
              on={!!quote.neverShare}
              onChange={neverShare => mark({ neverShare })}
            />
          </RowGroup>
        </Later>
      </ScrollingBody>
    </Screen>
  );
}
