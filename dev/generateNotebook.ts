import type { NotebookRows } from '../src/notebook/notebook';
import {
  LANGUAGES,
  type BookList,
  type Quote,
  type QuoteKind,
  type Tag,
} from '../src/types/model';
import { createChance, times, type Chance } from './generated/chance';
import { generateShelf, type ShelvedBook } from './generated/shelf';
import { createWriter, type Writer } from './generated/writer';

const QUOTES_PER_BOOK = 25;
const QUOTES_PER_TAG = 50;
const READING_TIME_MS = 30 * 24 * 60 * 60 * 1000;
const KINDS_BY_FREQUENCY: QuoteKind[] = [
  'phrase',
  'paragraph',
  'idea',
  'dialogue',
  'verse',
  'vocabulary',
];

export interface NotebookRecipe {
  quotes: number;
  seed: number;
  books?: number;
}

/** The tables that a reader fills. */
export type ContentRows = Required<
  Pick<NotebookRows, 'books' | 'quotes' | 'characters' | 'tags' | 'lists'>
>;

const distinctIds = (rows: { id: string }[]) => [
  ...new Set(rows.map(row => row.id)),
];

function generateTags(chance: Chance, writers: Writer[], count: number): Tag[] {
  const names = new Set<string>();
  while (names.size < count) {
    names.add(chance.pick(writers).topic());
  }
  return [...names].map(name => ({ id: chance.id(), name }));
}

function generateQuote(
  chance: Chance,
  { book, cast, writer }: ShelvedBook,
  tags: Tag[],
): Quote {
  const kind = chance.pickCommon(KINDS_BY_FREQUENCY);
  const progress = chance.fraction();
  const speakers = cast.length > 0 && chance.happens(0.45) ? 3 : 0;
  const createdAt = new Date(
    Date.parse(book.createdAt) + progress * READING_TIME_MS,
  ).toISOString();
  const quote: Quote = {
    id: chance.id(),
    text: writer.quote(kind),
    bookId: book.id,
    kind,
    tagIds: distinctIds(tags),
    characterIds: distinctIds(
      times(chance.below(speakers), () => chance.pickCommon(cast)),
    ),
    favorite: chance.happens(0.1),
    createdAt,
    updatedAt: createdAt,
  };
  if (chance.happens(0.7)) {
    quote.page = String(1 + Math.floor(progress * 420));
  }
  if (chance.happens(0.2)) {
    quote.comment = writer.prose(1);
  }
  return quote;
}

function generateList(chance: Chance, shelf: ShelvedBook[]): BookList {
  const { book, writer } = chance.pick(shelf);
  return {
    id: chance.id(),
    name: `${writer.genre()}: ${writer.topic()}`,
    bookIds: distinctIds(
      times(chance.around(10), () => chance.pick(shelf).book),
    ),
    createdAt: book.createdAt,
  };
}

/**
 * The same notebook for the same recipe, in three languages. Its first book
 * is the long one: it holds a tenth of the quotes.
 */
export function generateNotebook({
  quotes,
  seed,
  books = Math.ceil(quotes / QUOTES_PER_BOOK),
}: NotebookRecipe): ContentRows {
  const chance = createChance(seed);
  const writers = LANGUAGES.map(language => createWriter(language, chance));
  const shelf = generateShelf(chance, writers, books);
  const tags = generateTags(
    chance,
    writers,
    Math.ceil(quotes / QUOTES_PER_TAG),
  );

  const bookOf = (index: number) =>
    shelf[index % 10 === 0 || books === 1 ? 0 : 1 + chance.below(books - 1)]!;
  // Each tag has a quote of its own, so that none is left unused.
  const tagsOf = (index: number) =>
    index % QUOTES_PER_TAG === 0
      ? [tags[index / QUOTES_PER_TAG]!]
      : times(chance.pickCommon([0, 1, 2, 3]), () => chance.pickCommon(tags));

  return {
    books: shelf.map(({ book }) => book),
    characters: [...new Set(shelf.flatMap(({ cast }) => cast))],
    tags,
    quotes: times(quotes, index =>
      generateQuote(chance, bookOf(index), tagsOf(index)),
    ),
    lists: times(Math.ceil(Math.sqrt(books) / 2), () =>
      generateList(chance, shelf),
    ),
  };
}
