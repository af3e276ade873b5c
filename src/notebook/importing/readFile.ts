import { Refusal } from '../../utils/refusal';
import type { Work } from '../../utils/work';
import type { FileContent, ImportFormat } from './content';
import { isGoodreads, readGoodreads } from './csv/goodreads';
import { findHeader } from './csv/header';
import { isReadwise, readReadwise } from './csv/readwise';
import { readSpreadsheet } from './csv/spreadsheet';
import { decode } from './decode';
import { fitBooks } from './fit';
import { readClippings } from './kindle/clippings';
import { isKindleNotebook, readKindleNotebook } from './kindle/notebookHtml';
import { isClippings } from './kindle/records';
import { isKoreader, readKoreader } from './koreader';
import { createShelf, type Shelf } from './shelf';

export interface ReadOptions {
  /** Whether 01/02/2024 is in February to this reader, for a file that does not show it. */
  dayFirst?: boolean;
}

const HEAD_LENGTH = 64 * 1024;

const withoutCodeFence = (text: string) =>
  text.startsWith('```') ? text.trimEnd().replace(/^```.*|```$/g, '') : text;

function chooseReader(
  text: string,
  shelf: Shelf,
  { dayFirst = false }: ReadOptions,
): [ImportFormat, Work<void>] {
  const head = text.slice(0, HEAD_LENGTH).trimStart();
  if (isKoreader(head)) {
    return ['koreader', readKoreader(text, shelf)];
  }
  if (isKindleNotebook(head)) {
    return ['kindle-notebook', readKindleNotebook(text, shelf)];
  }
  const header = findHeader(text.slice(0, HEAD_LENGTH));
  // A cell may hold a pasted clipping, and a clipping may read like a header: the first one decides.
  if (isClippings(header ? text.slice(0, header.end) : head)) {
    return ['kindle-clippings', readClippings(text, shelf)];
  }
  if (!header) {
    throw new Refusal(
      head ? 'importing.errors.unknownKind' : 'importing.errors.empty',
    );
  }
  const sheet = { text, header, dayFirst };
  if (isGoodreads(header)) {
    return ['goodreads', readGoodreads(sheet, shelf)];
  }
  return isReadwise(header)
    ? ['readwise', readReadwise(sheet, shelf)]
    : ['spreadsheet', readSpreadsheet(sheet, shelf)];
}

/** Tells a file's format from its content and reads it, or throws a `Refusal`. */
export function* readText(
  text: string,
  options: ReadOptions = {},
): Work<FileContent> {
  const shelf = createShelf();
  const [format, reading] = chooseReader(
    withoutCodeFence(text),
    shelf,
    options,
  );
  yield* reading;
  const books = yield* fitBooks(shelf);
  const { skipped, notices } = shelf;
  if (books.length === 0 && skipped.length === 0) {
    throw new Refusal('importing.errors.empty');
  }
  return { format, books, skipped, notices };
}

export function* readFile(
  bytes: Uint8Array,
  options?: ReadOptions,
): Work<FileContent> {
  const text = decode(bytes);
  yield;
  return yield* readText(text, options);
}
