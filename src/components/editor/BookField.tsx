import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBook } from '../../hooks/useNotebook';
import type { QuoteFields } from '../../types/draft';
import { spoken } from '../../utils/dotted';
import { bookRowProps } from '../book/BookRow';
import { usePickBook } from '../book/usePickBook';
import { Glyph, Labelled, Row, RowGroup, type RowProps } from '../common';
import { useChangeBook } from './useChangeBook';

export function BookField() {
  const { t } = useTranslation();
  const book = useBook(useWatch<QuoteFields, 'bookId'>({ name: 'bookId' }));
  const pickBook = usePickBook();
  const changeBook = useChangeBook();
  const row: RowProps = book
    ? bookRowProps(book)
    : { icon: 'book-outline', title: t('books.choose') };

  async function pick() {
    const picked = await pickBook(book?.id);
    if (picked) {
      changeBook(picked.bookId);
    }
  }

  return (
    <Labelled label={t('editor.book')}>
      <RowGroup>
        <Row
          {...row}
          label={`${t('editor.book')}: ${spoken(row.title, row.subtitle)}`}
          trailing={<Glyph name="chevron-down" />}
          onPress={pick}
        />
      </RowGroup>
    </Labelled>
  );
}
