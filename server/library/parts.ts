import { setImmediate } from 'node:timers/promises';
import { hashOfJson } from '../../contract/hash';
import type {
  Entry,
  SentBook,
  SharedQuote,
  Snapshot,
} from '../../contract/snapshot';
import { checkLimit } from '../refusal';

/** All that is needed of a stored part to check and lay out a library, without its text. */
export interface Part {
  hash: string;
  list: 'books' | 'characters' | 'quotes';
  /** The hashes of the parts inside a book or a group, in order. */
  children: string[];
  /** Its own content: 1 for a book, a run's length, 0 for a group of other parts. */
  items: number;
  bytes: number;
  cover: string | null;
}

export type BookDetails = Omit<SentBook, 'characters' | 'quotes'>;

export interface SentPart extends Part {
  content: object[];
}

/** A snapshot's top level, with its lists as hashes. */
export interface Root extends Pick<Snapshot, 'libraryName' | 'language'> {
  books: string[];
  quotes: string[];
}

export interface Publication {
  revision: number;
  /** The same whichever of its parts were sent as hashes. */
  digest: string;
  expiresAt: Date | null;
  root: Root;
  parts: Map<string, SentPart>;
}

/** Pages are cut between runs, so one huge book is never loaded whole. */
const RUN_LENGTH = 8;
const SLICE_MS = 5;

const byHash = (hash: string) => ({ hash });

const isQuote = (entry: Entry<SharedQuote>): entry is SharedQuote =>
  'text' in entry;

/** Cuts a snapshot into the parts that are stored. It pauses often, so that readers are still served. */
export async function splitSnapshot(snapshot: Snapshot): Promise<Publication> {
  const parts = new Map<string, SentPart>();
  let count = 0;
  let sliceStart = 0;

  async function add(
    list: Part['list'],
    hashed: object,
    { content = [], children = [], cover = null }: Partial<SentPart>,
  ): Promise<string> {
    checkLimit('parts', ++count);
    if (performance.now() - sliceStart > SLICE_MS) {
      await setImmediate();
      sliceStart = performance.now();
    }
    const hash = hashOfJson(hashed);
    const items = content.length;
    const bytes = Buffer.byteLength(JSON.stringify(content));
    parts.set(hash, { hash, list, children, items, bytes, cover, content });
    return hash;
  }

  async function addRuns(list: Part['list'], items: object[], into: string[]) {
    for (let start = 0; start < items.length; start += RUN_LENGTH) {
      const group = items.slice(start, start + RUN_LENGTH);
      into.push(await add(list, { group }, { content: group }));
    }
  }

  /** Returns the list as it is hashed: quotes in full, groups as hashes. */
  async function addQuotes(entries: Entry<SharedQuote>[], into: string[]) {
    const hashed: Entry<SharedQuote>[] = [];
    const run: SharedQuote[] = [];
    for (const entry of entries) {
      if (isQuote(entry)) {
        run.push(entry);
        hashed.push(entry);
      } else {
        await addRuns('quotes', run.splice(0), into);
        const hash = 'hash' in entry ? entry.hash : await addGroup(entry.group);
        into.push(hash);
        hashed.push({ hash });
      }
    }
    await addRuns('quotes', run, into);
    return hashed;
  }

  async function addGroup(entries: Entry<SharedQuote>[]): Promise<string> {
    const children: string[] = [];
    const group = await addQuotes(entries, children);
    const isOneRun = children.length === 1 && entries.every(isQuote);
    return isOneRun ? children[0]! : add('quotes', { group }, { children });
  }

  async function addBook(book: SentBook): Promise<string> {
    const { characters = [], quotes, ...details } = book;
    const children: string[] = [];
    await addRuns('characters', characters, children);
    return add(
      'books',
      { ...book, quotes: quotes && (await addQuotes(quotes, children)) },
      { content: [details], children, cover: book.cover },
    );
  }

  async function addBooks(entries: Entry<SentBook>[]): Promise<string[]> {
    const hashes: string[] = [];
    for (const entry of entries) {
      if ('group' in entry) {
        const children = await addBooks(entry.group);
        const group = children.map(byHash);
        hashes.push(await add('books', { group }, { children }));
      } else {
        hashes.push('hash' in entry ? entry.hash : await addBook(entry));
      }
    }
    return hashes;
  }

  const { revision, libraryName, language, expiresAt } = snapshot;
  const books = await addBooks(snapshot.books);
  const root: Root = { libraryName, language, books, quotes: [] };
  await addQuotes(snapshot.quotes ?? [], root.quotes);
  return {
    revision,
    digest: hashOfJson({ ...root, expiresAt }),
    expiresAt: expiresAt ? new Date(expiresAt) : null,
    root,
    parts,
  };
}
