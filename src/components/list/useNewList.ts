import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useAskName } from '../../hooks/useAskName';
import { useActions } from '../../hooks/useNotebook';
import type { Id } from '../../types/model';

export function useNewList() {
  const { t } = useTranslation();
  const askName = useAskName();
  const { saveList } = useActions();
  return (bookIds: Id[] = []) =>
    askName({
      title: t('lists.new'),
      label: t('lists.name'),
      field: 'listName',
      onSave: name => saveList({ id: uuid(), name, bookIds }),
    });
}
