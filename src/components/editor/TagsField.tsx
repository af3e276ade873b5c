import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNotebook } from '../../hooks/useNotebook';
import { useTagsByUse } from '../../hooks/useTagsByUse';
import { tagNamed } from '../../notebook/lookups';
import { filterTags } from '../../notebook/tags';
import { unique, uniqueBy, without } from '../../utils/arrays';
import { nameKey } from '../../utils/fold';
import { Chip, ChipField } from '../common';
import type { TagFields } from './quoteFields';

const MAX_SUGGESTIONS = 6;

export function TagsField({ autoFocus }: { autoFocus?: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<TagFields>();
  const { field: names } = useController({ control, name: 'tagNames' });
  const { field: typed, fieldState } = useController({
    control,
    name: 'typedTag',
  });
  const typedName = typed.value.trim();
  const chosenKeys = names.value.map(nameKey);
  const exact = useNotebook(notebook => tagNamed(notebook, typedName));
  const matches = filterTags(useTagsByUse(), typedName).slice(
    0,
    MAX_SUGGESTIONS + chosenKeys.length,
  );
  const suggested = unique(exact ? [exact, ...matches] : matches)
    .filter(tag => !chosenKeys.includes(nameKey(tag.name)))
    .slice(0, MAX_SUGGESTIONS);
  const canAddTyped = typedName !== '' && !fieldState.error;

  function add(name: string) {
    names.onChange(uniqueBy([...names.value, name], nameKey));
    typed.onChange('');
  }

  return (
    <ChipField
      ref={typed.ref}
      label={t('editor.tags')}
      placeholder={t('editor.tagsHint')}
      autoFocus={autoFocus}
      autoCapitalize="none"
      value={typed.value}
      error={fieldState.error?.message}
      onChangeText={typed.onChange}
      onSubmitEditing={() => canAddTyped && add(exact?.name ?? typedName)}
      chosen={names.value.map(name => ({ id: name, name }))}
      onRemove={name => names.onChange(without(names.value, name))}
      suggestions={
        <>
          {suggested.map(({ id, name }) => (
            <Chip
              key={id}
              icon="tag-outline"
              text={name}
              label={t('editor.add', { name })}
              onPress={() => add(name)}
            />
          ))}
          {canAddTyped && !exact && (
            <Chip
              icon="plus"
              text={t('editor.create', { name: typedName })}
              onPress={() => add(typedName)}
            />
          )}
        </>
      }
    />
  );
}
