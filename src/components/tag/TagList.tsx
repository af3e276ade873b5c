import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackToTop } from '../../hooks/useBackToTop';
import { filterTags } from '../../notebook/tags';
import type { Tag } from '../../types/model';
import { EmptyState, LongList, Pinned, RowGroup, SearchField } from '../common';

interface TagListProps {
  tags: readonly Tag[];
  renderRow(tag: Tag): ReactElement;
}

/** Tags under a field that filters them. */
export function TagList({ tags, renderRow }: TagListProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const text = useDeferredValue(typed);
  const matches = useMemo(() => filterTags(tags, text), [tags, text]);
  const list = useBackToTop<Tag>(text);
  const whyEmpty = tags.length > 0 ? 'noMatch' : 'empty';
  return (
    <>
      {tags.length > 0 && (
        <Pinned>
          <SearchField
            label={t('tags.filter')}
            value={typed}
            onChangeText={setTyped}
          />
        </Pinned>
      )}
      <LongList
        ref={list}
        data={matches}
        keyExtractor={tag => tag.id}
        renderItem={({ item }) => <RowGroup>{renderRow(item)}</RowGroup>}
        ListEmptyComponent={
          <EmptyState
            icon="tag-outline"
            title={t(`tags.${whyEmpty}.title`, { text })}
            message={t(`tags.${whyEmpty}.message`)}
          />
        }
      />
    </>
  );
}
