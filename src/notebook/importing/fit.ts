import { TEXT_FIELDS, type TextField } from '../../../contract/textFields';
import { unique } from '../../utils/arrays';
import type { Work } from '../../utils/work';
import { LONE_NOTE, type FileBook, type FileQuote } from './content';
import type { Shelf } from './shelf';

const LONGEST_QUOTE = TEXT_FIELDS.quoteText.max;
const LONGEST_PAGE = TEXT_FIELDS.page.max;

const UP_TO_LAST_SENTENCE_END =
  /^[^]*(?:[.!?…]["”»’')]?\s|[。！？][」』”]?(?=[^]))/;
const UP_TO_LAST_SPACE = /^[^]*\s/;

/** How much of a trimmed text, from `start`, makes the next part. */
function partLength(text: string, start: number, max: number): number {
  const ahead = Array.from(text.slice(start, start + 2 * max + 2)).slice(
    0,
    max + 1,
  );
  const window = ahead.join('');
  if (ahead.length <= max) {
    return window.length;
  }
  const part =
    UP_TO_LAST_SENTENCE_END.exec(window) ?? UP_TO_LAST_SPACE.exec(window);
  return part ? part[0].length : window.length - ahead[max]!.length;
}

/** Parts that each fit the field, cut at a sentence's end, or else between words. */
function* partsOf(field: TextField, text: string): Generator<string> {
  for (let start = 0; start < text.length; ) {
    const end = start + partLength(text, start, TEXT_FIELDS[field].max);
    const part = text.slice(start, end).trim();
    if (part) {
      yield part;
    }
    start = end;
  }
}

const mayNotFit = (field: TextField, text = '') =>
  text.length > TEXT_FIELDS[field].max;

/** Most quotes are a short text and little else. */
const isBare = ({ text, page = '', notes, tags, characters }: FileQuote) =>
  !(
    (notes && mayNotFit('comment', notes.join('\n\n'))) ||
    tags ||
    characters ||
    text.length > LONGEST_QUOTE ||
    page.length > LONGEST_PAGE
  );

type Shorten = <Text extends string | undefined>(
  field: TextField,
  text: Text,
) => Text;

/** A long highlight becomes several quotes, and so does what a comment can't hold of its notes. */
function* fitQuote(quote: FileQuote, shorten: Shorten): Generator<FileQuote> {
  quote.page &&= shorten('page', quote.page);
  quote.tags &&= quote.tags.map(tag => shorten('tagName', tag));
  quote.characters &&= quote.characters.map(({ name, role }) => ({
    name: shorten('characterName', name),
    role,
  }));
  const allNotes = quote.notes?.join('\n\n') ?? '';
  let overflow = '';
  if (mayNotFit('comment', allNotes)) {
    const [comment = ''] = partsOf('comment', allNotes);
    quote.notes = [comment];
    overflow = allNotes.slice(comment.length);
  }
  if (mayNotFit('quoteText', quote.text)) {
    let rest = quote;
    for (const text of partsOf('quoteText', quote.text)) {
      yield { ...rest, text };
      rest = { ...quote, notes: undefined, earlierTexts: undefined };
    }
  } else {
    yield quote;
  }
  const { page, location, date } = quote;
  for (const text of overflow ? partsOf('quoteText', overflow) : []) {
    yield { ...LONE_NOTE, text, page, location, date };
  }
}

function* fitQuotes(quotes: FileQuote[], shorten: Shorten): Work<FileQuote[]> {
  const fitted: FileQuote[] = [];
  for (const quote of quotes) {
    for (const part of isBare(quote) ? [quote] : fitQuote(quote, shorten)) {
      fitted.push(part);
      yield;
    }
  }
  return fitted;
}

/** The shelf's books, with every text within its field's limit. */
export function* fitBooks(shelf: Shelf): Work<FileBook[]> {
  const books: FileBook[] = [];
  for (const book of shelf.books) {
    const shorten: Shorten = (field, text) => {
      const [first] = mayNotFit(field, text) ? partsOf(field, text!) : [text];
      if (first !== text) {
        shelf.skip('tooLong', book.title, text);
      }
      return first as typeof text;
    };
    const quotes = book.quotes.every(isBare)
      ? book.quotes
      : yield* fitQuotes(book.quotes, shorten);
    books.push({
      ...book,
      title: shorten('bookTitle', book.title),
      author: shorten('author', book.author),
      seriesName: shorten('seriesName', book.seriesName),
      genre: shorten('genre', book.genre),
      review: shorten('review', book.review),
      synopsis: shorten('synopsis', book.synopsis),
      lists: unique(book.lists ?? []).map(name => shorten('listName', name)),
      quotes,
    });
    yield;
  }
  return books;
}
