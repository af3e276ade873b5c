import type { Work } from '../../../utils/work';
import { pageSpan } from '../../pages';
import { LONE_NOTE, type FileBook, type SkipReason } from '../content';
import type { Reader, Shelf } from '../shelf';
import type { Clipping, Stack } from './clipping';
import { keptText, kindleBook, type KindleBook } from './keptText';
import { withoutLeftovers } from './leftovers';
import { attachNotes, withoutDrafts } from './notes';
import { eachRecord, type KindleRecord } from './records';
import { readTitleLine } from './titleLine';

type Stacks = Map<string | undefined, Stack>;

interface TitleLine {
  written: string;
  name: KindleBook;
  stacks?: Stacks;
}

function addToStack(
  stacks: Stacks,
  { type, page, locations, date }: KindleRecord,
  text: string,
  order: number,
) {
  const span = locations ?? pageSpan(page);
  const scale = (locations && 'location') ?? (page ? 'page' : 'none');
  // A page such as "xiv" has no number, so it is a stack of its own.
  const key = span ? scale : page;
  let stack = stacks.get(key);
  if (!stack) {
    stack = { scale, highlights: [], notes: [] };
    stacks.set(key, stack);
  }
  (type === 'note' ? stack.notes : stack.highlights).push({
    quote: { text, page, location: locations?.first, date },
    first: span?.first ?? 0,
    last: span?.last ?? 0,
    order,
    isLeftover: false,
  });
}

function* settle(book: FileBook, stacks: Stacks, shelf: Shelf): Work<void> {
  const listEarlier = (clippings: Clipping[], reason: SkipReason) =>
    clippings.forEach(({ quote }) =>
      quote.earlierTexts?.forEach(text => shelf.skip(reason, book.title, text)),
    );
  let kept: Clipping[] = [];
  for (const stack of stacks.values()) {
    const highlights = yield* withoutLeftovers(stack);
    const notes = yield* withoutDrafts(stack);
    listEarlier(highlights, 'leftover');
    listEarlier(notes, 'noteDraft');
    const lone =
      stack.scale === 'none' ? notes : yield* attachNotes(notes, highlights);
    lone.forEach(({ quote }) => Object.assign(quote, LONE_NOTE));
    kept = kept.concat(highlights, lone);
  }
  book.quotes = kept
    .sort((a, b) => a.order - b.order)
    .map(({ quote }) => quote);
}

export const readClippings: Reader<string> = function* (file, shelf) {
  const stacksByBook = new Map<FileBook, Stacks>();
  const titleLines = new Map<string, TitleLine>();
  let latest: TitleLine | undefined;

  function titleLineOf({ titleLine: written }: KindleRecord): TitleLine {
    if (latest?.written !== written) {
      latest = titleLines.get(written) ?? {
        written,
        name: kindleBook(readTitleLine(written)),
      };
      titleLines.set(written, latest);
    }
    return latest;
  }

  /** Two title lines may name one book. */
  function stacksOf(book: FileBook): Stacks {
    const stacks = stacksByBook.get(book) ?? new Map();
    stacksByBook.set(book, stacks);
    return stacks;
  }

  yield* eachRecord(file, shelf, (record, order) => {
    const line = titleLineOf(record);
    const text = keptText(record, line.name, shelf);
    if (text) {
      line.stacks ??= stacksOf(shelf.book(line.name));
      addToStack(line.stacks, record, text, order);
    }
  });
  for (const [book, stacks] of stacksByBook) {
    yield* settle(book, stacks, shelf);
  }
};
