import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { usePrompts } from '../../hooks/usePrompts';
import { useRun } from '../../hooks/useRun';
import { showToast } from '../common';

export function useExportBackup() {
  const { t } = useTranslation();
  const { backups } = useServices();
  const { tell } = usePrompts();
  const run = useRun();

  return async () => {
    const outcome = await run(backups.export, {
      title: t('backup.export.writing'),
      stoppable: true,
    });
    if (!outcome?.shared) {
      return;
    }
    const title = t('backup.export.done');
    const count = outcome.coversLeftOut;
    if (count > 0) {
      tell({ title, message: t('backup.export.coversLeftOut', { count }) });
    } else {
      showToast(title);
    }
  };
}
