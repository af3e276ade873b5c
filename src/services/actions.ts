import { markBook, removeBook, saveBook } from '../notebook/books';
import type { Rule, SlowRule } from '../notebook/change';
import {
  mergeCharacters,
  removeCharacter,
  saveCharacter,
} from '../notebook/characters';
import { publishLink, saveLink } from '../notebook/links/save';
import { forgetLink, removeLink } from '../notebook/links/takeDown';
import {
  removeList,
  reorderList,
  saveList,
  toggleBookInList,
} from '../notebook/lists';
import {
  markQuotes,
  moveQuotes,
  removeQuotes,
  saveQuote,
  tagQuotes,
} from '../notebook/quotes';
import { renameSeries } from '../notebook/series';
import { mergeTags, renameTag } from '../notebook/tags';
import { eraseFromTrash } from '../notebook/trash/entries';
import { restoreFromTrash } from '../notebook/trash/restore';
import { undo } from '../notebook/undo';
import type { SaveOptions } from '../types/repository';
import { runInSlices, type WorkOptions } from '../utils/work';
import type { Store } from './store';

/** Each rule as a call that saves its change, and resolves to a receipt that `undo` takes. */
export function createActions(store: Store) {
  const action =
    <Input>(rule: Rule<Input>, saving?: SaveOptions) =>
    (input: Input, options?: WorkOptions) =>
      store.commit((notebook, context) => rule(notebook, input, context), {
        ...options,
        ...saving,
      });

  const slowAction =
    <Input>(rule: SlowRule<Input>) =>
    (input: Input, options?: WorkOptions) =>
      store.commit(
        (notebook, context) => runInSlices(rule(notebook, input, context)),
        options,
      );

  return {
    saveQuote: action(saveQuote),
    markQuotes: action(markQuotes),
    tagQuotes: action(tagQuotes),
    moveQuotes: action(moveQuotes),
    removeQuotes: action(removeQuotes),
    saveBook: action(saveBook),
    markBook: action(markBook),
    removeBook: action(removeBook),
    renameSeries: action(renameSeries),
    saveCharacter: action(saveCharacter),
    mergeCharacters: action(mergeCharacters),
    removeCharacter: action(removeCharacter),
    renameTag: action(renameTag),
    mergeTags: action(mergeTags),
    saveList: action(saveList),
    toggleBookInList: action(toggleBookInList),
    reorderList: action(reorderList),
    removeList: action(removeList),
    saveLink: action(saveLink),
    publishLink: action(publishLink),
    removeLink: action(removeLink),
    forgetLink: action(forgetLink),
    eraseFromTrash: action(eraseFromTrash, { eraseRemoved: true }),
    restoreFromTrash: slowAction(restoreFromTrash),
    undo: slowAction(undo),
  };
}
