import { useTranslation } from 'react-i18next';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import type { Id } from '../../types/model';
import { ActionButton, Sheet } from '../common';
import { BookBasics } from './BookBasics';
import { useBookForm } from './useBookForm';

interface NewBookSheetProps {
  title: string;
  onCreated(bookId: Id): void;
}

export function NewBookSheet({ title, onCreated }: NewBookSheetProps) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { form, control, cover, save } = useBookForm({ title }, onCreated);
  return (
    <Sheet
      title={t('books.new')}
      confirmClose={form.formState.isDirty ? confirmDiscard : undefined}
      footer={<ActionButton label={t('books.create')} onPress={save} />}
    >
      <BookBasics control={control} cover={cover} autoFocus />
    </Sheet>
  );
}
