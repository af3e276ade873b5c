import { useTranslation } from 'react-i18next';
import { useSetting } from '../../context/SettingsContext';
import { useFormats } from '../../hooks/useFormats';

/** Says when the last backup was exported, if one was. */
export function useLastBackup(): string | undefined {
  const { t } = useTranslation();
  const { date } = useFormats();
  const exportedAt = useSetting('lastBackupAt');
  return exportedAt && t('backup.export.last', { date: date(exportedAt) });
}
