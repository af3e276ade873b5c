import { useTranslation } from 'react-i18next';
import { usePrompts } from './usePrompts';

export function useConfirmDiscard() {
  const { confirm } = usePrompts();
  const { t } = useTranslation();
  return () =>
    confirm({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.unsaved.discard'),
      cancelLabel: t('common.unsaved.keep'),
      destructive: true,
    });
}
