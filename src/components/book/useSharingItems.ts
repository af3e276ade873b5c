import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../hooks/usePrompts';
import type { Id } from '../../types/model';
import { useExport } from '../exporting/useExport';

/** The ways to send a book or a list out, for its menu. */
export function useSharingItems() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportQuotes = useExport();
  return (of: 'book' | 'list', id: Id): MenuItem[] => [
    {
      icon: 'link-variant',
      title: t('common.shareAsLink'),
      onPress: () =>
        navigation.navigate('LinkEditor', { scope: `${of}s`, scopeIds: [id] }),
    },
    {
      icon: 'export-variant',
      title: t('common.exportQuotes'),
      onPress: () => exportQuotes({ of, id }),
    },
  ];
}
