import {
  CHARACTER_ROLES,
  type Book,
  type Character,
} from '../../src/types/model';
import { times, type Chance } from './chance';
import type { Writer } from './writer';

const FIRST_BOOK = Date.UTC(2023, 0, 1);
const LAST_BOOK = Date.UTC(2026, 10, 15);

export interface ShelvedBook {
  book: Book;
  cast: Character[];
  writer: Writer;
}

function generateBook(chance: Chance, writer: Writer, place: number): Book {
  const maybe = <T>(probability: number, make: () => T) =>
    chance.happens(probability) ? make() : {};
  const createdAt = new Date(
    FIRST_BOOK + place * (LAST_BOOK - FIRST_BOOK),
  ).toISOString();
  return {
    id: chance.id(),
    title: writer.title(),
    ...maybe(0.8, () => ({ genre: writer.genre() })),
    ...maybe(0.7, () => ({ synopsis: writer.prose(5) })),
    ...maybe(0.3, () => ({ review: writer.prose(3) })),
    ...maybe(0.5, () => ({ rating: 1 + chance.below(5) })),
    createdAt,
    updatedAt: createdAt,
  };
}

function generateCharacter(
  chance: Chance,
  writer: Writer,
  volumes: Book[],
): Character {
  const debut = chance.pick(volumes);
  return {
    id: chance.id(),
    name: writer.person(),
    ...(chance.happens(0.15) && { otherNames: [writer.person()] }),
    role: chance.pick(CHARACTER_ROLES),
    ...(chance.happens(0.3) && { notes: writer.prose(1.5) }),
    bookIds: volumes
      .filter(book => book === debut || chance.happens(0.6))
      .map(book => book.id),
    createdAt: debut.createdAt,
    updatedAt: debut.createdAt,
  };
}

/** Single books and series, oldest first, each with its characters. */
export function generateShelf(
  chance: Chance,
  writers: Writer[],
  count: number,
): ShelvedBook[] {
  const shelf: ShelvedBook[] = [];
  while (shelf.length < count) {
    const writer = chance.pick(writers);
    const author = writer.person();
    const seriesName = writer.title();
    const length = chance.happens(0.12) ? 2 + chance.below(4) : 1;
    const volumes = times(Math.min(length, count - shelf.length), index => ({
      ...generateBook(chance, writer, (shelf.length + index + 1) / count),
      author,
      ...(length > 1 && { seriesName, seriesNumber: index + 1 }),
    }));
    const characters = times(chance.below(5) + 2 * (length - 1), () =>
      generateCharacter(chance, writer, volumes),
    );
    for (const book of volumes) {
      const cast = characters.filter(one => one.bookIds.includes(book.id));
      shelf.push({ book, cast, writer });
    }
  }
  return shelf;
}
