import { useTranslation } from 'react-i18next';
import { useNotebook } from '../../hooks/useNotebook';
import { countPendingDeletes } from '../../notebook/links/state';
import { Notice } from '../common';

export function PendingDeletes() {
  const { t } = useTranslation();
  const count = useNotebook(countPendingDeletes);
  return (
    count > 0 && (
      <Notice
        icon="cloud-clock-outline"
        tone="caution"
        text={t('links.stillOnline', { count })}
      />
    )
  );
}
