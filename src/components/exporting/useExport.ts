import { useServices } from '../../context/ServicesContext';
import type { ExportScope } from '../../notebook/exporting/exportFile';

export function useExport() {
  const { exporter } = useServices();
  return (scope: ExportScope) => exporter.share(scope, 'markdown');
}
