import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAskName } from '../../hooks/useAskName';
import { usePrompts } from '../../hooks/usePrompts';
import { useUndoable } from '../../hooks/useUndoable';
import { tagNamed } from '../../notebook/lookups';
import type { Tag } from '../../types/model';
import { useMergeTags } from './useMergeTags';
import { usePickTag } from './usePickTag';

export function useTagMenu() {
  const { t } = useTranslation();
  const { store, actions } = useServices();
  const { menu } = usePrompts();
  const askName = useAskName();
  const pickTag = usePickTag();
  const offerMerge = useMergeTags();
  const undoable = useUndoable();

  /** When the merge is declined, the rule's refusal says under the field that the name is taken. */
  async function saveName(tag: Tag, name: string) {
    const namesake = tagNamed(store.get(), name);
    const isTaken = namesake && namesake.id !== tag.id;
    if (name === tag.name || (isTaken && (await offerMerge(tag, namesake)))) {
      return;
    }
    const receipt = await actions.renameTag({ id: tag.id, name });
    undoable(t('tags.renamed'), async () => receipt);
  }

  async function mergeAway(tag: Tag) {
    const title = t('tags.merge.choose', { name: tag.name });
    const kept = await pickTag(title, tag.id);
    if (kept) {
      offerMerge(tag, kept);
    }
  }

  return (tag: Tag) =>
    menu(tag.name, [
      {
        icon: 'pencil-outline',
        title: t('common.rename'),
        onPress: () =>
          askName({
            title: t('tags.rename'),
            label: t('tags.name'),
            field: 'tagName',
            initial: tag.name,
            onSave: name => saveName(tag, name),
          }),
      },
      store.get().tags.size > 1 && {
        icon: 'call-merge',
        title: t('tags.merge.action'),
        onPress: () => mergeAway(tag),
      },
    ]);
}
