import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useAskIfSame } from '../components/character/useAskIfSame';
import {
  ChipField,
  EditorScreen,
  FormField,
  Labelled,
  Segments,
} from '../components/common';
import { useServices } from '../context/ServicesContext';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useNotebook } from '../hooks/useNotebook';
import { useRun } from '../hooks/useRun';
import { namesakeInSeries } from '../notebook/cast';
import { combined } from '../notebook/characters';
import { problemUnlessBlank } from '../notebook/fields';
import { CHARACTER_ROLES } from '../types/model';
import type { ScreenProps } from '../types/routes';
import { unique, without } from '../utils/arrays';

export function CharacterEditorScreen({
  route,
}: ScreenProps<'CharacterEditor'>) {
  const { t } = useTranslation();
  const { characterId, bookId } = route.params;
  const character = useNotebook(({ characters }) =>
    characters.get(characterId),
  );
  const { store, actions } = useServices();
  const askIfSame = useAskIfSame();
  const run = useRun();
  const [id] = useState(() => characterId ?? uuid());
  const { form, control, submit } = useCheckedForm(
    {
      name: character?.name ?? '',
      otherNames: character?.otherNames ?? [],
      typedName: '',
      role: character?.role ?? 'other',
      notes: character?.notes ?? '',
    },
    {
      name: 'characterName',
      typedName: problemUnlessBlank('characterName'),
      notes: 'characterNotes',
    },
  );
  const leave = useLeaveGuard(form.formState.isDirty);
  const { field: role } = useController({ control, name: 'role' });
  const { field: otherNames } = useController({ control, name: 'otherNames' });
  const { field: typed, fieldState } = useController({
    control,
    name: 'typedName',
  });

  function enterOtherName() {
    if (typed.value.trim() && !fieldState.error) {
      otherNames.onChange(unique([...otherNames.value, typed.value.trim()]));
      typed.onChange('');
    }
  }

  const save = submit(async fields => {
    const input = {
      ...fields,
      id,
      otherNames: [...fields.otherNames, fields.typedName],
      bookIds: character?.bookIds ?? (bookId ? [bookId] : []),
    };
    const namesake = character
      ? undefined
      : namesakeInSeries(store.get(), bookId, fields.name);
    const isSame = namesake ? await askIfSame(namesake, bookId) : false;
    const chosen = namesake && isSame ? combined(namesake, input) : input;
    if (
      isSame !== undefined &&
      (await run(() => actions.saveCharacter(chosen)))
    ) {
      leave();
    }
  });

  return (
    <EditorScreen
      title={t(character ? 'characters.edit' : 'characters.new')}
      onSave={save}
    >
      <FormField
        control={control}
        name="name"
        label={t('characters.fields.name')}
        autoCapitalize="words"
        autoFocus={!character}
      />
      <ChipField
        ref={typed.ref}
        label={t('characters.fields.otherNames')}
        placeholder={t('characters.fields.otherNamesHint')}
        autoCapitalize="words"
        value={typed.value}
        error={fieldState.error?.message}
        onChangeText={typed.onChange}
        onSubmitEditing={enterOtherName}
        chosen={otherNames.value.map(name => ({ id: name, name }))}
        onRemove={name => otherNames.onChange(without(otherNames.value, name))}
      />
      <Labelled label={t('characters.fields.role')}>
        <Segments
          label={t('characters.fields.role')}
          options={CHARACTER_ROLES.map(value => ({
            value,
            title: t(`common.roles.${value}`),
          }))}
          value={role.value}
          onChange={role.onChange}
        />
      </Labelled>
      <FormField
        control={control}
        name="notes"
        label={t('characters.fields.notes')}
        multiline
      />
    </EditorScreen>
  );
}
