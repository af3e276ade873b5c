import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  EmptyState,
  LongList,
  Screen,
  Stack,
} from '../components/common';
import { LibraryName } from '../components/link/LibraryName';
import { LinkCard } from '../components/link/LinkCard';
import { NoServer } from '../components/link/NoServer';
import { PendingDeletes } from '../components/link/PendingDeletes';
import { usePlatform } from '../context/PlatformContext';
import { useNotebook } from '../hooks/useNotebook';
import { listedLinks } from '../notebook/links/state';
import type { ScreenProps } from '../types/routes';

export function LinksScreen({ navigation }: ScreenProps<'Links'>) {
  const { t } = useTranslation();
  const { shareBackend } = usePlatform();
  const links = useNotebook(listedLinks);
  return (
    <Screen
      title={t('common.pages.links')}
      footer={
        shareBackend && (
          <ActionButton
            icon="plus"
            label={t('links.new')}
            onPress={() => navigation.navigate('LinkEditor', {})}
          />
        )
      }
    >
      <LongList
        data={links}
        keyExtractor={link => link.id}
        ListHeaderComponent={
          <Stack gap="md">
            {shareBackend ? <LibraryName /> : <NoServer />}
            <PendingDeletes />
          </Stack>
        }
        ListEmptyComponent={
          shareBackend && (
            <EmptyState
              icon="link-variant"
              title={t('links.empty.title')}
              message={t('links.empty.message')}
            />
          )
        }
        renderItem={({ item }) => <LinkCard link={item} />}
      />
    </Screen>
  );
}
