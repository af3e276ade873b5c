import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { filterTags } from '../../notebook/tags';
import type { Tag } from '../../types/model';
import { EmptyState, RowGroup, ScrollingBody } from '../common';
import { FilteredList } from '../common/FilteredList';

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
  const whyEmpty = tags.length > 0 ? 'noMatch' : 'empty';
  const empty = (
    <EmptyState
      icon="tag-outline"
      title={t(`tags.${whyEmpty}.title`, { text })}
      message={t(`tags.${whyEmpty}.message`)}
    />
  );
  return tags.length === 0 ? (
    <ScrollingBody>{empty}</ScrollingBody>
  ) : (
    <FilteredList
      label={t('tags.filter')}
      typed={typed}
      onType={setTyped}
      data={matches}
      renderItem={({ item }) => <RowGroup>{renderRow(item)}</RowGroup>}
      ListEmptyComponent={empty}
    />
  );
}
