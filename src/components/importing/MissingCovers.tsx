import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useNotebook } from '../../hooks/useNotebook';
import { useRun } from '../../hooks/useRun';
import type { MissingCoversResult } from '../../services/covers/missingCovers';
import type { Id } from '../../types/model';
import {
  ActionButton,
  AppText,
  IconTile,
  Inline,
  Notice,
  Panel,
  Stack,
} from '../common';

const ENDING_LOOKS = {
  finished: { icon: 'check-circle-outline', tone: 'good' },
  stopped: { icon: 'stop-circle-outline', tone: 'muted' },
  needsConnection: { icon: 'cloud-off-outline', tone: 'caution' },
  diskFull: { icon: 'alert-outline', tone: 'caution' },
} as const;

/** Offers to look up the covers that these books lack, and says how that went. */
export function MissingCovers({ bookIds }: { bookIds: Id[] }) {
  const { t } = useTranslation();
  const { covers } = useServices();
  const run = useRun();
  const missing = useNotebook(() => covers.countMissing(bookIds));
  const [result, setResult] = useState<MissingCoversResult>();

  async function find() {
    setResult(undefined);
    setResult(
      await run(options => covers.findMissing(bookIds, options), {
        title: t('covers.searching'),
        stoppable: true,
      }),
    );
  }

  function describe({ found, ending }: MissingCoversResult) {
    const score = t('importScreen.covers.found', { count: found });
    return missing > 0
      ? `${score} ${t(`importScreen.covers.${ending}`)}`
      : score;
  }

  return (
    <Stack gap="sm">
      {result && (
        <Notice {...ENDING_LOOKS[result.ending]} text={describe(result)} />
      )}
      {missing > 0 && result?.ending !== 'finished' && (
        <Panel>
          <Inline gap="md">
            <IconTile icon="image-search-outline" />
            <AppText variant="strong">
              {t('importScreen.covers.title', { count: missing })}
            </AppText>
          </Inline>
          <AppText variant="small" tone="muted">
            {t('importScreen.covers.message')}
          </AppText>
          <ActionButton look="soft" label={t('covers.find')} onPress={find} />
        </Panel>
      )}
    </Stack>
  );
}
