import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { usePlatform } from '../../context/PlatformContext';
import { useServices } from '../../context/ServicesContext';
import { useConfirmLinkGains } from '../../hooks/useConfirmLinkGains';
import { useRun } from '../../hooks/useRun';
import type { Receipt } from '../../notebook/change';
import { linksGainingFromImport } from '../../notebook/importing/effects';
import type { ImportChoice, ImportPlan } from '../../notebook/importing/plan';
import { ruleContext } from '../../services/store';
import type { PickedFile } from '../../types/files';
import type { Id } from '../../types/model';
import type { ShareLink } from '../../types/shareLink';
import { stage } from '../../utils/pace';
import { runInSlices, type WorkOptions } from '../../utils/work';
import { useRestore } from '../backup/useRestore';
import { showToast } from '../common';
import { usePickFile } from '../../hooks/usePickFile';

export interface Preview {
  /** Tells one reading of a file from the next. */
  id: Id;
  fileName: string;
  plan: ImportPlan;
  /** The live links that the whole file would add to. */
  links: ShareLink[];
}

/** The steps of an import: a file becomes a preview, and a saved preview a receipt. */
export function useImport() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = usePlatform();
  const { actions, backups, importer, store } = useServices();
  const { importBackup } = useRestore();
  const confirmLinkGains = useConfirmLinkGains();
  const pickFile = usePickFile();
  const run = useRun();
  const [step, setStep] = useState<{ preview?: Preview; receipt?: Receipt }>(
    {},
  );

  const linksGaining = (choice: ImportChoice, options: WorkOptions) =>
    runInSlices(
      linksGainingFromImport(store.get(), choice, ruleContext(clock)),
      options,
    );

  async function showPreview(file: PickedFile, options: WorkOptions) {
    const plan = await importer.preview(file, stage(options, 0, 0.8));
    const links = await linksGaining({ plan }, stage(options, 0.8, 1));
    setStep({ preview: { id: uuid(), fileName: file.name, plan, links } });
  }

  async function open(file: PickedFile) {
    // A file that can't be read goes on to the importer, which says so.
    if (await backups.recognises(file).catch(() => false)) {
      await importBackup(file, () => navigation.goBack());
    } else {
      await run(options => showPreview(file, options), {
        title: t('importScreen.reading'),
        stoppable: true,
      });
    }
  }

  async function agreesToShare(choice: ImportChoice) {
    const links = await run(options => linksGaining(choice, options), {
      title: t('importScreen.checkingLinks'),
      stoppable: true,
    });
    return !!links && confirmLinkGains(links);
  }

  async function save(choice: ImportChoice) {
    if (step.preview?.links.length && !(await agreesToShare(choice))) {
      return;
    }
    const receipt = await run(options => importer.save(choice, options), {
      title: t('importScreen.saving'),
      stoppable: true,
    });
    if (receipt) {
      setStep({ receipt });
    }
  }

  async function undo(receipt: Receipt) {
    const title = t('importScreen.done.undoing');
    if (await run(options => actions.undo(receipt, options), { title })) {
      setStep({});
      showToast(t('importScreen.done.undone'));
    }
  }

  return { ...step, choose: () => pickFile(open), save, undo };
}
