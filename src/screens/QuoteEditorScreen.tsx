import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton, EditorScreen, FormField } from '../components/common';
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
      <FormProvider {...form}>
        <WordsField autoFocus={isNew} />
        <BookField />
        <KindField />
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
      </FormProvider>
    </EditorScreen>
  );
}
