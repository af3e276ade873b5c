import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useRun } from '../../hooks/useRun';
import type { LinkAddress } from '../../types/shareLink';
import { showToast } from '../common';

/** The page's address, and the two ways to hand it on. */
export function useSendLink({ slug }: LinkAddress) {
  const { t } = useTranslation();
  const { shareBackend, clipboard, shareSheet } = usePlatform();
  const run = useRun();
  const address = shareBackend?.pageUrl(slug) ?? '';
  return {
    address,
    send: () => run(() => shareSheet.shareText(address)),
    copy() {
      clipboard.copy(address);
      showToast(t('links.copied'));
    },
  };
}
