import { useMemo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNotebook } from '../../hooks/useNotebook';
import { uniqueBy } from '../../utils/arrays';
import { createTextFilter } from '../../utils/textFilter';
import { Chip, Chips, FormField, Stack } from '../common';
import type { BookFields } from './bookFields';

interface SuggestingFieldProps {
  control: Control<BookFields>;
  name: 'seriesName' | 'genre';
}

const MAX_SUGGESTIONS = 3;
const filterValues = createTextFilter<{ text: string }>(({ text }) => [text]);

/** A field that offers what other books have in it, since a series is only shared when it is spelled the same. */
export function SuggestingField({ control, name }: SuggestingFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const books = useNotebook(notebook => notebook.books);
  const known = useMemo(
    () =>
      uniqueBy(books.all(), book => book[name]).map(book => ({
        text: book[name] ?? '',
      })),
    [books, name],
  );
  const matches = field.value.trim() ? filterValues(known, field.value) : [];
  return (
    <Stack>
      <FormField
        control={control}
        name={name}
        label={t(`books.fields.${name}`)}
      />
      <Chips>
        {matches
          .filter(({ text }) => text !== field.value)
          .slice(0, MAX_SUGGESTIONS)
          .map(({ text }) => (
            <Chip key={text} text={text} onPress={() => field.onChange(text)} />
          ))}
      </Chips>
    </Stack>
  );
}
