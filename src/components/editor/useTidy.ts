import { useDeferredValue, useMemo, useState } from 'react';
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
  /** The saving of the book that the citation named, if it was new. */
  newBook?: Receipt;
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

  async function moveToCitedBook(title: string, author?: string) {
    const known = findMatchingBook(store.get(), { title, author });
    const id = known?.id ?? uuid();
    const moved = await changeBook(id);
    return moved && !known
      ? run(() => actions.saveBook({ id, title, author }))
      : undefined;
  }

  async function tidy() {
    const { text, page, bookId, characterIds } = form.getValues();
    const cited = tidyPastedText(text);
    setFields(form, { text: cited.text, page: cited.page ?? page });
    const newBook = cited.title
      ? await moveToCitedBook(cited.title, cited.author)
      : undefined;
    setLast({
      result: cited.text,
      before: { text, page, bookId, characterIds },
      newBook,
    });
  }

  function undo({ before, newBook }: Tidying) {
    setFields(form, before);
    setLast(undefined);
    if (newBook) {
      run(() => actions.undo(newBook));
    }
  }

  return last?.result === typed
    ? { undo: () => undo(last) }
    : { tidy: isUntidy ? tidy : undefined };
}
