import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBook } from '../../hooks/useNotebook';
import { QUOTE_FATES } from '../../notebook/importing/effects';
import type { PlannedBook } from '../../notebook/importing/plan';
import { dotted, spoken } from '../../utils/dotted';
import { BookCover } from '../book/BookCover';
import {
  AppText,
  Badge,
  CheckMark,
  Inline,
  Panel,
  Stack,
  TouchablePanel,
} from '../common';

const TONES = {
  new: 'good',
  updated: 'link',
  present: 'muted',
  deleted: 'caution',
} as const;

interface PlannedBookCardProps {
  book: PlannedBook;
  checked: boolean;
  onToggle(key: string): void;
}

/** A book that brings nothing new has no check mark, since there is nothing to leave out. */
export const PlannedBookCard = memo(function Card({
  book,
  checked,
  onToggle,
}: PlannedBookCardProps) {
  const { t } = useTranslation();
  const title = book.title || t('common.noBook');
  const coverLocalPath = useBook(book.bookId)?.coverLocalPath;
  const details = dotted(
    book.author,
    !!book.title && t(`importScreen.book.${book.status}`),
  );
  const badges = QUOTE_FATES.filter(fate => book.quotes[fate] > 0).map(
    fate => ({
      tone: TONES[fate],
      text: t(`importScreen.counts.${fate}`, { count: book.quotes[fate] }),
    }),
  );
  const label = spoken(title, details, ...badges.map(badge => badge.text));

  const content = (
    <Inline gap="md">
      <BookCover book={{ title, coverLocalPath }} width={40} />
      <Stack fill gap="xs">
        <AppText variant="strong" numberOfLines={3}>
          {title}
        </AppText>
        {!!details && (
          <AppText variant="small" tone="muted">
            {details}
          </AppText>
        )}
        {badges.length > 0 && (
          <Inline gap="xs" wrap>
            {badges.map(badge => (
              <Badge key={badge.tone} {...badge} />
            ))}
          </Inline>
        )}
      </Stack>
      {book.hasNews && <CheckMark checked={checked} />}
    </Inline>
  );
  return book.hasNews ? (
    <TouchablePanel
      role="checkbox"
      label={label}
      aria-checked={checked}
      onPress={() => onToggle(book.key)}
    >
      {content}
    </TouchablePanel>
  ) : (
    <Panel accessible role="group" aria-label={label}>
      {content}
    </Panel>
  );
});
