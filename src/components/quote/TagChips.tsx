import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tag } from '../../types/model';
import { Chip, Chips, Section } from '../common';

export const TagChips = memo(({ tags }: { tags: readonly Tag[] }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('editor.tags')}>
      <Chips>
        {tags.map(({ id, name }) => (
          <Chip
            key={id}
            icon="tag-outline"
            text={name}
            onPress={() => navigation.navigate('Results', { tagId: id })}
          />
        ))}
      </Chips>
    </Section>
  );
});
