import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { hasFilters, type SearchFilters } from '../../notebook/search/query';
import { excerpt } from '../../utils/excerpt';
import { ActionButton, EmptyState } from '../common';
import { useLatestAnswer } from './useLatestAnswer';
import type { Answer } from './useSearch';

export interface NothingFoundProps {
  answer: Answer;
  onChangeText(text: string): void;
  onChangeFilters(filters: SearchFilters): void;
}

const QUOTED_LENGTH = 60;

function adviceFor({ query, notebook }: Answer) {
  const isFilterGone =
    (query.tagId && !notebook.tags.has(query.tagId)) ||
    (query.bookId && !notebook.books.has(query.bookId));
  if (isFilterGone) {
    return 'gone';
  }
  return hasFilters(query) ? 'tryFilters' : 'tryWords';
}

function useNearestSpelling(answer: Answer) {
  const { search } = useServices();
  const nearest = useLatestAnswer(
    useCallback(
      async (signal: AbortSignal) => ({
        answer,
        text: await search.suggest(answer.query, signal),
      }),
      [search, answer],
    ),
  );
  return nearest?.answer === answer ? nearest.text : undefined;
}

export function NothingFound({
  answer,
  onChangeText,
  onChangeFilters,
}: NothingFoundProps) {
  const { t } = useTranslation();
  const spelling = useNearestSpelling(answer);
  const text = excerpt(answer.query.text, QUOTED_LENGTH);
  return (
    <EmptyState
      icon="magnify"
      title={
        text
          ? t('search.nothing.title', { text })
          : t('search.nothing.noQuotes')
      }
      message={t(`search.nothing.${adviceFor(answer)}`)}
    >
      {!!spelling && (
        <ActionButton
          label={t('search.nothing.suggestion', { text: spelling })}
          onPress={() => onChangeText(spelling)}
        />
      )}
      {hasFilters(answer.query) && (
        <ActionButton
          look="soft"
          label={t('search.clearFilters')}
          onPress={() => onChangeFilters({})}
        />
      )}
    </EmptyState>
  );
}

export function NothingSaved() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="text-search"
      title={t('search.empty.title')}
      message={t('search.empty.message')}
    >
      <ActionButton
        label={t('home.empty.action')}
        onPress={() => navigation.navigate('QuoteEditor', {})}
      />
    </EmptyState>
  );
}
