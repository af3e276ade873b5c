import { hashOfJson } from './hash';
import type { Entry, SharedBook, SharedLibrary, SharedQuote } from './snapshot';

/** Yields often, so that a phone can run it in slices. */
type Steps<Result> = Generator<number | void, Result, void>;

/** A book or a group, which a snapshot may name by its hash. */
interface Part {
  hash: string;
  inner: Part[];
  /** Its JSON value, given what stands for each inner part. They go in its last field. */
  write(inner: Entry<object>[]): object;
}

/** A library cut into small parts, so that an edit re-sends only those that it touched. */
export interface PackedLibrary {
  /** Equal for two libraries only when they show the same. */
  hash: string;
  header: Omit<SharedLibrary, 'books' | 'quotes'>;
  books: Part[];
  quotes: Part[];
}

const QUOTES_PER_GROUP = 8;
const PARTS_PER_GROUP = 16;

const packedBooks = new WeakMap<SharedBook, Part>();
const packedQuotes = new WeakMap<SharedQuote[], Part[]>();

const byHash = ({ hash }: Part) => ({ hash });

const part = (inner: Part[], write: Part['write']): Part => ({
  hash: hashOfJson(write(inner.map(byHash))),
  inner,
  write,
});

/** Runs also end at items picked by their content, so that an insertion does not shift all later runs. */
function runsOf<Item>(
  items: Item[],
  longest: number,
  endsRun: (item: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  let run: Item[] = [];
  for (const item of items) {
    run.push(item);
    if (run.length === longest || (run.length > 1 && endsRun(item))) {
      runs.push(run);
      run = [];
    }
  }
  return run.length > 0 ? [...runs, run] : runs;
}

// By its first letters, which few edits change.
function quoteEndsRun({ text }: SharedQuote): boolean {
  let sum = 0;
  for (let at = Math.min(text.length, 12) - 1; at >= 0; at--) {
    sum += text.charCodeAt(at);
  }
  return sum % 7 === 0;
}

/** Groups the parts, and then the groups, until the list is short. */
function* nest(parts: Part[], cutByContent = true): Steps<Part[]> {
  if (parts.length <= PARTS_PER_GROUP) {
    return parts;
  }
  const endsRun = ({ hash }: Part) => cutByContent && hash.startsWith('0');
  const groups: Part[] = [];
  for (const run of runsOf(parts, PARTS_PER_GROUP, endsRun)) {
    groups.push(part(run, group => ({ group })));
    yield;
  }
  // Full groups from here up keep any library within the limit on nesting.
  return yield* nest(groups, false);
}

function* packQuotes(quotes: SharedQuote[] = []): Steps<Part[]> {
  let packed = packedQuotes.get(quotes);
  if (!packed) {
    const groups: Part[] = [];
    for (const group of runsOf(quotes, QUOTES_PER_GROUP, quoteEndsRun)) {
      groups.push(part([], () => ({ group })));
      yield;
    }
    packed = yield* nest(groups);
    packedQuotes.set(quotes, packed);
  }
  return packed;
}

function* packBook(book: SharedBook): Steps<Part> {
  const { quotes: ownQuotes, ...details } = book;
  const packed =
    packedBooks.get(book) ??
    part(yield* packQuotes(ownQuotes), quotes => ({ ...details, quotes }));
  packedBooks.set(book, packed);
  return packed;
}

/**
 * Hashing is the slow step on a phone. A book or a list of quotes that is the
 * same object as in an earlier call is not hashed again, so never mutate one.
 */
export function* packLibrary(library: SharedLibrary): Steps<PackedLibrary> {
  const { books: allBooks, quotes: looseQuotes, ...header } = library;
  const bookParts: Part[] = [];
  for (const book of allBooks) {
    bookParts.push(yield* packBook(book));
    yield bookParts.length / allBooks.length;
  }
  const books = yield* nest(bookParts);
  const quotes = yield* packQuotes(looseQuotes);
  const hash = hashOfJson({
    ...header,
    books: books.map(byHash),
    quotes: quotes.map(byHash),
  });
  return { hash, header, books, quotes };
}

/** The hashes that the server holds once it has accepted this library. */
export function partHashes({ books, quotes }: PackedLibrary): Set<string> {
  const hashes = new Set<string>();
  const add = ({ hash, inner }: Part) => {
    hashes.add(hash);
    inner.forEach(add);
  };
  [...books, ...quotes].forEach(add);
  return hashes;
}

/** The JSON body of a publish, with a hash in place of each part that the server holds. */
export function* writeSnapshot(
  { header, books, quotes }: PackedLibrary,
  revision: number,
  isHeld: (hash: string) => boolean,
): Steps<string> {
  function* writePart(sent: Part): Steps<string> {
    if (isHeld(sent.hash)) {
      return JSON.stringify(byHash(sent));
    }
    const own = JSON.stringify(sent.write([]));
    return sent.inner.length === 0
      ? own
      : `${own.slice(0, -'[]}'.length)}${yield* writeList(sent.inner)}}`;
  }

  function* writeList(parts: Part[]): Steps<string> {
    const written: string[] = [];
    for (const sent of parts) {
      written.push(yield* writePart(sent));
      yield;
    }
    return `[${written.join(',')}]`;
  }

  const head = JSON.stringify({ version: 1, revision, ...header }).slice(0, -1);
  const bookList = yield* writeList(books);
  const quoteList = yield* writeList(quotes);
  return `${head},"books":${bookList},"quotes":${quoteList}}`;
}
