import { parseISO } from 'date-fns/parseISO';
import type { Book, ImportRecord, Instant, Quote } from '../../../types/model';
import type { Change } from '../../change';
import type { Notebook, RuleContext } from '../../notebook';
import type { FileDate, Skipped } from '../content';
import { draftCharacters, draftLists, draftTags } from './named';

export type Draft = ReturnType<typeof createDraft>;

const DAY_ONLY = 'YYYY-MM-DD'.length;

/** The rows that an import has made or changed so far. */
export function createDraft(notebook: Notebook, context: RuleContext) {
  const now = Date.parse(context.now);
  const draft = {
    notebook,
    context,
    books: new Map<string, Book>(),
    quotes: new Map<string, Quote>(),
    records: [] as ImportRecord[],
    skipped: [] as Skipped[],
    tags: draftTags(notebook, context),
    characters: draftCharacters(notebook, context),
    lists: draftLists(notebook, context),

    /** Rows with no time of their own are set a millisecond apart, to keep the file's order. */
    createdAt(date: FileDate | undefined, rowsAfter = 0): Instant {
      if (date && date.length > DAY_ONLY) {
        return parseISO(date).toISOString();
      }
      const time = date ? parseISO(`${date}T12:00`).getTime() : now;
      return new Date(time - rowsAfter).toISOString();
    },

    toChange: (): Change => ({
      books: { put: Array.from(draft.books.values()) },
      quotes: { put: Array.from(draft.quotes.values()) },
      tags: { put: draft.tags.rows() },
      characters: { put: draft.characters.rows() },
      lists: { put: draft.lists.rows() },
      imports: { put: draft.records.concat(draft.lists.records()) },
    }),
  };
  return draft;
}
