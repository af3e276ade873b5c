import { useTranslation } from 'react-i18next';
import type { OpenBackup } from '../../services/backup/readBackup';
import { AppText } from '../common';
import { Figures } from '../importing/Figures';

const COUNTED = [
  'quotes',
  'books',
  'covers',
  'characters',
  'tags',
  'lists',
  'shareLinks',
] as const;

type SomeCounts = Partial<OpenBackup['counts']>;

export const hasAny = (counts: SomeCounts) =>
  Object.values(counts).some(count => count > 0);

export function BackupCounts({ counts }: { counts: SomeCounts }) {
  const { t } = useTranslation();
  return hasAny(counts) ? (
    <Figures
      figures={COUNTED.map(name => ({
        name: `backup.counts.${name}`,
        count: counts[name] ?? 0,
      }))}
    />
  ) : (
    <AppText>{t('backup.nothing')}</AppText>
  );
}
