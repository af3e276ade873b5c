import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../hooks/usePrompts';
import { fitsBook } from '../../notebook/quotes';
import type { Character, Id } from '../../types/model';

/** Asks whether a new character of this book is really its namesake. Resolves to undefined when the reader backs out. */
export function useAskIfSame() {
  const { t } = useTranslation();
  const { ask } = usePrompts();
  return useCallback(
    (namesake: Character, bookId: Id | undefined) => {
      const { name } = namesake;
      const texts = fitsBook(namesake, bookId)
        ? 'editor.namesakeHere'
        : 'editor.namesake';
      return ask(
        {
          title: t(`${texts}.title`, { name }),
          message: t(`${texts}.message`),
        },
        [
          { value: true, label: t(`${texts}.link`, { name }) },
          { value: false, label: t('editor.namesake.another'), look: 'soft' },
        ],
      );
    },
    [ask, t],
  );
}
