import { useDeferredValue, useMemo } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../context/SettingsContext';
import { useNotebook } from '../../hooks/useNotebook';
import {
  charactersNamedIn,
  filterCharacters,
  inCastOrder,
} from '../../notebook/cast';
import { charactersOfBook } from '../../notebook/lookups';
import type { QuoteFields } from '../../types/draft';
import { unique, without } from '../../utils/arrays';
import { fold } from '../../utils/fold';
import { Chip, ChipField } from '../common';

const MAX_SUGGESTIONS = 8;

export function CharactersField({ onEnter }: { onEnter(): void }) {
  const { t } = useTranslation();
  const language = useSetting('language');
  const { control } = useFormContext<QuoteFields>();
  const { field: ids } = useController({ control, name: 'characterIds' });
  const { field: typed, fieldState } = useController({
    control,
    name: 'typedCharacter',
  });
  const { field: newNames } = useController({
    control,
    name: 'newCharacterNames',
  });
  const bookId = useWatch({ control, name: 'bookId' });
  const text = useDeferredValue(useWatch({ control, name: 'text' }));
  const cast = useNotebook(notebook => charactersOfBook(notebook, bookId));
  const chosen = useNotebook(({ characters }) => characters.getMany(ids.value));
  const named = useMemo(() => charactersNamedIn(text, cast), [text, cast]);

  const typedName = typed.value.trim();
  const matches = filterCharacters(
    unique([...named, ...inCastOrder(cast, language)]),
    typedName,
  );
  const isNew =
    typedName !== '' &&
    !matches.some(({ name }) => fold(name) === fold(typedName));
  const suggested = matches
    .filter(({ id }) => !ids.value.includes(id))
    .slice(0, MAX_SUGGESTIONS);

  return (
    <ChipField
      ref={typed.ref}
      label={t('editor.characters')}
      placeholder={t('editor.charactersHint')}
      autoCapitalize="words"
      value={typed.value}
      error={fieldState.error?.message}
      onChangeText={typed.onChange}
      onSubmitEditing={() => fieldState.error || onEnter()}
      chosen={[...chosen, ...newNames.value.map(name => ({ id: name, name }))]}
      onRemove={id =>
        [ids, newNames].forEach(field =>
          field.onChange(without(field.value, id)),
        )
      }
      suggestions={
        <>
          {suggested.map(character => {
            const { id, name } = character;
            const isNamed = named.includes(character);
            return (
              <Chip
                key={id}
                icon={isNamed ? 'creation' : 'account-outline'}
                text={name}
                label={t(isNamed ? 'editor.addNamed' : 'editor.add', { name })}
                onPress={() => {
                  ids.onChange([...ids.value, id]);
                  typed.onChange('');
                }}
              />
            );
          })}
          {isNew && !fieldState.error && (
            <Chip
              icon="plus"
              text={t('editor.create', { name: typedName })}
              onPress={onEnter}
            />
          )}
        </>
      }
    />
  );
}
