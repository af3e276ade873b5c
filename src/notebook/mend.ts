import type { Id, Quote } from '../types/model';
import { groupBy, idsOf, sameItems, unique } from '../utils/arrays';
import { nameKey } from '../utils/fold';
import type { Work } from '../utils/work';
import {
  applyChange,
  applyInSlices,
  compareInSlices,
  type Change,
} from './change';
import {
  countQuotesWithTag,
  prepareLookups,
  quotesOfBook,
  quotesOfCharacter,
  quotesWithTag,
} from './lookups';
import { EMPTY_NOTEBOOK, type Notebook, type RuleContext } from './notebook';
import { shareOneSeries, splitBySeries } from './series';
import type { Row, Table } from './table';

/**
 * Makes the rules hold again after rows were put back wholesale, by a merge, a
 * recovery or an undo. It drops only what points at nothing. Given the `sound`
 * notebook that this one was made from, it looks only at what differs.
 */
export function* mend(
  notebook: Notebook,
  context: RuleContext,
  sound = EMPTY_NOTEBOOK,
): Work<Change> {
  yield* prepareLookups(notebook);
  const quotes = suspectQuotes(
    notebook,
    yield* compareInSlices(sound, notebook),
  );
  let current = yield* applyInSlices(
    notebook,
    yield* mendQuotes(notebook, quotes, sound),
  );
  for (const character of current.characters.all()) {
    // A quote's character joins the quote's book, so that no tie is lost.
    const quotedIn = quotesOfCharacter(current, character.id).flatMap(
      quote => quote.bookId ?? [],
    );
    const bookIds = presentIds(current.books, [
      ...character.bookIds,
      ...quotedIn,
    ]);
    if (
      !sameItems(bookIds, character.bookIds) ||
      !shareOneSeries(current, bookIds)
    ) {
      current = applyChange(
        current,
        splitBySeries(current, { ...character, bookIds }, context),
      );
    }
    yield;
  }
  return yield* compareInSlices(
    notebook,
    applyChange(current, dropLooseEnds(current)),
  );
}

/** The change from a sound notebook to a mended `rough` one. */
export function* mendedChange(
  sound: Notebook,
  rough: Notebook,
  context: RuleContext,
): Work<Change> {
  return yield* compareInSlices(
    sound,
    yield* applyInSlices(rough, yield* mend(rough, context, sound)),
  );
}

const presentIds = (table: Table<Row>, ids: readonly Id[]) =>
  (ids.length > 1 ? unique(ids) : ids).filter(id => table.has(id));

function suspectQuotes(
  notebook: Notebook,
  { quotes, books, characters, tags }: Change,
): Quote[] {
  return [
    quotes?.put ?? [],
    ...(books?.remove ?? []).map(id => quotesOfBook(notebook, id)),
    ...(characters?.remove ?? []).map(id => quotesOfCharacter(notebook, id)),
    ...(tags?.remove ?? []).map(id => quotesWithTag(notebook, id)),
  ].flat();
}

/** Of tags with one name, the one that already had that name takes the others' place. */
function replacementTags(notebook: Notebook, sound: Notebook): Map<Id, Id> {
  const replacements = new Map<Id, Id>();
  groupBy(notebook.tags.all(), tag => nameKey(tag.name)).forEach(namesakes => {
    const kept =
      namesakes.find(tag => sound.tags.get(tag.id) === tag) ?? namesakes[0]!;
    namesakes
      .filter(tag => tag !== kept)
      .forEach(tag => replacements.set(tag.id, kept.id));
  });
  return replacements;
}

function* mendQuotes(
  notebook: Notebook,
  suspects: Quote[],
  sound: Notebook,
): Work<Change> {
  const replacements = replacementTags(notebook, sound);
  const retagged = Array.from(replacements.keys()).flatMap(id =>
    quotesWithTag(notebook, id),
  );
  const put: Quote[] = [];
  for (const quote of suspects.concat(retagged)) {
    const bookId = notebook.books.get(quote.bookId)?.id;
    const tagIds = presentIds(
      notebook.tags,
      quote.tagIds.map(id => replacements.get(id) ?? id),
    );
    const characterIds = presentIds(notebook.characters, quote.characterIds);
    if (
      bookId !== quote.bookId ||
      !sameItems(tagIds, quote.tagIds) ||
      !sameItems(characterIds, quote.characterIds)
    ) {
      put.push({ ...quote, bookId, tagIds, characterIds });
    }
    yield;
  }
  return { quotes: { put } };
}

function dropLooseEnds(notebook: Notebook): Change {
  const { books, dailyQuotes, lists, quotes, tags } = notebook;
  return {
    tags: {
      remove: idsOf(tags.all()).filter(
        id => countQuotesWithTag(notebook, id) === 0,
      ),
    },
    lists: {
      put: lists.all().flatMap(list => {
        const bookIds = presentIds(books, list.bookIds);
        return sameItems(bookIds, list.bookIds) ? [] : { ...list, bookIds };
      }),
    },
    dailyQuotes: {
      remove: idsOf(
        dailyQuotes.all().filter(pick => !quotes.has(pick.quoteId)),
      ),
    },
  };
}
