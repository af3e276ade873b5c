import type { Character, Id, Instant, Quote } from '../types/model';
import { idsOf, replaced, unique, uniqueBy, without } from '../utils/arrays';
import { nameKey } from '../utils/fold';
import { Refusal } from '../utils/refusal';
import type { Rule } from './change';
import { edited, existing } from './edit';
import { checkedText, optionalText } from './fields';
import { quotesOfCharacter } from './lookups';
import type { Notebook } from './notebook';
import { fitsBook } from './quotes';
import { shareOneSeries } from './series';
import { putInTrash, repointTrash } from './trash/entries';

/** A new id saves a new character. */
export type CharacterInput = Omit<Character, 'createdAt' | 'updatedAt'>;

function checkedCharacter(
  notebook: Notebook,
  input: CharacterInput,
): CharacterInput {
  const bookIds = idsOf(notebook.books.getMany(unique(input.bookIds)));
  if (!shareOneSeries(notebook, bookIds)) {
    throw new Refusal('common.errors.needSameSeries');
  }
  const typedOtherNames = (input.otherNames ?? []).filter(other =>
    other.trim(),
  );
  const [name = '', ...otherNames] = uniqueBy(
    [input.name, ...typedOtherNames],
    nameKey,
  ).map(typed => checkedText('characterName', typed));
  return {
    id: input.id,
    name,
    otherNames: otherNames.length > 0 ? otherNames : undefined,
    role: input.role,
    notes: optionalText('characterNotes', input.notes),
    bookIds,
  };
}

const untied = (quotes: readonly Quote[], characterId: Id, now: Instant) => ({
  put: quotes.map(quote =>
    edited(
      quote,
      { characterIds: without(quote.characterIds, characterId) },
      now,
    ),
  ),
});

/** Taking a character out of a book takes it off that book's quotes too. */
export const saveCharacter: Rule<CharacterInput> = (
  notebook,
  input,
  { now },
) => {
  const fields = checkedCharacter(notebook, input);
  const old = notebook.characters.get(input.id);
  const character = old
    ? edited(old, fields, now)
    : { ...fields, createdAt: now, updatedAt: now };
  const strays = quotesOfCharacter(notebook, character.id).filter(
    quote => !fitsBook(character, quote.bookId),
  );
  return {
    characters: { put: [character] },
    quotes: untied(strays, character.id, now),
  };
};

/** One character with the books, notes and names of both. */
export const combined = (
  kept: CharacterInput,
  duplicate: CharacterInput,
): CharacterInput => ({
  ...kept,
  otherNames: [
    ...(kept.otherNames ?? []),
    duplicate.name,
    ...(duplicate.otherNames ?? []),
  ],
  role: kept.role === 'other' ? duplicate.role : kept.role,
  notes: unique([kept.notes, duplicate.notes]).join('\n\n'),
  bookIds: [...kept.bookIds, ...duplicate.bookIds],
});

export const mergeCharacters: Rule<{ duplicateId: Id; keptId: Id }> = (
  notebook,
  { duplicateId, keptId },
  { now },
) => {
  const kept = existing(notebook.characters, keptId);
  const duplicate = existing(notebook.characters, duplicateId);
  if (kept === duplicate) {
    return {};
  }
  const fields = checkedCharacter(notebook, combined(kept, duplicate));
  const quotes = quotesOfCharacter(notebook, duplicateId).map(quote =>
    edited(
      quote,
      { characterIds: replaced(quote.characterIds, duplicateId, keptId) },
      now,
    ),
  );
  return {
    characters: { put: [edited(kept, fields, now)], remove: [duplicateId] },
    quotes: { put: quotes },
    trash: repointTrash(notebook, 'characterIds', duplicateId, keptId),
  };
};

export const removeCharacter: Rule<Id> = (notebook, id, context) => {
  const character = existing(notebook.characters, id);
  const quotes = quotesOfCharacter(notebook, id);
  return {
    characters: { remove: [id] },
    quotes: untied(quotes, id, context.now),
    trash: putInTrash(
      notebook,
      { character, tiedQuoteIds: idsOf(quotes) },
      context,
    ),
  };
};
