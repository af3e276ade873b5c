import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Inline, Screen, Stack } from '../components/common';
import { TagList } from '../components/tag/TagList';
import { TagRow } from '../components/tag/TagRow';
import { useTagMenu } from '../components/tag/useTagMenu';
import { useSetting } from '../context/SettingsContext';
import { useNotebook } from '../hooks/useNotebook';
import { byName } from '../notebook/order';
import type { ScreenProps } from '../types/routes';

export function TagsScreen({ navigation }: ScreenProps<'Tags'>) {
  const { t } = useTranslation();
  const language = useSetting('language');
  const tags = useNotebook(notebook => notebook.tags);
  const sorted = useMemo(() => byName(tags.all(), language), [tags, language]);
  const openMenu = useTagMenu();
  return (
    <Screen title={t('tags.title')}>
      <TagList
        tags={sorted}
        renderRow={tag => (
          <Inline>
            <Stack fill>
              <TagRow
                tag={tag}
                onPress={() =>
                  navigation.navigate('Results', { tagId: tag.id })
                }
              />
            </Stack>
            <IconButton
              icon="dots-vertical"
              tone="muted"
              label={t('tags.actions', { name: tag.name })}
              onPress={() => openMenu(tag)}
            />
          </Inline>
        )}
      />
    </Screen>
  );
}
