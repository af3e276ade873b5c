import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notebook } from '../../notebook/notebook';
import type { SearchFilters } from '../../notebook/search/query';
import { tagsByUse } from '../../notebook/tags';
import { ActionButton, Chip, Chips, Section } from '../common';

interface TopTagsProps {
  notebook: Notebook;
  onChangeFilters(filters: SearchFilters): void;
}

const MOST_CHIPS = 6;

/** The most used tags, each a filter, and the way to all the others. */
export const TopTags = memo(({ notebook, onChangeFilters }: TopTagsProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section
      title={t('tags.title')}
      aside={
        <ActionButton
          look="plain"
          label={t('search.allTags')}
          onPress={() => navigation.navigate('Tags')}
        />
      }
    >
      <Chips>
        {tagsByUse(notebook)
          .slice(0, MOST_CHIPS)
          .map(({ id, name }) => (
            <Chip
              key={id}
              icon="tag-outline"
              text={name}
              onPress={() => onChangeFilters({ tagId: id })}
            />
          ))}
      </Chips>
    </Section>
  );
});
