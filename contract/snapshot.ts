import {
  Type,
  type Static,
  type TProperties,
  type TSchema,
} from '@sinclair/typebox';
import { HASH_PATTERN } from './hash';
import { TEXT_FIELDS, type TextField } from './textFields';
import { CHARACTER_ROLES, LANGUAGES, QUOTE_KINDS } from './vocabulary';

/**
 * One place in a list of books or of quotes: the item, a group that stands for
 * its entries in order, or the hash of a book or group that the link holds.
 */
export type Entry<Item> = Item | { group: Entry<Item>[] } | { hash: string };

const { Optional } = Type;

const only = <Fields extends TProperties>(fields: Fields) =>
  Type.Object(fields, { additionalProperties: false });

const text = (field: TextField) =>
  Type.String({
    minLength: TEXT_FIELDS[field].required ? 1 : 0,
    maxLength: TEXT_FIELDS[field].max,
  });

const oneOf = <Word extends string>(words: readonly Word[]) =>
  Type.Unsafe<Word>({ type: 'string', enum: words });

const sha256 = Type.String({ pattern: HASH_PATTERN.source });

const entries = <Item>(list: 'books' | 'quotes', minItems = 0) =>
  Type.Array(Type.Unsafe<Entry<Item>>({ $ref: `#/$defs/${list}` }), {
    minItems,
  });

// Chosen with if/then rather than anyOf, so that a refusal names the bad field.
const entryOf = (list: 'books' | 'quotes', item: TSchema) => ({
  type: 'object',
  if: { required: ['hash'] },
  then: only({ hash: sha256 }),
  else: {
    if: { required: ['group'] },
    then: only({ group: entries(list, 1) }),
    else: item,
  },
});

const quote = only({
  text: text('quoteText'),
  kind: oneOf(QUOTE_KINDS),
  page: Optional(text('page')),
  comment: Optional(text('comment')),
  characters: Optional(Type.Array(text('characterName'), { maxItems: 1000 })),
});

const character = only({
  name: text('characterName'),
  role: Optional(oneOf(CHARACTER_ROLES)),
});

const book = only({
  title: text('bookTitle'),
  author: Optional(text('author')),
  seriesName: Optional(text('seriesName')),
  seriesNumber: Optional(Type.Number()),
  genre: Optional(text('genre')),
  synopsis: Optional(text('synopsis')),
  review: Optional(text('review')),
  rating: Optional(Type.Integer({ minimum: 0, maximum: 5 })),
  cover: Optional(sha256),
  characters: Optional(Type.Array(character)),
  quotes: Optional(entries<SharedQuote>('quotes')),
});

const snapshot = only({
  version: Type.Literal(1),
  revision: Type.Integer({ minimum: 1, maximum: Number.MAX_SAFE_INTEGER }),
  libraryName: text('libraryName'),
  language: oneOf(LANGUAGES),
  expiresAt: Optional(Type.String({ format: 'date-time' })),
  books: entries<SentBook>('books'),
  quotes: Optional(entries<SharedQuote>('quotes')),
});

/** The JSON Schema of all that may leave the phone. A field not listed here is refused. */
export const SNAPSHOT_SCHEMA = {
  ...snapshot,
  $defs: { books: entryOf('books', book), quotes: entryOf('quotes', quote) },
};

/** The body of a publish. */
export type Snapshot = Static<typeof snapshot>;
export type SentBook = Static<typeof book>;

export type SharedQuote = Static<typeof quote>;
export type SharedCharacter = Static<typeof character>;

export interface SharedBook extends Omit<SentBook, 'quotes'> {
  quotes?: SharedQuote[];
}

/** What a link shows, written out in full. Its own `quotes` are those with no book. */
export interface SharedLibrary
  extends Pick<Snapshot, 'libraryName' | 'language' | 'expiresAt'> {
  books: SharedBook[];
  quotes?: SharedQuote[];
}
