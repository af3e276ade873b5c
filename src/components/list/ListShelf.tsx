import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLists } from '../../hooks/useLists';
import { ActionButton, EmptyState, LongList, Row, RowGroup } from '../common';
import { listRowProps } from './listRowProps';
import { useNewList } from './useNewList';

/** The Library's lists. */
export const ListShelf = memo(() => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lists = useLists();
  const newList = useNewList();
  const create = {
    icon: 'plus',
    label: t('lists.new'),
    onPress: () => newList(),
  } as const;
  return (
    <LongList
      data={lists}
      keyExtractor={list => list.id}
      ListHeaderComponent={
        lists.length > 0 ? <ActionButton look="soft" {...create} /> : undefined
      }
      ListEmptyComponent={
        <EmptyState
          icon="format-list-bulleted"
          title={t('lists.none.title')}
          message={t('lists.none.message')}
        >
          <ActionButton {...create} />
        </EmptyState>
      }
      renderItem={({ item }) => (
        <RowGroup>
          <Row
            {...listRowProps(t, item)}
            onPress={() => navigation.navigate('List', { listId: item.id })}
          />
        </RowGroup>
      )}
    />
  );
});
