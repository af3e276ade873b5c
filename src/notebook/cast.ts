import {
  CHARACTER_ROLES,
  type Character,
  type Id,
  type Language,
} from '../types/model';
import { unique, without } from '../utils/arrays';
import { fold } from '../utils/fold';
import { createTextFilter } from '../utils/textFilter';
import { charactersOfBook } from './lookups';
import type { Notebook } from './notebook';
import { byName } from './order';
import { castOfSeries } from './series';

const NOT_IN_A_WORD = /[^\p{L}\p{N}]+/u;
const WRITTEN_WITHOUT_SPACES = /[\u3040-\u30ff\u3400-\u9fff]/;
/** Alone, these words name no one. */
const TITLES_AND_PARTICLES = new Set(
  'the mrs miss sir lord lady doctor don dona dom senor senora senhor senhora sra del los las dos das van von'.split(
    ' ',
  ),
);

const namesOf = ({ name, otherNames = [] }: Character) => [name, ...otherNames];
const wordsOf = (text: string) =>
  text.normalize('NFC').split(NOT_IN_A_WORD).filter(Boolean);
const phraseOf = (text: string) => ` ${fold(wordsOf(text).join(' '))} `;
const properNouns = (text: string) =>
  wordsOf(text)
    .filter(word => word.length > 2 && word[0] !== word[0]!.toLowerCase())
    .map(fold)
    .filter(word => !TITLES_AND_PARTICLES.has(word));

/** Leading roles first, and by name within a role. */
export const inCastOrder = (
  characters: readonly Character[],
  language: Language,
) =>
  byName(characters, language).sort(
    (a, b) => CHARACTER_ROLES.indexOf(a.role) - CHARACTER_ROLES.indexOf(b.role),
  );

export const filterCharacters = createTextFilter(namesOf);

/** The book's own characters, then the rest of its series'. */
const castAround = (notebook: Notebook, bookId: Id | undefined) =>
  unique([
    ...charactersOfBook(notebook, bookId),
    ...castOfSeries(notebook, notebook.books.get(bookId)?.seriesName),
  ]);

/** Everyone else, starting with those of the character's own book or series. */
export const likelyDuplicatesFirst = (
  notebook: Notebook,
  character: Character,
  language: Language,
) =>
  without(
    unique([
      ...byName(castAround(notebook, character.bookIds[0]), language),
      ...byName(notebook.characters.all(), language),
    ]),
    character,
  );

/** Whoever already goes by this name in the book, or else elsewhere in its series. */
export function namesakeInSeries(
  notebook: Notebook,
  bookId: Id | undefined,
  name: string,
) {
  const wanted = fold(name.trim());
  return castAround(notebook, bookId).find(character =>
    namesOf(character).some(known => fold(known) === wanted),
  );
}

/** Those whom the text calls by a whole name, or by a capitalised part of one that no one else has. */
export function charactersNamedIn(
  text: string,
  cast: readonly Character[],
): Character[] {
  const phrase = phraseOf(text);
  const nouns = new Set(properNouns(text));
  const namedByPart = cast.map(character =>
    namesOf(character)
      .flatMap(properNouns)
      .filter(part => nouns.has(part)),
  );
  const isOwn = (part: string) =>
    namedByPart.filter(parts => parts.includes(part)).length === 1;
  const isWritten = (name: string) =>
    WRITTEN_WITHOUT_SPACES.test(name)
      ? text.includes(name)
      : wordsOf(name).length > 0 && phrase.includes(phraseOf(name));
  return cast.filter(
    (character, index) =>
      namesOf(character).some(isWritten) || namedByPart[index]!.some(isOwn),
  );
}
