import { useTranslation } from 'react-i18next';
import { namingLinks } from '../components/backup/wording';
import type { ShareLink } from '../types/shareLink';
import { usePrompts } from './usePrompts';

/** Names the live links that a change would add to, if any, and resolves to whether to go on. */
export function useConfirmLinkGains() {
  const { t } = useTranslation();
  const { confirm } = usePrompts();
  return async (links: readonly ShareLink[]) =>
    links.length === 0 ||
    confirm({
      title: t('common.linkGains.title', { count: links.length }),
      message: t('common.linkGains.message', namingLinks(links)),
      confirmLabel: t('common.linkGains.confirm'),
    });
}
