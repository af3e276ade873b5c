import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useServices } from '../../context/ServicesContext';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { usePrompts } from '../../hooks/usePrompts';
import { useRun } from '../../hooks/useRun';
import { charactersToCopy, type BookInput } from '../../notebook/books';
import type { Book, Id } from '../../types/model';
import { bookFields, bookInput, seriesNumberProblem } from './bookFields';
import { useCoverChoice } from './useCoverChoice';

/** The form behind the Book Editor and the inline "new book". */
export function useBookForm(book: Partial<Book>, onSaved: (id: Id) => void) {
  const { t } = useTranslation();
  const { store, actions } = useServices();
  const { confirm } = usePrompts();
  const run = useRun();
  const [id] = useState(() => book.id ?? uuid());
  const { form, control, submit } = useCheckedForm(bookFields(book), {
    title: 'bookTitle',
    author: 'author',
    seriesName: 'seriesName',
    seriesNumber: seriesNumberProblem,
    genre: 'genre',
    review: 'review',
    synopsis: 'synopsis',
  });
  const cover = useCoverChoice(form, !book.id);

  function acceptsCopies(input: BookInput) {
    const names = charactersToCopy(store.get(), input)
      .map(({ name }) => name)
      .join(', ');
    return (
      !names ||
      confirm({
        title: t('books.leavingSeries.title'),
        message: t('books.leavingSeries.message', { names }),
        confirmLabel: t('books.leavingSeries.confirm'),
      })
    );
  }

  const save = submit(async () => {
    await cover.settled();
    const input = bookInput(id, form.getValues());
    if (
      (await acceptsCopies(input)) &&
      (await run(options => actions.saveBook(input, options)))
    ) {
      onSaved(id);
    }
  });

  return { form, control, cover, save };
}
