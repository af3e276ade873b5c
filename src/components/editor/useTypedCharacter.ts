import { useCallback } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';
import { setFields } from '../../hooks/useCheckedForm';
import { useRun } from '../../hooks/useRun';
import { namesakeInSeries } from '../../notebook/cast';
import { fitsBook } from '../../notebook/quotes';
import type { QuoteFields } from '../../types/draft';
import { unique, uniqueBy } from '../../utils/arrays';
import { nameKey } from '../../utils/fold';
import { useAskIfSame } from '../character/useAskIfSame';

/** Turns the name in the Characters field into one of the quote's characters. Resolves to false if it is still there. */
export function useTypedCharacter(form: UseFormReturn<QuoteFields>) {
  const { store, actions } = useServices();
  const askIfSame = useAskIfSame();
  const run = useRun();

  return useCallback(async () => {
    const { typedCharacter, characterIds, newCharacterNames } =
      form.getValues();
    const name = typedCharacter.trim();
    if (!name) {
      return true;
    }
    const enter = (fields: Partial<QuoteFields>) => {
      setFields(form, { ...fields, typedCharacter: '' });
      return true;
    };
    const asNew = {
      newCharacterNames: uniqueBy([...newCharacterNames, name], nameKey),
    };
    const bookId = store.get().books.get(form.getValues('bookId'))?.id;
    const known = namesakeInSeries(store.get(), bookId, name);
    if (!known) {
      return enter(asNew);
    }
    const asKnown = { characterIds: unique([...characterIds, known.id]) };
    if (fitsBook(known, bookId)) {
      return enter(asKnown);
    }
    const isSame = await askIfSame(known, bookId);
    if (isSame) {
      const linked = { ...known, bookIds: [...known.bookIds, bookId!] };
      return (
        !!(await run(() => actions.saveCharacter(linked))) && enter(asKnown)
      );
    }
    return isSame === false && enter(asNew);
  }, [form, store, actions, askIfSame, run]);
}
