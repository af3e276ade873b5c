import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SharedQuote } from '../../../contract/snapshot';
import { MAX_BAR_TEXT_SCALE, SPACE } from '../../constants/theme';
import { pageLabel } from '../../i18n/pageLabel';
import type { LinkContent } from '../../notebook/links/content';
import { dotted } from '../../utils/dotted';
import { BookCover } from '../book/BookCover';
import { Stars } from '../book/Stars';
import { AppText, Inline, Panel, Stack } from '../common';
import { KindBadge } from '../quote/Kinds';
import { Fact } from './Fact';

type BookEntry = LinkContent['books'][number];
type ContentRow = BookEntry | SharedQuote | 'noBook';

export const rowsOf = ({ books, looseQuotes }: LinkContent) =>
  books
    .flatMap<ContentRow>(book => [book, ...book.shown.quotes])
    .concat(looseQuotes.length > 0 ? 'noBook' : [], looseQuotes);

const isQuote = (row: ContentRow) => row !== 'noBook' && 'text' in row;

export const kindOfRow = (row: ContentRow) =>
  isQuote(row) ? 'quote' : 'heading';

export function PreviewRow({ row }: { row: ContentRow }) {
  const { t } = useTranslation();
  if (isQuote(row)) {
    return <SentQuote quote={row} />;
  }
  return (
    <Stack gap="sm" style={styles.heading}>
      {row === 'noBook' ? (
        <AppText variant="bookTitle">{t('common.noBook')}</AppText>
      ) : (
        <SentBook {...row} />
      )}
    </Stack>
  );
}

function SentBook({ shown: book, coverPath }: BookEntry) {
  const { t } = useTranslation();
  const details = dotted(
    book.author,
    book.seriesName,
    book.seriesNumber !== undefined &&
      t('books.volume', { number: book.seriesNumber }),
    book.genre,
  );
  const cast = book.characters?.map(({ name, role }) =>
    role ? `${name} (${t(`common.roles.${role}`)})` : name,
  );
  return (
    <>
      <Inline gap="md">
        <BookCover
          book={{ title: book.title, coverLocalPath: coverPath }}
          width={56}
        />
        <Stack fill gap="xs">
          <AppText
            variant="bookTitle"
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          >
            {book.title}
          </AppText>
          {!!details && (
            <AppText variant="small" tone="muted">
              {details}
            </AppText>
          )}
          {!!book.rating && <Stars rating={book.rating} />}
        </Stack>
      </Inline>
      {!!book.synopsis && <AppText variant="small">{book.synopsis}</AppText>}
      <Fact icon="star-outline" text={book.review} />
      <Fact icon="account-group-outline" text={cast?.join(', ')} />
    </>
  );
}

function SentQuote({ quote }: { quote: SharedQuote }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <AppText variant="quoteSmall">{quote.text}</AppText>
      <Inline gap="sm" wrap>
        <KindBadge kind={quote.kind} />
        {!!quote.page && (
          <AppText variant="caption" tone="muted">
            {pageLabel(t, quote.page)}
          </AppText>
        )}
      </Inline>
      <Fact icon="comment-text-outline" text={quote.comment} />
      <Fact icon="account-group-outline" text={quote.characters?.join(', ')} />
    </Panel>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.md } });
