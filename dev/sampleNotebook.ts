import type { Book, Quote } from '../src/types/model';
import { idsOf, unique } from '../src/utils/arrays';
import { createChance } from './generated/chance';
import type { ContentRows } from './generateNotebook';
import { ENGLISH_BOOKS } from './sample/english';
import { PORTUGUESE_BOOKS } from './sample/portuguese';
import type { SampleBook } from './sample/shapes';
import { SHERLOCK_HOLMES } from './sample/sherlockHolmes';
import { SPANISH_BOOKS } from './sample/spanish';

const YEAR_MS = 360 * 24 * 60 * 60 * 1000;

/** In the order they were read: the shelves take turns. */
const SAMPLES = [
  PORTUGUESE_BOOKS,
  SHERLOCK_HOLMES,
  SPANISH_BOOKS,
  ENGLISH_BOOKS,
]
  .flatMap(shelf =>
    shelf.map((book, at) => ({ book, turn: at - shelf.length })),
  )
  .sort((a, b) => a.turn - b.turn)
  .map(({ book }) => book);

const castOf = ({ quotes }: SampleBook) =>
  quotes.flatMap(quote => quote.about ?? []);
const tagsOf = ({ quotes }: SampleBook) =>
  quotes.flatMap(quote => quote.tags ?? []);
const listsOf = ({ lists = [] }: SampleBook) => lists;

/**
 * A year of reading, up to `now`: public-domain quotes in their own languages.
 * Page numbers follow the order of each book, but no one edition.
 */
export function sampleNotebook(now: Date): ContentRows {
  const chance = createChance(1605);
  const ids = new Map<unknown, string>();
  const idOf = (thing: unknown) =>
    ids.get(thing) ?? ids.set(thing, chance.id()).get(thing)!;

  function stamps(booksRead: number) {
    const createdAt = new Date(
      now.getTime() - YEAR_MS * (1 - booksRead / SAMPLES.length),
    ).toISOString();
    return { createdAt, updatedAt: createdAt };
  }

  const books: Book[] = [];
  const quotes: Quote[] = [];
  SAMPLES.forEach(({ quotes: saved, lists: _, ...book }, place) => {
    const bookId = chance.id();
    books.push({ ...book, id: bookId, ...stamps(place) });
    saved.forEach(({ tags = [], about = [], ...quote }, at) =>
      quotes.push({
        id: chance.id(),
        bookId,
        favorite: false,
        ...quote,
        tagIds: tags.map(idOf),
        characterIds: about.map(idOf),
        ...stamps(place + (at + chance.fraction()) / saved.length),
      }),
    );
  });

  const booksWith = <T>(thing: T, thingsOf: (book: SampleBook) => T[]) =>
    books.filter((_, place) => thingsOf(SAMPLES[place]!).includes(thing));

  return {
    books,
    quotes,
    tags: unique(SAMPLES.flatMap(tagsOf)).map(name => ({
      id: idOf(name),
      name,
    })),
    characters: unique(SAMPLES.flatMap(castOf)).map(character => {
      const own = booksWith(character, castOf);
      const { createdAt, updatedAt } = own[0]!;
      return {
        ...character,
        id: idOf(character),
        bookIds: idsOf(own),
        createdAt,
        updatedAt,
      };
    }),
    lists: unique(SAMPLES.flatMap(listsOf)).map(name => {
      const own = booksWith(name, listsOf);
      return {
        id: idOf(name),
        name,
        bookIds: idsOf(own),
        createdAt: own[0]!.createdAt,
      };
    }),
  };
}
