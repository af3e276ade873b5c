import type { BookList, Character, Instant, Quote } from '../../types/model';
import type { TrashEntry } from '../../types/trash';
import { idsOf, sameItems, unique } from '../../utils/arrays';
import type { Change } from '../change';
import { edited } from '../edit';
import type { Notebook } from '../notebook';
import { fitsBook } from '../quotes';

/** Each gives a row its tie to the entry's book or character again, if it had one. */
function tiersOf(entry: TrashEntry, now: Instant) {
  const { id, character: restoredCharacter } = entry;
  const tiedIds = new Set([...entry.tiedQuoteIds, ...entry.tiedCharacterIds]);
  return {
    quote(quote: Quote) {
      // A quote that was moved to another book meanwhile stays there.
      const isFree = restoredCharacter
        ? fitsBook(restoredCharacter, quote.bookId)
        : !quote.bookId;
      if (!isFree || !tiedIds.has(quote.id)) {
        return quote;
      }
      const characterIds = unique([...quote.characterIds, id]);
      return edited(
        quote,
        restoredCharacter ? { characterIds } : { bookId: id },
        now,
      );
    },
    character: (character: Character) =>
      tiedIds.has(character.id)
        ? edited(
            character,
            { bookIds: unique([...character.bookIds, id]) },
            now,
          )
        : character,
    list(list: BookList) {
      const place = entry.listPlaces.find(({ listId }) => listId === list.id);
      return place
        ? {
            ...list,
            bookIds: unique([
              ...list.bookIds.slice(0, place.index),
              id,
              ...list.bookIds,
            ]),
          }
        : list;
    },
  };
}

/** Ties the rows that pointed at what came back to it again, in the notebook or in the trash. */
export function retie(
  notebook: Notebook,
  entry: TrashEntry,
  now: Instant,
): Change {
  const tie = tiersOf(entry, now);
  const rowsOf = ({ quotes, character, list }: TrashEntry) => [
    character,
    list,
    ...quotes,
  ];
  const waiting = notebook.trash.all().flatMap(other => {
    const retied = {
      ...other,
      quotes: other.quotes.map(tie.quote),
      character: other.character && tie.character(other.character),
      list: other.list && tie.list(other.list),
    };
    return sameItems(rowsOf(retied), rowsOf(other)) ? [] : retied;
  });
  const listIds = entry.listPlaces.map(({ listId }) => listId);
  return {
    quotes: { put: notebook.quotes.getMany(entry.tiedQuoteIds).map(tie.quote) },
    characters: {
      put: notebook.characters
        .getMany(entry.tiedCharacterIds)
        .map(tie.character),
    },
    lists: { put: notebook.lists.getMany(listIds).map(tie.list) },
    trash: { put: waiting },
  };
}

/** What came back may point at something still in the trash. That entry takes the tie, so any order of restoring works. */
export function handOverTies(
  notebook: Notebook,
  { quotes, character, list }: TrashEntry,
): Change {
  const pointedAt = unique([
    ...quotes.flatMap(quote => [quote.bookId ?? [], quote.characterIds].flat()),
    ...((character ?? list)?.bookIds ?? []),
  ]);
  const put = notebook.trash.getMany(pointedAt).map(waiting => ({
    ...waiting,
    tiedQuoteIds: waiting.tiedQuoteIds.concat(
      idsOf(
        quotes.filter(
          ({ bookId, characterIds }) =>
            bookId === waiting.id || characterIds.includes(waiting.id),
        ),
      ),
    ),
    tiedCharacterIds: waiting.tiedCharacterIds.concat(character?.id ?? []),
    listPlaces: waiting.listPlaces.concat(
      list ? { listId: list.id, index: list.bookIds.indexOf(waiting.id) } : [],
    ),
  }));
  return { trash: { put } };
}
