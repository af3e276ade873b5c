import { memo } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  EditorScreen,
  FormField,
  Later,
} from '../components/common';
import { BookField } from '../components/editor/BookField';
import { CharactersField } from '../components/editor/CharactersField';
import { KindField } from '../components/editor/KindField';
import { TagsField } from '../components/editor/TagsField';
import { useQuoteForm } from '../components/editor/useQuoteForm';
import { WordsField } from '../components/editor/WordsField';
import type { ScreenProps } from '../types/routes';

export function QuoteEditorScreen({ route }: ScreenProps<'QuoteEditor'>) {
  const { t } = useTranslation();
  const { form, enterCharacter, save, saveAndAddAnother } = useQuoteForm(
    route.params,
  );
  const isNew = !route.params.quoteId;
  return (
    <EditorScreen
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      onSave={save}
      footer={
        isNew && (
          <ActionButton
            look="soft"
            icon="plus"
            label={t('editor.saveAndAdd')}
            onPress={saveAndAddAnother}
          />
        )
      }
    >
      <Fields form={form} enterCharacter={enterCharacter} isNew={isNew} />
    </EditorScreen>
  );
}

interface FieldsProps
  extends Pick<ReturnType<typeof useQuoteForm>, 'form' | 'enterCharacter'> {
  isNew: boolean;
}

/** Each field follows its own value, so none is drawn again when the form as a whole changes state. */
const Fields = memo(({ form, enterCharacter, isNew }: FieldsProps) => {
  const { t } = useTranslation();
  return (
    <FormProvider {...form}>
      <WordsField autoFocus={isNew} />
      <BookField />
      <KindField />
      <Later>
        <FormField
          control={form.control}
          name="page"
          label={t('editor.page')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
        <FormField
          control={form.control}
          name="comment"
          label={t('editor.comment')}
          placeholder={t('editor.commentHint')}
          multiline
        />
        <TagsField />
        <CharactersField onEnter={enterCharacter} />
      </Later>
    </FormProvider>
  );
});
