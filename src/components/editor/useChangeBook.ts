import { useFormContext } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';
import { setFields } from '../../hooks/useCheckedForm';
import { charactersLostByMove } from '../../notebook/quotes';
import type { QuoteFields } from '../../types/draft';
import type { Id } from '../../types/model';
import { idsOf } from '../../utils/arrays';
import { useConfirmMove } from '../quote/useConfirmMove';

/** Moves the quote being edited to another book. Resolves to false if the reader would rather keep its characters. */
export function useChangeBook() {
  const { store } = useServices();
  const form = useFormContext<QuoteFields>();
  const confirmMove = useConfirmMove();
  return async (bookId: Id | undefined) => {
    const characterIds = form.getValues('characterIds');
    const lost = charactersLostByMove(store.get(), characterIds, bookId);
    const agreed = await confirmMove(lost);
    if (agreed) {
      setFields(form, {
        bookId: bookId ?? '',
        characterIds: characterIds.filter(id => !idsOf(lost).includes(id)),
      });
    }
    return agreed;
  };
}
