import type { Book, Id, ImportRecord } from '../../../types/model';
import { unique } from '../../../utils/arrays';
import { nameKey } from '../../../utils/fold';
import type { Work } from '../../../utils/work';
import { bestNamesake, booksTitled } from '../../capture/findMatchingBook';
import { edited } from '../../edit';
import { createGrouping } from '../../grouping';
import { quotesOfBook } from '../../lookups';
import type { Notebook } from '../../notebook';
import type { FileBook, FileQuote } from '../content';
import type { Draft } from './draft';
import { matchQuotes, type Match } from './matchQuotes';
import { createMemory } from './memory';
import { mergeDetails, newBook } from './mergeDetails';
import { newQuote, news, type Target } from './mergeQuote';

/** Each quote of the file is counted once. */
export interface QuoteCounts {
  new: number;
  /** Already there, and the file adds to it: a longer highlight, a note, a tag. */
  updated: number;
  present: number;
  /** Imported before and deleted since. It stays deleted. */
  deleted: number;
}

export interface PlannedBook {
  /** What to name in order to leave it out. */
  key: string;
  /** As the notebook has it, if it does. Empty for the quotes that have no book. */
  title: string;
  author?: string;
  /** The notebook's book that it joins. */
  bookId?: Id;
  /** A deleted book comes back only to hold quotes that are new. */
  status: 'new' | 'present' | 'deleted';
  quotes: QuoteCounts;
  /** Whether importing it changes anything that the reader can see. */
  hasNews: boolean;
}

const recordsByBook = createGrouping<ImportRecord>(({ bookId }) =>
  bookId ? [bookId] : [],
);

function findBook(notebook: Notebook, from: FileBook): Book | undefined {
  const became = notebook.books.get(notebook.imports.get(from.key)?.bookId);
  if (became) {
    return became;
  }
  const namesakes = booksTitled(notebook, from.title);
  const exported = namesakes.filter(book => book.createdAt === from.date);
  return bestNamesake(exported, from) ?? bestNamesake(namesakes, from);
}

function updateQuote(
  id: Id,
  from: FileQuote,
  target: Target,
): keyof QuoteCounts {
  const { quotes, notebook, context } = target.draft;
  const quote = quotes.get(id) ?? notebook.quotes.get(id);
  if (!quote) {
    return 'deleted';
  }
  const changes = news(quote, from, target);
  if (Object.keys(changes).length === 0) {
    return 'present';
  }
  quotes.set(id, edited(quote, changes, context.now));
  return 'updated';
}

function* mergeQuotes(matches: Match[], target: Target): Work<QuoteCounts> {
  const counts = { new: 0, updated: 0, present: 0, deleted: 0 };
  let rowsAfter = matches.length;
  for (const match of matches) {
    rowsAfter--;
    if (match.id) {
      counts[updateQuote(match.id, match.quote, target)]++;
    } else {
      const quote = newQuote(match.quote, rowsAfter, target);
      target.draft.quotes.set(quote.id, quote);
      match.id = quote.id;
      counts.new++;
    }
    // With its earlier texts known too, an older copy of the file adds nothing.
    for (const print of [match.print, ...match.earlierPrints]) {
      target.memory.tie(print, match.id);
    }
    yield 1 - rowsAfter / matches.length;
  }
  return counts;
}

/** Adds to the draft what is new in one book of a file, and says what that was. */
export function* mergeBook(from: FileBook, draft: Draft): Work<PlannedBook> {
  const { notebook } = draft;
  const own = notebook.imports.getMany([from.key]);
  const saved = findBook(notebook, from);
  // Other files may have brought the same book under another name.
  const memory = createMemory(
    unique([...own, ...recordsByBook.rows(notebook.imports, saved?.id ?? '')]),
  );
  const isPresent = saved !== undefined || !from.title;
  const inBook = isPresent ? quotesOfBook(notebook, saved?.id) : [];
  const matches = yield* matchQuotes(notebook, from.quotes, inBook, memory);

  let book = saved && (draft.books.get(saved.id) ?? saved);
  if (!isPresent && (own.length === 0 || matches.some(({ id }) => !id))) {
    book = newBook(from, draft);
  }
  book &&= mergeDetails(book, from, draft, memory);
  const joined = (from.lists ?? []).filter(
    name =>
      book &&
      memory.learn('list', nameKey(name)) &&
      draft.lists.add(name, book.id),
  );
  const quotes = yield* mergeQuotes(matches, { draft, memory, book });
  draft.records.push(...memory.toRecords(from.key, book?.id ?? own[0]?.bookId));

  const absence = own.length > 0 ? 'deleted' : 'new';
  return {
    key: from.key,
    title: (book ?? from).title,
    author: (book ?? from).author,
    bookId: saved?.id,
    status: isPresent ? 'present' : absence,
    quotes,
    hasNews: book !== saved || quotes.new + quotes.updated + joined.length > 0,
  };
}
