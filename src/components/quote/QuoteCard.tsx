import { useNavigation } from '@react-navigation/native';
import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useBook } from '../../hooks/useNotebook';
import { pageLabel } from '../../i18n/pageLabel';
import type { Id, Quote } from '../../types/model';
import { dotted, spoken } from '../../utils/dotted';
import { excerpt } from '../../utils/excerpt';
import {
  AppText,
  CheckMark,
  Glyph,
  Inline,
  Stack,
  TouchablePanel,
} from '../common';
import { KindBadge } from './Kinds';

interface QuoteCardProps extends PropsWithChildren {
  quote: Quote;
  /** What the children say, for a screen reader. */
  words?: string;
  /** For lists that are about one book. */
  withoutBook?: boolean;
  /** Undefined unless quotes are being selected. */
  selected?: boolean;
  onToggle?(id: Id): void;
}

const PREVIEW_LENGTH = 280;
const PREVIEW_LINES = 6;

/** A quote in a list. Children take the place of its text. */
export const QuoteCard = memo((props: QuoteCardProps) => {
  const { quote, withoutBook, selected, onToggle, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const book = useBook(withoutBook ? undefined : quote.bookId);
  const preview = props.words ?? excerpt(quote.text, PREVIEW_LENGTH);
  const source = dotted(book?.title, pageLabel(t, quote.page));
  const selecting = selected !== undefined;
  const toggle = onToggle && (() => onToggle(quote.id));
  return (
    <TouchablePanel
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      label={spoken(preview, t(`common.kinds.${quote.kind}`), source)}
      onPress={
        selecting
          ? toggle
          : () => navigation.navigate('Quote', { quoteId: quote.id })
      }
      onLongPress={toggle}
    >
      {children ?? (
        <AppText variant="quoteSmall" numberOfLines={PREVIEW_LINES}>
          {preview}
        </AppText>
      )}
      <Inline gap="sm">
        <KindBadge kind={quote.kind} />
        <Stack fill>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {source}
          </AppText>
        </Stack>
        {!!quote.comment && <Glyph name="comment-text-outline" size={16} />}
        {quote.favorite && <Glyph name="heart" tone="danger" size={16} />}
        {selecting && <CheckMark checked={selected} />}
      </Inline>
    </TouchablePanel>
  );
});
