import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { daysLeft } from '../../notebook/trash/entries';
import type { TrashEntry } from '../../types/trash';
import { dotted } from '../../utils/dotted';
import { excerpt } from '../../utils/excerpt';
import {
  ActionButton,
  AppText,
  IconTile,
  Inline,
  Panel,
  Stack,
} from '../common';

function describe(t: TFunction, { book, character, list, quotes }: TrashEntry) {
  const quoteCount =
    quotes.length > 0 && t('common.quoteCount', { count: quotes.length });
  if (book) {
    return {
      icon: 'book-outline',
      name: book.title,
      kind: dotted(t('books.title'), quoteCount),
    } as const;
  }
  if (character) {
    return {
      icon: 'account-outline',
      name: character.name,
      kind: t('characters.title'),
    } as const;
  }
  if (list) {
    return {
      icon: 'format-list-bulleted',
      name: list.name,
      kind: t('lists.title'),
    } as const;
  }
  return {
    icon: 'format-quote-close',
    name: excerpt(quotes[0]?.text ?? '', 120),
    kind: quoteCount,
  } as const;
}

interface DeletedCardProps {
  entry: TrashEntry;
  onRestore(): void;
  onErase(): void;
}

export function DeletedCard({ entry, onRestore, onErase }: DeletedCardProps) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { icon, name, kind } = describe(t, entry);
  const count = Math.max(0, daysLeft(entry, clock.now().toISOString()));
  return (
    <Panel role="group" aria-label={name}>
      <Inline gap="md">
        <IconTile icon={icon} tone="muted" />
        <Stack fill>
          <AppText variant="strong" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="small" tone="muted">
            {dotted(kind, t('trash.daysLeft', { count }))}
          </AppText>
        </Stack>
      </Inline>
      <Inline gap="sm" wrap>
        <ActionButton
          grow
          look="plainDanger"
          label={t('trash.erase')}
          onPress={onErase}
        />
        <ActionButton
          grow
          look="soft"
          icon="restore"
          label={t('trash.restore')}
          onPress={onRestore}
        />
      </Inline>
    </Panel>
  );
}
