import { useTranslation } from 'react-i18next';
import { countBy } from '../../notebook/backup/backup';
import type { RestorePlan } from '../../services/backup/plan';
import { ActionButton, Dialog, Notice, Section } from '../common';
import { BackupCounts, hasAny } from './BackupCounts';

interface RestoredDialogProps {
  plan: RestorePlan;
  settingsFailed: boolean;
  onDone(): void;
  onReviewLinks(): void;
}

export function RestoredDialog({
  plan,
  settingsFailed,
  onDone,
  onReviewLinks,
}: RestoredDialogProps) {
  const { t } = useTranslation();
  const arrived = countBy(name => plan.added[name] + plan.updated[name]);
  const merged = plan.mode === 'merge';
  const waitingLinks = arrived.shareLinks;
  return (
    <Dialog
      title={t(`backup.${plan.mode}.done`)}
      message={
        merged && !hasAny(arrived) ? t('backup.merge.nothingNew') : undefined
      }
      buttons={
        <>
          {waitingLinks > 0 && (
            <ActionButton
              grow
              look="soft"
              label={t('backup.links.review')}
              onPress={onReviewLinks}
            />
          )}
          <ActionButton grow label={t('common.done')} onPress={onDone} />
        </>
      }
    >
      {merged ? (
        (['added', 'updated'] as const)
          .filter(how => hasAny(plan[how]))
          .map(how => (
            <Section key={how} title={t(`backup.merge.${how}`)}>
              <BackupCounts counts={plan[how]} />
            </Section>
          ))
      ) : (
        <BackupCounts counts={arrived} />
      )}
      {settingsFailed && (
        <Notice
          icon="alert-outline"
          tone="caution"
          text={t('backup.replace.settingsFailed')}
        />
      )}
      {waitingLinks > 0 && (
        <Notice
          icon="link-variant"
          text={t('backup.links.waiting', { count: waitingLinks })}
        />
      )}
    </Dialog>
  );
}
