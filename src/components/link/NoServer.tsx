import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common';

export function NoServer() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="link-variant-off"
      title={t('links.noServer.title')}
      message={t('links.noServer.message')}
    />
  );
}
