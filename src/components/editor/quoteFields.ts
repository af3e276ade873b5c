import { guessKind } from '../../notebook/capture/guessKind';
import type { Notebook } from '../../notebook/notebook';
import type { QuoteInput } from '../../notebook/quotes';
import type { QuoteFields } from '../../types/draft';
import type { Id, Quote } from '../../types/model';

export type TagFields = Pick<QuoteFields, 'tagNames' | 'typedTag'>;

export const quoteFields = (
  notebook: Notebook,
  quote: Partial<Quote>,
): QuoteFields => ({
  text: quote.text ?? '',
  kind: quote.kind ?? '',
  bookId: notebook.books.get(quote.bookId)?.id ?? '',
  page: quote.page ?? '',
  comment: quote.comment ?? '',
  tagNames: notebook.tags.getMany(quote.tagIds ?? []).map(tag => tag.name),
  typedTag: '',
  characterIds: quote.characterIds ?? [],
  newCharacterNames: [],
  typedCharacter: '',
});

export const chosenKind = ({ kind, text }: QuoteFields) =>
  kind || guessKind(text);

/** A tag that was typed and never entered counts too. */
export const chosenTagNames = ({ tagNames, typedTag }: TagFields) =>
  typedTag.trim() ? [...tagNames, typedTag] : tagNames;

export const quoteInput = (
  notebook: Notebook,
  id: Id,
  fields: QuoteFields,
): QuoteInput => ({
  ...fields,
  id,
  kind: chosenKind(fields),
  // A draft's book may have been deleted since.
  bookId: notebook.books.get(fields.bookId)?.id,
  tagNames: chosenTagNames(fields),
});
