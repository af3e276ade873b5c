import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useSettingsStore } from '../../context/SettingsContext';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRun } from '../../hooks/useRun';
import { problemUnlessBlank } from '../../notebook/fields';
import type { StackRoutes } from '../../types/routes';
import { showToast } from '../common';
import { quoteFields, quoteInput } from './quoteFields';
import { useDraft } from './useDraft';
import { useTypedCharacter } from './useTypedCharacter';

export function useQuoteForm({ quoteId, bookId }: StackRoutes['QuoteEditor']) {
  const { t } = useTranslation();
  const { store, actions } = useServices();
  const settings = useSettingsStore();
  const run = useRun();
  const [initial] = useState(() => {
    const notebook = store.get();
    return quoteFields(
      notebook,
      notebook.quotes.get(quoteId) ?? {
        bookId: bookId ?? settings.get().lastBookId,
      },
    );
  });
  const { form, submit } = useCheckedForm(initial, {
    text: 'quoteText',
    page: 'page',
    comment: 'comment',
    typedTag: problemUnlessBlank('tagName'),
    typedCharacter: problemUnlessBlank('characterName'),
  });
  const draft = useDraft(form, initial, quoteId);
  const leave = useLeaveGuard(form.formState.isDirty, draft.drop);
  const enterCharacter = useTypedCharacter(form);

  const saveAnd = (next: () => void) =>
    submit(async () => {
      if (!(await enterCharacter())) {
        return;
      }
      const input = quoteInput(store.get(), draft.quoteId(), form.getValues());
      if (await run(() => actions.saveQuote(input))) {
        draft.drop();
        if (!quoteId) {
          // Only a convenience: the quote is saved even if this is not.
          settings.update({ lastBookId: input.bookId }).catch(() => {});
        }
        showToast(t('editor.saved'));
        next();
      }
    });

  function startAnother() {
    draft.startAnother();
    form.setFocus('text');
    form.reset(quoteFields(store.get(), { bookId: form.getValues('bookId') }), {
      keepFieldsRef: true,
    });
  }

  return {
    form,
    enterCharacter,
    save: saveAnd(leave),
    saveAndAddAnother: saveAnd(startAnother),
  };
}
