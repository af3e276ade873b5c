import { useCallback, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { useServices } from '../../context/ServicesContext';
import { setFields } from '../../hooks/useCheckedForm';
import { namesakeInSeries } from '../../notebook/cast';
import { fitsBook } from '../../notebook/quotes';
import type { QuoteFields } from '../../types/draft';
import { unique } from '../../utils/arrays';
import { createQueue } from '../../utils/queue';
import { useAddCharacter } from '../character/useAddCharacter';

/** Turns the name in the Characters field into one of the quote's characters. Resolves to false if it is still there. */
export function useTypedCharacter(form: UseFormReturn<QuoteFields>) {
  const { store } = useServices();
  const addCharacter = useAddCharacter();
  // Enter and then a quick Save must not make the character twice.
  const [enqueue] = useState(createQueue);

  return useCallback(
    () =>
      enqueue(async () => {
        const name = form.getValues('typedCharacter').trim();
        if (!name) {
          return true;
        }
        const bookId = store.get().books.get(form.getValues('bookId'))?.id;
        const known = namesakeInSeries(store.get(), bookId, name);
        const id =
          known && fitsBook(known, bookId)
            ? known.id
            : await addCharacter({
                id: uuid(),
                name,
                role: 'other',
                bookIds: bookId ? [bookId] : [],
              });
        if (id) {
          setFields(form, {
            characterIds: unique([...form.getValues('characterIds'), id]),
            typedCharacter: '',
          });
        }
        return !!id;
      }),
    [form, store, addCharacter, enqueue],
  );
}
