import { useTranslation } from 'react-i18next';
import { useActions } from '../../hooks/useNotebook';
import { usePrompts } from '../../hooks/usePrompts';
import { useRun } from '../../hooks/useRun';
import type { ShareLink } from '../../types/shareLink';
import { showToast } from '../common';

export function useDeleteLink() {
  const { t } = useTranslation();
  const { removeLink, forgetLink } = useActions();
  const { ask, confirmDelete } = usePrompts();
  const run = useRun();

  async function askHow({ recipientLabel, unconfirmed }: ShareLink) {
    const title = t('links.delete.title', { name: recipientLabel });
    if (!unconfirmed) {
      const message = t('links.delete.message');
      return (await confirmDelete({ title, message })) && removeLink;
    }
    return ask({ title, message: t('links.delete.fromBackup') }, [
      {
        value: removeLink,
        label: t('links.delete.withPage'),
        look: 'destructive',
      },
      { value: forgetLink, label: t('links.delete.onlyHere'), look: 'soft' },
      { value: undefined, label: t('common.cancel'), look: 'plain' },
    ]);
  }

  return async function deleteLink(link: ShareLink) {
    const remove = await askHow(link);
    if (remove && (await run(() => remove(link.id)))) {
      showToast(t('links.delete.done'));
    }
  };
}
