import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackToTop } from '../../hooks/useBackToTop';
import { useFormats } from '../../hooks/useFormats';
import { countResults } from '../../notebook/search/query';
import type { Id } from '../../types/model';
import { ActionButton, AppText, LongList, Section } from '../common';
import { FoundQuote } from './FoundQuote';
import { FoundBook, FoundCharacter } from './FoundRows';
import {
  NothingFound,
  NothingSaved,
  type NothingFoundProps,
} from './NothingFound';
import { isBlank, type ResultItem, type SectionName } from './sections';
import { TopTags } from './TopTags';
import type { Answer } from './useSearch';

interface ResultListProps extends NothingFoundProps {
  selectedIds?: ReadonlySet<Id>;
  onToggle(id: Id): void;
  onShowMore(answer: Answer, section: SectionName): void;
}

export const ResultList = memo((props: ResultListProps) => {
  const { answer, selectedIds, onToggle, onShowMore, onChangeFilters } = props;
  const { query, notebook, found, items } = answer;
  const { t } = useTranslation();
  const { number } = useFormats();
  const list = useBackToTop<ResultItem>(query);
  const isOverview = isBlank(query);

  useAnnouncement(
    isOverview ? undefined : t('search.found', { count: countResults(found) }),
  );

  function renderItem({ item }: { item: ResultItem }) {
    switch (item.type) {
      case 'heading': {
        const { section, shown, total } = item;
        return (
          <Section
            title={t(`search.groups.${section}`)}
            aside={
              <AppText variant="caption" tone="muted">
                {shown < total
                  ? t('search.shownOf', { shown, total })
                  : number(total)}
              </AppText>
            }
          />
        );
      }
      case 'book':
        return <FoundBook book={item.book} typed={query.text} />;
      case 'character':
        return <FoundCharacter character={item.character} typed={query.text} />;
      case 'quote':
        return (
          <FoundQuote
            quote={item.quote}
            typed={query.text}
            selected={selectedIds?.has(item.id)}
            onToggle={onToggle}
          />
        );
      case 'more':
        return (
          <ActionButton
            look="soft"
            label={t('search.showMore')}
            aria-label={t(`search.more.${item.section}`)}
            onPress={() => onShowMore(answer, item.section)}
          />
        );
    }
  }

  return (
    <LongList
      ref={list}
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      renderItem={renderItem}
      ListHeaderComponent={
        isOverview && notebook.tags.size > 0 ? (
          <TopTags notebook={notebook} onChangeFilters={onChangeFilters} />
        ) : undefined
      }
      ListEmptyComponent={
        isOverview ? <NothingSaved /> : <NothingFound {...props} />
      }
    />
  );
});
