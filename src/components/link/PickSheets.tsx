import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useLists } from '../../hooks/useLists';
import { useTagsByUse } from '../../hooks/useTagsByUse';
import { filterTags } from '../../notebook/tags';
import type { Id } from '../../types/model';
import { idsOf, toggled } from '../../utils/arrays';
import { BookListSheet } from '../book/BookListSheet';
import {
  AppText,
  ChoiceRow,
  DoneButton,
  LongList,
  RowGroup,
  Sheet,
} from '../common';
import { FilteredList } from '../common/FilteredList';
import { listRowProps } from '../list/listRowProps';

interface PickProps<Picked = Id[]> {
  initial: Picked;
  /** Hears each tap, so that no way of closing the sheet loses a choice. */
  onChange(picked: Picked): void;
}

/** Starts from the ids that still exist, so that a tap leaves just what the reader sees checked. */
function usePicked(
  table: 'books' | 'lists' | 'tags',
  { initial, onChange }: PickProps,
) {
  const { store } = useServices();
  const [ids, setIds] = useState(() =>
    idsOf(store.get()[table].getMany(initial)),
  );
  function pick(next: Id[]) {
    setIds(next);
    onChange(next);
  }
  return { ids, pick, toggle: (id: Id) => pick(toggled(ids, id)) };
}

export function PickBooksSheet(props: PickProps) {
  const { t } = useTranslation();
  const { ids, toggle } = usePicked('books', props);
  return (
    <BookListSheet
      title={t('links.choose.books')}
      role="checkbox"
      checkedIds={ids}
      onPress={book => toggle(book.id)}
      footer={<DoneButton />}
    />
  );
}

export function PickListsSheet(props: PickProps) {
  const { t } = useTranslation();
  const { ids, toggle } = usePicked('lists', props);
  return (
    <Sheet tall title={t('links.choose.lists')} footer={<DoneButton />}>
      <LongList
        data={useLists()}
        keyExtractor={list => list.id}
        ListEmptyComponent={
          <AppText tone="muted" centered>
            {t('links.choose.noLists')}
          </AppText>
        }
        renderItem={({ item }) => (
          <RowGroup>
            <ChoiceRow
              {...listRowProps(t, item)}
              role="checkbox"
              checked={ids.includes(item.id)}
              onPress={() => toggle(item.id)}
            />
          </RowGroup>
        )}
      />
    </Sheet>
  );
}

/** Null stands for no narrowing, which only a tap here can bring about. */
export function PickTagsSheet({ initial, onChange }: PickProps<Id[] | null>) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [narrowed, setNarrowed] = useState(initial !== null);
  const { ids, pick, toggle } = usePicked('tags', {
    initial: initial ?? [],
    onChange(next) {
      setNarrowed(next.length > 0);
      onChange(next.length > 0 ? next : null);
    },
  });
  return (
    <Sheet tall title={t('links.tags.title')} footer={<DoneButton />}>
      <FilteredList
        label={t('links.tags.filter')}
        typed={typed}
        onType={setTyped}
        data={filterTags(useTagsByUse(), typed)}
        ListHeaderComponent={
          <RowGroup>
            <ChoiceRow
              role="checkbox"
              title={t('links.tags.any')}
              checked={!narrowed}
              onPress={() => pick([])}
            />
          </RowGroup>
        }
        emptyText={t(typed ? 'links.tags.noMatch' : 'links.tags.none')}
        renderItem={({ item }) => (
          <RowGroup>
            <ChoiceRow
              role="checkbox"
              title={item.name}
              checked={ids.includes(item.id)}
              onPress={() => toggle(item.id)}
            />
          </RowGroup>
        )}
      />
    </Sheet>
  );
}
