import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressDialog, showToast } from '../components/common';
import { usePresent } from '../context/OverlayContext';
import { describeError } from '../i18n/describeError';
import { MANY_QUOTES } from '../notebook/change';
import { createObservable } from '../utils/observable';
import { painted } from '../utils/painted';
import { Cancelled, type WorkOptions } from '../utils/work';
import { usePrompts } from './usePrompts';

export type Job<Result> = (options: WorkOptions) => Promise<Result>;

export interface LongJob {
  title?: string;
  stoppable?: boolean;
}

/** For a job that changes this many quotes. */
export const longIfMany = (quoteCount: number): LongJob | undefined =>
  quoteCount >= MANY_QUOTES ? {} : undefined;

/**
 * Runs a job for the reader, and resolves to undefined when it fails or is
 * stopped. A failure is always shown. Progress is shown once the job reports
 * any, or from the start for a job that is known to be long.
 */
export function useRun() {
  const present = usePresent();
  const { tell } = usePrompts();
  const { t } = useTranslation();

  return useCallback(
    async <Result,>(
      job: Job<Result>,
      long?: LongJob,
    ): Promise<Result | undefined> => {
      const stopper = new AbortController();
      const progress = createObservable(0);
      let hideProgress: (() => void) | undefined;

      function onProgress(fraction: number) {
        progress.set(Math.round(fraction * 100) / 100);
        if (!hideProgress) {
          present(close => {
            hideProgress = close;
            return (
              <ProgressDialog
                title={long?.title ?? t('common.saving')}
                progress={progress}
                onStop={long?.stoppable ? () => stopper.abort() : undefined}
              />
            );
          });
        }
      }

      try {
        if (long) {
          onProgress(0);
          await painted();
        }
        return await job({ onProgress, signal: stopper.signal });
      } catch (error) {
        if (error instanceof Cancelled) {
          return undefined;
        }
        const message = describeError(t, error);
        if (long) {
          tell({ title: t('common.failed'), message });
        } else {
          showToast(message, { tone: 'danger' });
        }
        return undefined;
      } finally {
        hideProgress?.();
      }
    },
    [present, tell, t],
  );
}
