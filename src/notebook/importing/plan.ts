import type { Work } from '../../utils/work';
import type { SlowRule } from '../change';
import type { Notebook, RuleContext } from '../notebook';
import type { FileBook, FileContent } from './content';
import { createDraft, type Draft } from './merge/draft';
import { mergeBook, type PlannedBook } from './merge/mergeBook';

export type { PlannedBook, QuoteCounts } from './merge/mergeBook';

/** What an import would do, for the reader to look over. */
export interface ImportPlan extends Omit<FileContent, 'books'> {
  books: PlannedBook[];
  /** How many highlights the publisher's clipping limit cut short or left out of the file. */
  lostToLimit: number;
  /** The books as read, from which the change is made. */
  source: FileBook[];
}

export interface ImportChoice {
  plan: ImportPlan;
  /** The keys of the books that the reader left out. */
  leftOut?: ReadonlySet<string>;
}

const sizeOf = (book: FileBook) => book.quotes.length + 1;

function* mergeBooks(books: FileBook[], draft: Draft): Work<PlannedBook[]> {
  const total = books.reduce((sum, book) => sum + sizeOf(book), 0);
  const planned: PlannedBook[] = [];
  let done = 0;
  for (const book of books) {
    const merging = mergeBook(book, draft);
    let step = merging.next();
    for (; !step.done; step = merging.next()) {
      yield (done + (step.value ?? 0) * sizeOf(book)) / total;
    }
    planned.push(step.value);
    done += sizeOf(book);
    yield done / total;
  }
  return planned;
}

/** A rehearsal of the import, so that the preview and the save can't disagree. */
export function* planImport(
  notebook: Notebook,
  content: FileContent,
  context: RuleContext,
): Work<ImportPlan> {
  // Its rows are thrown away, and random ids are slow to make on a phone.
  let made = 0;
  const draft = createDraft(notebook, {
    ...context,
    newId: () => `draft-${made++}`,
  });
  const books = yield* mergeBooks(content.books, draft);
  return {
    ...content,
    books,
    skipped: content.skipped.concat(draft.skipped),
    lostToLimit: content.skipped.filter(
      ({ reason }) => reason === 'clippingLimit',
    ).length,
    source: content.books,
  };
}

/** Matches again, since the notebook may have changed while the preview was open. */
export const importChange: SlowRule<ImportChoice> = function* (
  notebook,
  { plan, leftOut },
  context,
) {
  const draft = createDraft(notebook, context);
  yield* mergeBooks(
    plan.source.filter(book => !leftOut?.has(book.key)),
    draft,
  );
  return draft.toChange();
};
