import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common';
import type { Receipt } from '../notebook/change';
import { useActions } from './useNotebook';
import { longIfMany, useRun, type Job } from './useRun';

/** Runs a change, then says that it is done with a toast that offers Undo. Resolves to whether it was saved. */
export function useUndoable() {
  const run = useRun();
  const { undo } = useActions();
  const { t } = useTranslation();

  return useCallback(
    async (doneText: string, change: Job<Receipt>, quoteCount = 0) => {
      const long = longIfMany(quoteCount);
      const receipt = await run(change, long);
      if (receipt) {
        const onPress = async () => {
          if (await run(options => undo(receipt, options), long)) {
            showToast(t('common.undone'));
          }
        };
        showToast(doneText, { action: { label: t('common.undo'), onPress } });
      }
      return !!receipt;
    },
    [run, undo, t],
  );
}
