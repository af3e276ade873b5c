import { useTranslation } from 'react-i18next';
import { useActions } from '../../hooks/useNotebook';
import { usePrompts } from '../../hooks/usePrompts';
import { useUndoable } from '../../hooks/useUndoable';
import type { Id } from '../../types/model';

export function useDeleteQuotes() {
  const { t } = useTranslation();
  const { removeQuotes } = useActions();
  const { confirmDelete } = usePrompts();
  const undoable = useUndoable();
  return async (ids: readonly Id[], onConfirmed: () => void) => {
    const count = ids.length;
    if (
      await confirmDelete({
        title: t('quote.deleteTitle', { count }),
        message: t('quote.deleteMessage', { count }),
      })
    ) {
      onConfirmed();
      undoable(
        t('quote.deleted', { count }),
        options => removeQuotes(ids, options),
        count,
      );
    }
  };
}
