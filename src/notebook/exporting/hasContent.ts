import { quotesOfBook } from '../lookups';
import type { Notebook } from '../notebook';
import type { ExportScope } from './selection';

/** Whether an export would hold more than its own title. */
export function hasContent(notebook: Notebook, scope: ExportScope): boolean {
  const { books, lists, quotes } = notebook;
  switch (scope.of) {
    case 'everything':
      return books.size + quotes.size > 0;
    case 'list':
      return Boolean(lists.get(scope.id)?.bookIds.length);
    case 'book':
      return (
        quotesOfBook(notebook, scope.id).length > 0 ||
        Boolean(books.get(scope.id)?.review)
      );
  }
}
