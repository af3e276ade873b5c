import type { FlashListProps } from '@shopify/flash-list';
import { useBackToTop } from '../../hooks/useBackToTop';
import { AppText } from './AppText';
import { LongList, Pinned } from './Scrolling';
import { SearchField } from './SearchField';

interface FilteredListProps<Item> extends FlashListProps<Item> {
  label: string;
  typed: string;
  onType(text: string): void;
  emptyText?: string;
}

/** A long list under the field that filters it. */
export function FilteredList<Item extends { id: string }>({
  label,
  typed,
  onType,
  emptyText,
  ...list
}: FilteredListProps<Item>) {
  return (
    <>
      <Pinned>
        <SearchField label={label} value={typed} onChangeText={onType} />
      </Pinned>
      <LongList
        ref={useBackToTop<Item>(typed)}
        keyExtractor={item => item.id}
        ListEmptyComponent={
          <AppText tone="muted" centered>
            {emptyText}
          </AppText>
        }
        {...list}
      />
    </>
  );
}
