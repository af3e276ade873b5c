import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { usePrompts } from '../../hooks/usePrompts';
import { useRun } from '../../hooks/useRun';
import type { ExportScope } from '../../notebook/exporting/exportFile';
import { hasContent } from '../../notebook/exporting/hasContent';
import { showToast } from '../common';

const FORMATS = [
  { format: 'markdown', icon: 'language-markdown-outline', tone: 'link' },
  { format: 'csv', icon: 'table', tone: 'good' },
] as const;

/** Asks for a format, then hands the file to the share sheet. */
export function useExport() {
  const { t } = useTranslation();
  const { exporter, store } = useServices();
  const { menu } = usePrompts();
  const run = useRun();

  return (scope: ExportScope) => {
    if (!hasContent(store.get(), scope)) {
      showToast(t('exporting.errors.nothing'), { tone: 'link' });
      return;
    }
    menu(
      t('common.exportQuotes'),
      FORMATS.map(({ format, ...look }) => ({
        ...look,
        title: t(`exportSheet.${format}.title`),
        subtitle: t(`exportSheet.${format}.hint`),
        onPress: () =>
          run(options => exporter.share(scope, format, options), {
            title: t('exportSheet.writing'),
            stoppable: true,
          }),
      })),
    );
  };
}
