import { useTranslation } from 'react-i18next';
import { usePresent } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { usePrompts } from '../../hooks/usePrompts';
import type { Job } from '../../hooks/useRun';
import { useUndoable } from '../../hooks/useUndoable';
import type { Receipt } from '../../notebook/change';
import { charactersLostByMove } from '../../notebook/quotes';
import { usePickBook } from '../book/usePickBook';
import { kindOptions } from '../quote/Kinds';
import { useConfirmMove } from '../quote/useConfirmMove';
import { useDeleteQuotes } from '../quote/useDeleteQuotes';
import { AddTagsSheet } from './AddTagsSheet';
import type { Selection } from './useSelection';

/** What can be done to the selected quotes, each as one change that can be undone. */
export function useBulkActions(selection: Selection) {
  const { t } = useTranslation();
  const { store, actions } = useServices();
  const { choose } = usePrompts();
  const present = usePresent();
  const pickBook = usePickBook();
  const confirmMove = useConfirmMove();
  const deleteQuotes = useDeleteQuotes();
  const undoable = useUndoable();
  const ids = Array.from(selection.ids ?? []);
  const count = ids.length;

  async function apply(doneText: string, change: Job<Receipt>) {
    if (await undoable(doneText, change, count)) {
      selection.stop();
    }
  }

  async function tag() {
    const tagNames = await present<string[]>(close => (
      <AddTagsSheet onChosen={close} />
    ));
    if (tagNames?.length) {
      apply(t('selection.tagged', { count }), options =>
        actions.tagQuotes({ ids, tagNames }, options),
      );
    }
  }

  async function setKind() {
    const kind = await choose(t('editor.kind'), kindOptions(t));
    if (kind) {
      apply(t('selection.changed', { count }), options =>
        actions.markQuotes({ ids, kind }, options),
      );
    }
  }

  async function move() {
    const picked = await pickBook();
    const notebook = store.get();
    const characterIds = notebook.quotes
      .getMany(ids)
      .flatMap(quote => quote.characterIds);
    if (
      picked &&
      (await confirmMove(
        charactersLostByMove(notebook, characterIds, picked.bookId),
      ))
    ) {
      apply(t('selection.moved', { count }), options =>
        actions.moveQuotes({ ids, ...picked }, options),
      );
    }
  }

  return [
    {
      icon: 'tag-plus-outline',
      tone: 'link',
      label: t('selection.tag'),
      onPress: tag,
    },
    {
      icon: 'shape-outline',
      tone: 'link',
      label: t('selection.kind'),
      onPress: setKind,
    },
    {
      icon: 'book-arrow-right-outline',
      tone: 'link',
      label: t('selection.move'),
      onPress: move,
    },
    {
      icon: 'delete-outline',
      tone: 'danger',
      label: t('common.delete'),
      onPress: () => deleteQuotes(ids, selection.stop),
    },
  ] as const;
}
