import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BookBasics } from '../components/book/BookBasics';
import { RatingField } from '../components/book/Stars';
import { SuggestingField } from '../components/book/SuggestingField';
import { useBookForm } from '../components/book/useBookForm';
import {
  EditorScreen,
  FormField,
  Later,
  showToast,
} from '../components/common';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useBook } from '../hooks/useNotebook';
import type { ScreenProps } from '../types/routes';

export function BookEditorScreen({ route }: ScreenProps<'BookEditor'>) {
  const { t } = useTranslation();
  const book = useBook(route.params.bookId);
  const { form, control, cover, save } = useBookForm(book ?? {}, () => {
    showToast(t('books.saved'));
    leave();
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const { field: rating } = useController({ control, name: 'rating' });
  return (
    <EditorScreen title={t(book ? 'books.edit' : 'books.new')} onSave={save}>
      <BookBasics control={control} cover={cover} autoFocus={!book} />
      <Later>
        <SuggestingField control={control} name="seriesName" />
        <FormField
          control={control}
          name="seriesNumber"
          label={t('books.fields.seriesNumber')}
          inputMode="decimal"
        />
        <SuggestingField control={control} name="genre" />
        <RatingField rating={rating.value} onChange={rating.onChange} />
        <FormField
          control={control}
          name="review"
          label={t('books.fields.review')}
          multiline
        />
        <FormField
          control={control}
          name="synopsis"
          label={t('books.fields.synopsis')}
          multiline
        />
      </Later>
    </EditorScreen>
  );
}
