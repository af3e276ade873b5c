import { useTranslation } from 'react-i18next';
import { usePresent } from '../../context/OverlayContext';
import { usePlatform } from '../../context/PlatformContext';
import { useServices } from '../../context/ServicesContext';
import { useRun } from '../../hooks/useRun';
import { translateMessage } from '../../i18n';
import { linkProblem, type LinkInput } from '../../notebook/links/save';
import { isLive } from '../../notebook/links/state';
import { dayOf } from '../../utils/days';
import { showToast } from '../common';
import { PreviewSheet } from './PreviewSheet';
import { SendSheet } from './SendSheet';

/** The one way that choices go live: the reader first sees all that they would send. */
export function usePublish() {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { store, actions } = useServices();
  const present = usePresent();
  const run = useRun();

  return async function publish(input: LinkInput, onSaved?: () => void) {
    const problem = linkProblem(store.get(), input, dayOf(clock.now()));
    if (problem) {
      showToast(translateMessage(t, problem), { tone: 'danger' });
      return;
    }
    const old = store.get().shareLinks.get(input.id);
    const isUpdate = !!old && isLive(old);
    const agreed = await present<true>(close => (
      <PreviewSheet
        input={input}
        confirmLabel={t(isUpdate ? 'links.update' : 'links.publish')}
        onConfirm={() => close(true)}
      />
    ));
    const save = () =>
      actions.saveLink(input).then(() => actions.publishLink(input.id));
    if (!agreed || !(await run(save))) {
      return;
    }
    onSaved?.();
    if (isUpdate) {
      showToast(t('links.saved'));
    } else {
      present(() => <SendSheet linkId={input.id} />);
    }
  };
}
