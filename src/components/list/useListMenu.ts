import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAskName } from '../../hooks/useAskName';
import { useActions } from '../../hooks/useNotebook';
import { usePrompts } from '../../hooks/usePrompts';
import { useUndoable } from '../../hooks/useUndoable';
import type { BookList } from '../../types/model';
import { useSharingItems } from '../book/useSharingItems';

export function useListMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveList, removeList } = useActions();
  const { confirmDelete, menu } = usePrompts();
  const askName = useAskName();
  const undoable = useUndoable();
  const sharingItems = useSharingItems();

  const rename = (list: BookList) =>
    askName({
      title: t('lists.rename'),
      label: t('lists.name'),
      field: 'listName',
      initial: list.name,
      onSave: name => saveList({ id: list.id, name }),
    });

  async function remove({ id, name }: BookList) {
    if (
      await confirmDelete({
        title: t('lists.delete.title', { name }),
        message: t('lists.delete.message'),
      })
    ) {
      navigation.goBack();
      undoable(t('lists.delete.done'), () => removeList(id));
    }
  }

  return (list: BookList) =>
    menu(list.name, [
      {
        icon: 'pencil-outline',
        title: t('common.rename'),
        onPress: () => rename(list),
      },
      ...sharingItems('list', list.id),
      {
        icon: 'delete-outline',
        tone: 'danger',
        title: t('common.delete'),
        onPress: () => remove(list),
      },
    ]);
}
