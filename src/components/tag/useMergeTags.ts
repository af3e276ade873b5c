import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useServices } from '../../context/ServicesContext';
import { useConfirmLinkGains } from '../../hooks/useConfirmLinkGains';
import { usePrompts } from '../../hooks/usePrompts';
import { longIfMany, useRun } from '../../hooks/useRun';
import { useUndoable } from '../../hooks/useUndoable';
import { applyInSlices } from '../../notebook/change';
import { linksGainingContent } from '../../notebook/links/gaining';
import { countQuotesWithTag } from '../../notebook/lookups';
import { mergeTags } from '../../notebook/tags';
import { ruleContext } from '../../services/store';
import type { Tag } from '../../types/model';
import { runInSlices, type WorkOptions } from '../../utils/work';

type Merge = Parameters<typeof mergeTags>[1];

/** Offers to merge two tags, asks again if a live link would show more, and resolves to whether they were merged. */
export function useMergeTags() {
  const { t } = useTranslation();
  const { store, actions } = useServices();
  const { clock } = usePlatform();
  const { confirm } = usePrompts();
  const confirmLinkGains = useConfirmLinkGains();
  const run = useRun();
  const undoable = useUndoable();

  async function linksWidenedBy(merge: Merge, options: WorkOptions) {
    const context = ruleContext(clock);
    const before = store.get();
    const after = await runInSlices(
      applyInSlices(before, mergeTags(before, merge, context)),
    );
    return runInSlices(
      linksGainingContent(before, after, context.now),
      options,
    );
  }

  return async (duplicate: Tag, kept: Tag) => {
    const merge = { duplicateId: duplicate.id, keptId: kept.id };
    const names = { name: duplicate.name, kept: kept.name };
    const count = countQuotesWithTag(store.get(), duplicate.id);
    const isWanted = await confirm({
      title: t('tags.merge.title', names),
      message: t('tags.merge.message', { ...names, count }),
      confirmLabel: t('tags.merge.confirm'),
    });
    const widened =
      isWanted &&
      (await run(options => linksWidenedBy(merge, options), longIfMany(count)));
    if (!widened || !(await confirmLinkGains(widened))) {
      return false;
    }
    return undoable(
      t('tags.merge.done'),
      options => actions.mergeTags(merge, options),
      count,
    );
  };
}
