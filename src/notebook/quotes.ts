import type { Character, Id, Quote, QuoteKind } from '../types/model';
import { idsOf, unique, uniqueBy } from '../utils/arrays';
import { nameKey } from '../utils/fold';
import type { Change, Rule } from './change';
import { edited, existing } from './edit';
import { checkedText, optionalText } from './fields';
import { charactersOfBook } from './lookups';
import type { Notebook, RuleContext } from './notebook';
import { tagsForNames, tagsLeftUnused } from './tags';
import { putInTrash } from './trash/entries';

export interface QuoteInput {
  /** A new id saves a new quote. */
  id: Id;
  text: string;
  kind: QuoteKind;
  bookId?: Id;
  page?: string;
  comment?: string;
  tagNames?: readonly string[];
  characterIds?: readonly Id[];
  /** Characters to add to the quote's book, unless it has them by now. */
  newCharacterNames?: readonly string[];
}

export type QuoteMarks = Partial<
  Pick<Quote, 'kind' | 'favorite' | 'neverShare' | 'skipDaily'>
>;

/** A quote with no book keeps any character, so that deleting a book loses none. */
export const fitsBook = (character: Character, bookId: Id | undefined) =>
  bookId === undefined || character.bookIds.includes(bookId);

/** The characters that quotes would lose by moving to this book. */
export const charactersLostByMove = (
  notebook: Notebook,
  characterIds: readonly Id[],
  bookId: Id | undefined,
) =>
  notebook.characters
    .getMany(unique(characterIds))
    .filter(character => !fitsBook(character, bookId));

function placedIn(
  notebook: Notebook,
  bookId: Id | undefined,
  characterIds: readonly Id[],
) {
  const characters = notebook.characters.getMany(unique(characterIds));
  return {
    bookId: bookId && existing(notebook.books, bookId).id,
    characterIds: idsOf(
      characters.filter(character => fitsBook(character, bookId)),
    ),
  };
}

function charactersForNames(
  notebook: Notebook,
  { bookId, newCharacterNames = [] }: QuoteInput,
  { now, newId }: RuleContext,
): Character[] {
  return uniqueBy(newCharacterNames, nameKey).map(
    name =>
      charactersOfBook(notebook, bookId).find(
        known => nameKey(known.name) === nameKey(name),
      ) ?? {
        id: newId(),
        name: checkedText('characterName', name),
        role: 'other',
        bookIds: bookId ? [bookId] : [],
        createdAt: now,
        updatedAt: now,
      },
  );
}

export const saveQuote: Rule<QuoteInput> = (notebook, input, context) => {
  const { id, kind, bookId, tagNames = [], characterIds = [] } = input;
  const { now } = context;
  const { tagIds, newTags } = tagsForNames(notebook, tagNames, context);
  const place = placedIn(notebook, bookId, characterIds);
  const named = charactersForNames(notebook, input, context);
  const fields = {
    text: checkedText('quoteText', input.text),
    kind,
    page: optionalText('page', input.page),
    comment: optionalText('comment', input.comment),
    tagIds,
    bookId: place.bookId,
    characterIds: unique([...place.characterIds, ...idsOf(named)]),
  };
  const old = notebook.quotes.get(id);
  const quote = old
    ? edited(old, fields, now)
    : { id, ...fields, favorite: false, createdAt: now, updatedAt: now };
  return {
    quotes: { put: [quote] },
    characters: {
      put: named.filter(character => !notebook.characters.has(character.id)),
    },
    tags: {
      put: newTags,
      remove: old && tagsLeftUnused(notebook, [old], [quote]),
    },
  };
};

export const markQuotes: Rule<{ ids: readonly Id[] } & QuoteMarks> = (
  notebook,
  { ids, ...marks },
  { now },
) => ({
  quotes: {
    put: notebook.quotes.getMany(ids).map(quote => edited(quote, marks, now)),
  },
});

export const tagQuotes: Rule<{
  ids: readonly Id[];
  tagNames: readonly string[];
}> = (notebook, { ids, tagNames }, context) => {
  const { tagIds, newTags } = tagsForNames(notebook, tagNames, context);
  const put = notebook.quotes
    .getMany(ids)
    .filter(quote => tagIds.some(id => !quote.tagIds.includes(id)))
    .map(quote =>
      edited(
        quote,
        { tagIds: unique([...quote.tagIds, ...tagIds]) },
        context.now,
      ),
    );
  return put.length > 0 ? { quotes: { put }, tags: { put: newTags } } : {};
};

export const moveQuotes: Rule<{ ids: readonly Id[]; bookId?: Id }> = (
  notebook,
  { ids, bookId },
  { now },
) => ({
  quotes: {
    put: notebook.quotes
      .getMany(ids)
      .filter(quote => quote.bookId !== bookId)
      .map(quote =>
        edited(quote, placedIn(notebook, bookId, quote.characterIds), now),
      ),
  },
});

/** Takes quotes out, with the tags and daily picks that only they held up. */
export function withoutQuotes(
  notebook: Notebook,
  quotes: readonly Quote[],
): Change {
  const ids = idsOf(quotes);
  const gone = new Set(ids);
  const picks = notebook.dailyQuotes
    .all()
    .filter(pick => gone.has(pick.quoteId));
  return {
    quotes: { remove: ids },
    tags: { remove: tagsLeftUnused(notebook, quotes) },
    dailyQuotes: { remove: idsOf(picks) },
  };
}

export const removeQuotes: Rule<readonly Id[]> = (notebook, ids, context) => {
  const quotes = notebook.quotes.getMany(unique(ids));
  return quotes.length > 0
    ? {
        ...withoutQuotes(notebook, quotes),
        trash: putInTrash(notebook, { quotes }, context),
      }
    : {};
};
