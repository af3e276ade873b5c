import { useTranslation } from 'react-i18next';
import { usePresent } from '../../context/OverlayContext';
import type { Id } from '../../types/model';
import { Row, RowGroup } from '../common';
import { BookListSheet } from './BookListSheet';
import { NewBookSheet } from './NewBookSheet';

/** Asks for one book, a new one or none. Resolves to undefined when the reader backs out. */
export function usePickBook() {
  const present = usePresent();
  const { t } = useTranslation();
  return (currentId?: Id) =>
    present<{ bookId?: Id }>(close => {
      async function createBook(title: string) {
        const bookId = await present<Id>(done => (
          <NewBookSheet title={title} onCreated={done} />
        ));
        if (bookId) {
          close({ bookId });
        }
      }
      return (
        <BookListSheet
          title={t('books.choose')}
          role="radio"
          checkedIds={currentId ? [currentId] : []}
          onPress={book => close({ bookId: book.id })}
          renderHeader={typed => (
            <RowGroup>
              <Row
                icon="plus"
                title={t('books.new')}
                subtitle={typed}
                onPress={() => createBook(typed)}
              />
              {!typed && (
                <Row
                  icon="book-off-outline"
                  tone="muted"
                  title={t('common.noBook')}
                  trailing={null}
                  onPress={() => close({})}
                />
              )}
            </RowGroup>
          )}
        />
      );
    });
}
