import { checkLimit, invalid } from '../refusal';
import type { Part, Root } from './parts';

/** A book, or the quotes with no book, and its runs of characters and quotes in order. */
export interface Chapter {
  book?: Part;
  runs: Part[];
  quoteCount: number;
}

export interface Outline {
  chapters: Chapter[];
  totals: Record<Part['list'], number>;
  used: Set<string>;
  missing: Set<string>;
}

/**
 * Follows a root's hashes. The limits are checked at each step, since a few
 * groups that repeat one another can stand for an endless library.
 */
export function outlineOf(
  root: Root,
  parts: ReadonlyMap<string, Part>,
): Outline {
  const chapters: Chapter[] = [];
  const totals = { books: 0, characters: 0, quotes: 0 };
  const used = new Set<string>();
  const missing = new Set<string>();
  let visits = 0;
  let bytes = 0;

  function place(part: Part) {
    totals[part.list] += part.items;
    checkLimit('books', totals.books);
    checkLimit('quotes', totals.quotes);
    checkLimit('snapshotBytes', (bytes += part.bytes));
    if (part.list === 'books') {
      chapters.push({ book: part, runs: [], quoteCount: 0 });
    } else {
      const chapter = chapters.at(-1)!;
      chapter.runs.push(part);
      chapter.quoteCount += part.list === 'quotes' ? part.items : 0;
    }
  }

  function visit(hashes: string[], amongBooks: boolean, depth: number) {
    checkLimit('snapshotDepth', depth);
    for (const hash of hashes) {
      checkLimit('parts', ++visits);
      const part = parts.get(hash);
      if (!part) {
        missing.add(hash);
        continue;
      }
      if (amongBooks !== (part.list === 'books')) {
        const field = amongBooks ? 'books' : 'quotes';
        throw invalid(field, `must not hold a hash of ${part.list}`);
      }
      used.add(hash);
      if (part.items > 0) {
        place(part);
      }
      visit(part.children, amongBooks && part.items === 0, depth + 1);
    }
  }

  visit(root.books, true, 0);
  if (root.quotes.length > 0) {
    chapters.push({ runs: [], quoteCount: 0 });
    visit(root.quotes, false, 0);
  }
  return { chapters, totals, used, missing };
}
