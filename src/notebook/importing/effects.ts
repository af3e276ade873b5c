import type { Id } from '../../types/model';
import type { ShareLink } from '../../types/shareLink';
import type { Work } from '../../utils/work';
import { applyChange, type Receipt } from '../change';
import { linksGainingContent } from '../links/gaining';
import { isLive } from '../links/state';
import type { Notebook, RuleContext } from '../notebook';
import {
  importChange,
  type ImportChoice,
  type PlannedBook,
  type QuoteCounts,
} from './plan';

export const QUOTE_FATES = ['new', 'updated', 'present', 'deleted'] as const;

export const countQuotes = (
  books: readonly PlannedBook[],
  fate: keyof QuoteCounts,
) => books.reduce((sum, book) => sum + book.quotes[fate], 0);

/** The live links whose pages would show more after this import. */
export function* linksGainingFromImport(
  notebook: Notebook,
  choice: ImportChoice,
  context: RuleContext,
): Work<ShareLink[]> {
  if (!notebook.shareLinks.all().some(isLive)) {
    return [];
  }
  const change = yield* importChange(notebook, choice, context);
  const after = applyChange(notebook, change);
  return yield* linksGainingContent(notebook, after, context.now);
}

/** What a saved import did. */
export function importOutcome({ before, after }: Receipt) {
  const touchedBooks = new Set<Id>();
  let updatedQuotes = 0;
  after.books.forEachDifference(
    before.books,
    (_, book) => book && touchedBooks.add(book.id),
  );
  after.quotes.forEachDifference(before.quotes, (was, quote) => {
    updatedQuotes += was ? 1 : 0;
    if (quote?.bookId) {
      touchedBooks.add(quote.bookId);
    }
  });
  return {
    newQuotes: after.quotes.size - before.quotes.size,
    newBooks: after.books.size - before.books.size,
    updatedQuotes,
    bookIds: Array.from(touchedBooks),
  };
}
