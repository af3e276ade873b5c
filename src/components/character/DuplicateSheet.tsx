import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useSetting } from '../../context/SettingsContext';
import { filterCharacters, likelyDuplicatesFirst } from '../../notebook/cast';
import type { Character } from '../../types/model';
import { Sheet } from '../common';
import { FilteredList } from '../common/FilteredList';
import { CharacterRow } from './CharacterRow';

interface DuplicateSheetProps {
  character: Character;
  onPick(duplicate: Character): void;
}

/** Asks which other character is really this one. */
export function DuplicateSheet({ character, onPick }: DuplicateSheetProps) {
  const { t } = useTranslation();
  const { store } = useServices();
  const language = useSetting('language');
  const [typed, setTyped] = useState('');
  const others = useMemo(
    () => likelyDuplicatesFirst(store.get(), character, language),
    [store, character, language],
  );
  return (
    <Sheet tall title={t('characters.merge.action')}>
      <FilteredList
        label={t('characters.merge.filter')}
        typed={typed}
        onType={setTyped}
        data={filterCharacters(others, typed)}
        emptyText={t('characters.merge.none')}
        renderItem={({ item }) => (
          <CharacterRow character={item} onPress={() => onPick(item)} />
        )}
      />
    </Sheet>
  );
}
