import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pinned, Screen, SearchField } from '../components/common';
import { AddQuoteButton } from '../components/quote/AddQuoteButton';
import { FilterChips } from '../components/search/FilterChips';
import { Preparing } from '../components/search/Preparing';
import { ResultList } from '../components/search/ResultList';
import { useResultSelection } from '../components/search/useResultSelection';
import { useSearch } from '../components/search/useSearch';
import {
  SelectButton,
  SelectionBar,
} from '../components/selection/SelectionBar';
import type { SearchFilters } from '../notebook/search/query';
import type { ScreenProps } from '../types/routes';

export function SearchScreen() {
  return <Search kind="tab" initialFilters={{}} />;
}

export function ResultsScreen({ route }: ScreenProps<'Results'>) {
  return <Search kind="page" initialFilters={route.params} />;
}

interface SearchProps {
  kind: 'tab' | 'page';
  initialFilters: SearchFilters;
}

function Search({ kind, initialFilters }: SearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(initialFilters);
  const { answer, showMore } = useSearch(text, filters);
  const { selection, canSelect, selectAll } = useResultSelection(answer);

  return (
    <Screen
      kind={kind}
      title={t('common.tabs.search')}
      actions={canSelect && <SelectButton selection={selection} />}
      footer={
        selection.ids && (
          <SelectionBar selection={selection} onSelectAll={selectAll} />
        )
      }
    >
      <Pinned>
        <SearchField
          label={t('search.field')}
          placeholder={t('search.hint')}
          value={text}
          onChangeText={setText}
        />
      </Pinned>
      <FilterChips filters={filters} onChange={setFilters} />
      {answer ? (
        <ResultList
          answer={answer}
          selectedIds={selection.ids}
          onToggle={selection.toggle}
          onShowMore={showMore}
          onChangeText={setText}
          onChangeFilters={setFilters}
        />
      ) : (
        <Preparing />
      )}
      {kind === 'tab' && !selection.ids && (
        <AddQuoteButton bookId={filters.bookId} />
      )}
    </Screen>
  );
}
