import type { Work } from '../../../utils/work';
import { pageSpan } from '../../pages';
import { LONE_NOTE, type BookDetails, type FileBook } from '../content';
import type { Reader, Shelf } from '../shelf';
import type { Clipping, Stack } from './clipping';
import { keptText } from './keptText';
import { withoutLeftovers } from './leftovers';
import { attachNotes, withoutDrafts } from './notes';
import {
  DETAILS_LINE,
  readRecord,
  SEPARATOR,
  splitRecords,
  type KindleRecord,
} from './records';
import { readTitleLine } from './titleLine';

type Stacks = Record<string, Stack>;

/** A list in a Markdown file also has dashes and digits, so it takes more than such a line. */
export function isClippings(head: string): boolean {
  const hasSeparator = head.includes(SEPARATOR);
  return (head.match(new RegExp(DETAILS_LINE, 'gm')) ?? []).some(line => {
    const { date, place } = readRecord(line)!;
    const hasPlace = place.page ?? place.locations;
    return hasSeparator ? hasPlace || line.includes('|') : hasPlace && date;
  });
}

function stack(
  stacks: Stacks,
  { type, place, date }: KindleRecord,
  text: string,
  order: number,
) {
  const { page, locations } = place;
  const span = locations ?? pageSpan(page);
  const scale = (locations && 'location') ?? (page ? 'page' : 'none');
  // A page such as "xiv" has no number, so it is a stack of its own.
  const { highlights, notes } = (stacks[span ? scale : page ?? ''] ??= {
    scale,
    highlights: [],
    notes: [],
  });
  (type === 'note' ? notes : highlights).push({
    quote: { text, page, location: locations?.first, date },
    first: span?.first ?? 0,
    last: span?.last ?? 0,
    order,
  });
}

function* settle(book: FileBook, stacks: Stacks, shelf: Shelf): Work<void> {
  let kept: Clipping[] = [];
  for (const clippings of Object.values(stacks)) {
    const highlights = yield* withoutLeftovers(clippings);
    const notes = yield* withoutDrafts(clippings);
    for (const { quote } of highlights) {
      quote.earlierTexts?.forEach(text =>
        shelf.skip('leftover', book.title, text),
      );
    }
    for (const { quote } of notes) {
      quote.earlierTexts?.forEach(text =>
        shelf.skip('noteDraft', book.title, text),
      );
    }
    const lone =
      clippings.scale === 'none'
        ? notes
        : yield* attachNotes(notes, highlights);
    lone.forEach(({ quote }) => Object.assign(quote, LONE_NOTE));
    kept = kept.concat(highlights, lone);
  }
  book.quotes = kept
    .sort((a, b) => a.order - b.order)
    .map(({ quote }) => quote);
}

export const readClippings: Reader<string> = function* (file, shelf) {
  const titleLines = new Map<string, { name: BookDetails; book?: FileBook }>();
  const stacksByBook = new Map<FileBook, Stacks>();
  let order = 0;
  let read = 0;
  for (const untrimmed of splitRecords(file)) {
    const written = untrimmed.trim();
    const record = readRecord(written);
    if (record) {
      const line = titleLines.get(record.titleLine) ?? {
        name: readTitleLine(record.titleLine),
      };
      titleLines.set(record.titleLine, line);
      const text = keptText(record, line.name, shelf);
      if (text) {
        line.book ??= shelf.book(line.name);
        const stacks = stacksByBook.get(line.book) ?? {};
        stacksByBook.set(line.book, stacks);
        stack(stacks, record, text, order++);
      }
    } else if (written) {
      shelf.skip('unreadable', undefined, written);
    }
    read += untrimmed.length;
    yield read / file.length;
  }
  for (const [book, stacks] of stacksByBook) {
    yield* settle(book, stacks, shelf);
  }
};
