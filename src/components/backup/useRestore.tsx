import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePresent } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useConfirmLinkGains } from '../../hooks/useConfirmLinkGains';
import { useFormats } from '../../hooks/useFormats';
import { usePrompts } from '../../hooks/usePrompts';
import { useRun, type Job } from '../../hooks/useRun';
import type { RestoreMode } from '../../notebook/backup/backup';
import { isWorthKeeping } from '../../notebook/backup/restore';
import { linksLeftOnline } from '../../notebook/links/restore';
import type { RestorePlan } from '../../services/backup/plan';
import type { ReplacedNotebook } from '../../services/backup/replacedNotebooks';
import type { PickedFile } from '../../types/files';
import { dotted } from '../../utils/dotted';
import { BackupSheet } from './BackupSheet';
import { RestoredDialog } from './RestoredDialog';
import { leftOnlineWarning, paragraphs, takeDownWarning } from './wording';

/** Walks the reader through taking in a backup, or a notebook that one replaced. */
export function useRestore() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date } = useFormats();
  const { backups } = useServices();
  const { choose, confirm } = usePrompts();
  const confirmLinkGains = useConfirmLinkGains();
  const present = usePresent();
  const run = useRun();

  function confirmReplace({ before, after, linksTakenDown }: RestorePlan) {
    const losses = paragraphs(
      isWorthKeeping(before) && t('backup.replace.kept'),
      takeDownWarning(t, linksTakenDown),
      leftOnlineWarning(t, linksLeftOnline(before, after)),
    );
    return (
      !losses ||
      confirm({
        title: t('backup.replace.question'),
        message: losses,
        confirmLabel: t('backup.replace.title'),
        destructive: true,
      })
    );
  }

  const agreesTo = (plan: RestorePlan) =>
    plan.mode === 'merge'
      ? confirmLinkGains(plan.linksGaining)
      : confirmReplace(plan);

  async function restore(makePlan: Job<RestorePlan>, onDone?: () => void) {
    const plan = await run(makePlan, {
      title: t('backup.import.comparing'),
      stoppable: true,
    });
    if (!plan || !(await agreesTo(plan))) {
      return;
    }
    const outcome = await run(plan.commit, {
      title: t(`backup.${plan.mode}.saving`),
      stoppable: true,
    });
    if (!outcome) {
      return;
    }
    const reviewsLinks = await present<boolean>(close => (
      <RestoredDialog
        plan={plan}
        settingsFailed={outcome.settingsFailed}
        onDone={() => close(false)}
        onReviewLinks={() => close(true)}
      />
    ));
    if (reviewsLinks) {
      navigation.navigate('Links');
    } else {
      onDone?.();
    }
  }

  async function importBackup(file: PickedFile, onDone?: () => void) {
    const backup = await run(options => backups.read(file, options), {
      title: t('backup.import.reading'),
      stoppable: true,
    });
    const mode =
      backup &&
      (await present<RestoreMode>(close => (
        <BackupSheet backup={backup} onChoose={close} />
      )));
    if (mode) {
      await restore(options => backups.plan(backup, mode, options), onDone);
    }
  }

  async function bringBack(copies: ReplacedNotebook[]) {
    const chosen = await choose(
      t('backup.bringBack.title'),
      copies.map(copy => ({
        value: copy,
        title: dotted(
          t('common.quoteCount', { count: copy.counts.quotes }),
          t('common.bookCount', { count: copy.counts.books }),
        ),
        subtitle: t('backup.bringBack.replacedOn', {
          date: date(copy.replacedAt, 'PPp'),
        }),
      })),
    );
    if (chosen) {
      await restore(options => backups.planBringBack(chosen, options));
    }
  }

  return { importBackup, bringBack };
}
