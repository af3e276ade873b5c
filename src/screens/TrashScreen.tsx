import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  LongList,
  Screen,
  showToast,
} from '../components/common';
import { DeletedCard } from '../components/trash/DeletedCard';
import { useActions, useNotebook } from '../hooks/useNotebook';
import { usePrompts } from '../hooks/usePrompts';
import { longIfMany, useRun } from '../hooks/useRun';
import type { Id } from '../types/model';
import type { TrashEntry } from '../types/trash';
import { idsOf } from '../utils/arrays';

export function TrashScreen() {
  const { t } = useTranslation();
  const { eraseFromTrash, restoreFromTrash } = useActions();
  const { confirmDelete } = usePrompts();
  const run = useRun();
  const trash = useNotebook(notebook => notebook.trash);
  const entries = useMemo(
    () => [...trash.all()].sort((a, b) => (a.deletedAt < b.deletedAt ? 1 : -1)),
    [trash],
  );

  async function restore({ id, quotes }: TrashEntry) {
    if (
      await run(
        options => restoreFromTrash(id, options),
        longIfMany(quotes.length),
      )
    ) {
      showToast(t('trash.restored'));
    }
  }

  async function erase(ids: Id[]) {
    if (
      await confirmDelete({
        title: t('trash.eraseTitle', { count: ids.length }),
        message: t('trash.eraseMessage'),
      })
    ) {
      run(() => eraseFromTrash(ids));
    }
  }

  return (
    <Screen
      title={t('trash.title')}
      actions={
        entries.length > 0 && (
          <IconButton
            icon="delete-sweep-outline"
            label={t('trash.eraseAll')}
            onPress={() => erase(idsOf(entries))}
          />
        )
      }
    >
      <LongList
        data={entries}
        keyExtractor={entry => entry.id}
        ListEmptyComponent={
          <EmptyState
            icon="delete-clock-outline"
            title={t('trash.empty')}
            message={t('trash.hint')}
          />
        }
        renderItem={({ item }) => (
          <DeletedCard
            entry={item}
            onRestore={() => restore(item)}
            onErase={() => erase([item.id])}
          />
        )}
      />
    </Screen>
  );
}
