import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useNotebook } from '../../hooks/useNotebook';
import type { RestoreMode } from '../../notebook/backup/backup';
import { isWorthKeeping } from '../../notebook/backup/restore';
import type { OpenBackup } from '../../services/backup/readBackup';
import {
  ActionButton,
  AppText,
  ChoiceRow,
  RowGroup,
  Section,
  Sheet,
  Stack,
} from '../common';
import { BackupCounts } from './BackupCounts';

const MODES = [
  { mode: 'merge', icon: 'call-merge', tone: 'link' },
  { mode: 'replace', icon: 'swap-horizontal', tone: 'dialogue' },
] as const;

interface BackupSheetProps {
  backup: OpenBackup;
  onChoose(mode: RestoreMode): void;
}

/** Shows what a backup holds, and asks whether to merge or replace. */
export function BackupSheet({
  backup: { counts, exportedAt },
  onChoose,
}: BackupSheetProps) {
  const { t } = useTranslation();
  const { date } = useFormats();
  // A new phone has nothing to lose, and only a replace brings the settings too.
  const usual = useNotebook(isWorthKeeping) ? 'merge' : 'replace';
  const [chosen, setChosen] = useState<RestoreMode>(usual);
  return (
    <Sheet
      title={t('backup.import.title')}
      footer={
        <ActionButton
          label={t(`backup.${chosen}.action`)}
          onPress={() => onChoose(chosen)}
        />
      }
    >
      <Section
        title={t('backup.import.holds')}
        aside={
          !!exportedAt && (
            <AppText variant="small" tone="muted">
              {date(exportedAt, 'PPp')}
            </AppText>
          )
        }
      >
        <BackupCounts counts={counts} />
      </Section>
      <Section title={t('backup.import.how')}>
        <Stack role="radiogroup" aria-label={t('backup.import.how')}>
          <RowGroup>
            {MODES.map(({ mode, ...look }) => (
              <ChoiceRow
                key={mode}
                {...look}
                role="radio"
                title={t(`backup.${mode}.title`)}
                subtitle={t(`backup.${mode}.hint`)}
                checked={mode === chosen}
                onPress={() => setChosen(mode)}
              />
            ))}
          </RowGroup>
        </Stack>
      </Section>
    </Sheet>
  );
}
