import { memo, useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useNotebook } from '../../hooks/useNotebook';
import type { SearchFilters } from '../../notebook/search/query';
import { excerpt } from '../../utils/excerpt';
import { Chip, ChipLine } from '../common';
import { useActiveFilters } from './useActiveFilters';
import { usePickFilter } from './usePickFilter';

interface FilterChipsProps {
  filters: SearchFilters;
  onChange(filters: SearchFilters): void;
}

const OFFERED = ['kind', 'tagId', 'bookId', 'favorites'] as const;
const CHIP_LENGTH = 32;

/** One line of chips. Those that are on come first, so that they are in view. */
export const FilterChips = memo(({ filters, onChange }: FilterChipsProps) => {
  const { t } = useTranslation();
  const line = useRef<ComponentRef<typeof ScrollView>>(null);
  const active = useActiveFilters(filters);
  const pick = usePickFilter();
  const hasQuotes = useNotebook(({ quotes }) => quotes.size > 0);

  async function turnOn(name: (typeof OFFERED)[number]) {
    const value = await pick[name]();
    if (value) {
      onChange({ ...filters, [name]: value });
      line.current?.scrollTo({ x: 0, animated: false });
    }
  }

  return (
    <ChipLine ref={line}>
      {active.map(({ name, icon, text }) => (
        <Chip
          key={name}
          filled
          icon={icon}
          endIcon="close"
          text={excerpt(text, CHIP_LENGTH)}
          label={t('search.removeFilter', { name: text })}
          onPress={() => onChange({ ...filters, [name]: undefined })}
        />
      ))}
      {OFFERED.filter(name => hasQuotes && !filters[name]).map(name => (
        <Chip
          key={name}
          endIcon={name === 'favorites' ? undefined : 'chevron-down'}
          text={t(`search.filters.${name}`)}
          label={t(`search.filterBy.${name}`)}
          onPress={() => turnOn(name)}
        />
      ))}
    </ChipLine>
  );
});
