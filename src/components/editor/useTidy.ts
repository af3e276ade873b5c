import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { useServices } from '../../context/ServicesContext';
import { setFields } from '../../hooks/useCheckedForm';
import { useRun } from '../../hooks/useRun';
import { findMatchingBook } from '../../notebook/capture/findMatchingBook';
import { tidyPastedText } from '../../notebook/capture/tidy';
import type { Receipt } from '../../notebook/change';
import type { QuoteFields } from '../../types/draft';
import { useChangeBook } from './useChangeBook';

interface Tidying {
  result: string;
  before: Partial<QuoteFields>;
}

/** `tidy` is there while it would change something, and `undo` until the tidied text is edited. */
export function useTidy() {
  const { store, actions } = useServices();
  const run = useRun();
  const changeBook = useChangeBook();
  const form = useFormContext<QuoteFields>();
  const typed = useDeferredValue(
    useWatch({ control: form.control, name: 'text' }),
  );
  const isUntidy = useMemo(
    () => tidyPastedText(typed).text !== typed.trim(),
    [typed],
  );
  const [last, setLast] = useState<Tidying>();
  const [addedBooks] = useState<Receipt[]>([]);

  // A book that a citation added goes with the editor. Undo spares it if a saved quote needs it.
  useEffect(
    () => () =>
      addedBooks.forEach(added => actions.undo(added).catch(() => {})),
    [actions, addedBooks],
  );

  async function moveToCitedBook(title: string, author?: string) {
    const known = findMatchingBook(store.get(), { title, author });
    const id = known?.id ?? uuid();
    if ((await changeBook(id)) && !known) {
      await run(async () =>
        addedBooks.push(await actions.saveBook({ id, title, author })),
      );
    }
  }

  async function tidy() {
    const { text, page, bookId, characterIds } = form.getValues();
    const cited = tidyPastedText(text);
    setFields(form, { text: cited.text, page: cited.page ?? page });
    if (cited.title) {
      await moveToCitedBook(cited.title, cited.author);
    }
    setLast({
      result: cited.text,
      before: { text, page, bookId, characterIds },
    });
  }

  return last?.result === typed
    ? { undo: () => setFields(form, last.before) }
    : { tidy: isUntidy ? tidy : undefined };
}
