import type { Work } from '../../../utils/work';
import { pageSpan } from '../../pages';
import {
  LONE_NOTE,
  type BookDetails,
  type FileBook,
  type SkipReason,
} from '../content';
import { RECORDS_A_STEP, type Reader, type Shelf } from '../shelf';
import type { Clipping, Stack } from './clipping';
import { keptText } from './keptText';
import { withoutLeftovers } from './leftovers';
import { attachNotes, withoutDrafts } from './notes';
import {
  DETAILS_LINE,
  readRecord,
  recordEnd,
  SEPARATOR,
  type KindleRecord,
} from './records';
import { readTitleLine } from './titleLine';

type Stacks = Record<string, Stack>;

interface TitleLine {
  written: string;
  name: BookDetails;
  stacks?: Stacks;
}

/** A list in a Markdown file also has dashes and digits, so it takes more than such a line. */
export function isClippings(head: string): boolean {
  const hasSeparator = head.includes(SEPARATOR);
  return (head.match(new RegExp(`^${DETAILS_LINE}`, 'gm')) ?? []).some(line => {
    const { date, page, locations } = readRecord(line) ?? {};
    const hasPlace = page ?? locations;
    return hasSeparator ? hasPlace || line.includes('|') : hasPlace && date;
  });
}

function stack(
  stacks: Stacks,
  { type, page, locations, date }: KindleRecord,
  text: string,
  order: number,
) {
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
    isLeftover: false,
  });
}

function* settle(book: FileBook, stacks: Stacks, shelf: Shelf): Work<void> {
  const listEarlier = (clippings: Clipping[], reason: SkipReason) =>
    clippings.forEach(({ quote }) =>
      quote.earlierTexts?.forEach(text => shelf.skip(reason, book.title, text)),
    );
  let kept: Clipping[] = [];
  for (const clippings of Object.values(stacks)) {
    const highlights = yield* withoutLeftovers(clippings);
    const notes = yield* withoutDrafts(clippings);
    listEarlier(highlights, 'leftover');
    listEarlier(notes, 'noteDraft');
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

/** Sorts records into the stacks of their books. */
function createSorter(shelf: Shelf) {
  const stacksByBook = new Map<FileBook, Stacks>();
  const titleLines = new Map<string, TitleLine>();
  let latest: TitleLine | undefined;

  function add(record: KindleRecord, order: number) {
    const written = record.titleLine;
    if (latest?.written !== written) {
      latest = titleLines.get(written) ?? {
        written,
        name: readTitleLine(written),
      };
      titleLines.set(written, latest);
    }
    const text = keptText(record, latest.name, shelf);
    if (text && !latest.stacks) {
      const book = shelf.book(latest.name);
      latest.stacks = stacksByBook.get(book) ?? {};
      stacksByBook.set(book, latest.stacks);
    }
    if (text) {
      stack(latest.stacks!, record, text, order);
    }
  }

  return { add, stacksByBook };
}

export const readClippings: Reader<string> = function* (file, shelf) {
  const sorter = createSorter(shelf);
  for (let start = 0, order = 0; start < file.length; order++) {
    const end = recordEnd(file, start);
    const written = file.slice(start, end).trim();
    const record = readRecord(written);
    if (record) {
      sorter.add(record, order);
    } else if (written) {
      shelf.skip('unreadable', undefined, written);
    }
    start = end + SEPARATOR.length;
    if (order % RECORDS_A_STEP === 0) {
      yield end / file.length;
    }
  }
  for (const [book, stacks] of sorter.stacksByBook) {
    yield* settle(book, stacks, shelf);
  }
};
