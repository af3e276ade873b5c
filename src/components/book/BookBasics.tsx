import { useTranslation } from 'react-i18next';
import { FormField } from '../common';
import { CoverField, type CoverFieldProps } from './CoverField';

/** Title, cover and author: enough to shelve a book. */
export function BookBasics({
  control,
  cover,
  autoFocus,
}: CoverFieldProps & { autoFocus: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="title"
        label={t('books.fields.title')}
        autoFocus={autoFocus}
      />
      <CoverField control={control} cover={cover} />
      <FormField
        control={control}
        name="author"
        label={t('books.fields.author')}
        autoCapitalize="words"
      />
    </>
  );
}
