import { Refusal } from '../../utils/refusal';
import { readableAuthors } from '../capture/authors';
import { cleanLine, cleanText } from './clean';
import { LONE_NOTE, type BookDetails } from './content';
import { readDate, readTimestamp } from './dates';
import { isGarbled } from './garbled';
import type { Reader, Shelf } from './shelf';

const fieldsOf = (value: unknown): Record<string, unknown> => Object(value);

/** Lua has one kind of table, so a list may be written as an object. */
const listOf = (value: unknown): unknown[] =>
  typeof value === 'object' ? Object.values(fieldsOf(value)) : [];

const textOf = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number'
    ? cleanText(String(value))
    : '';

export const isKoreader = (head: string) =>
  /^[[{/]/.test(head) && /"(?:entries|documents)"\s*:/.test(head);

function documentsOf(json: string): unknown[] {
  try {
    const root: unknown = JSON.parse(json);
    return Array.isArray(root)
      ? root
      : listOf(fieldsOf(root).documents ?? [root]);
  } catch {
    throw new Refusal('importing.errors.brokenJson');
  }
}

function readEntry(
  entry: Record<string, unknown>,
  book: BookDetails,
  shelf: Shelf,
) {
  const text = textOf(entry.text);
  const note = textOf(entry.note);
  const time = textOf(entry.time);
  if (!text && !note) {
    shelf.skip(entry.sort === 'bookmark' ? 'bookmark' : 'empty', book.title);
  } else if (isGarbled(book.title + book.author + text + note)) {
    shelf.skip('garbled', book.title, text || note);
  } else {
    shelf.book(book).quotes.push({
      ...(text
        ? { text, notes: note ? [note] : [] }
        : { ...LONE_NOTE, text: note }),
      page: textOf(entry.page) || undefined,
      date: readTimestamp(Number(time)) ?? readDate(time),
    });
  }
}

export const readKoreader: Reader<string> = function* (json, shelf) {
  const documents = documentsOf(json);
  for (const [index, document] of documents.entries()) {
    const { title, author, entries } = fieldsOf(document);
    const book = {
      title: cleanLine(textOf(title)),
      author: cleanLine(readableAuthors(textOf(author))),
    };
    if (!entries || typeof entries !== 'object') {
      shelf.skip('unreadable', book.title);
    }
    for (const entry of listOf(entries)) {
      readEntry(fieldsOf(entry), book, shelf);
      yield index / documents.length;
    }
  }
};
