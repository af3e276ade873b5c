import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { usePrompts } from '../../hooks/usePrompts';
import { useRun } from '../../hooks/useRun';
import { namesakeInSeries } from '../../notebook/cast';
import { combined, type CharacterInput } from '../../notebook/characters';

/** Saves a new character, or links its namesake in the series if the reader prefers. Resolves to the saved one's id. */
export function useAddCharacter() {
  const { t } = useTranslation();
  const { store, actions } = useServices();
  const { ask } = usePrompts();
  const run = useRun();

  return useCallback(
    async (fresh: CharacterInput) => {
      const namesake = namesakeInSeries(
        store.get(),
        fresh.bookIds[0],
        fresh.name,
      );
      const chosen = namesake
        ? await ask(
            {
              title: t('editor.namesake.title', { name: namesake.name }),
              message: t('editor.namesake.message'),
            },
            [
              {
                value: combined(namesake, fresh),
                label: t('editor.namesake.link', { name: namesake.name }),
              },
              {
                value: fresh,
                label: t('editor.namesake.another'),
                look: 'soft',
              },
            ],
          )
        : fresh;
      return (
        chosen && (await run(() => actions.saveCharacter(chosen))) && chosen.id
      );
    },
    [store, actions, ask, run, t],
  );
}
