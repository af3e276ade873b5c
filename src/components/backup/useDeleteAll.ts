import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { usePrompts } from '../../hooks/usePrompts';
import { useRun } from '../../hooks/useRun';
import { linksLeftOnline, linksTakenDown } from '../../notebook/links/restore';
import { EMPTY_NOTEBOOK } from '../../notebook/notebook';
import { showToast } from '../common';
import { useLastBackup } from './useLastBackup';
import { leftOnlineWarning, paragraphs, takeDownWarning } from './wording';

export function useDeleteAll() {
  const { t } = useTranslation();
  const { backups, store } = useServices();
  const { confirm } = usePrompts();
  const lastBackup = useLastBackup();
  const run = useRun();

  return async () => {
    const agreed = await confirm({
      title: t('backup.deleteAll.question'),
      message: paragraphs(
        t('backup.deleteAll.message'),
        takeDownWarning(t, linksTakenDown(store.get())),
        leftOnlineWarning(t, linksLeftOnline(store.get(), EMPTY_NOTEBOOK)),
        lastBackup ?? t('backup.deleteAll.noBackup'),
      ),
      confirmLabel: t('backup.deleteAll.action'),
      destructive: true,
    });
    const title = t('backup.deleteAll.deleting');
    if (agreed && (await run(backups.deleteAll, { title }))) {
      showToast(t('backup.deleteAll.done'));
    }
  };
}
