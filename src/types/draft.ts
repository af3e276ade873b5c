import type { Id, QuoteKind } from './model';

/** The Quote Editor's fields, as they are typed. */
export interface QuoteFields {
  text: string;
  /** Empty until the reader picks one. Until then it is guessed from the text. */
  kind: QuoteKind | '';
  bookId: Id;
  page: string;
  comment: string;
  tagNames: string[];
  typedTag: string;
  characterIds: Id[];
  newCharacterNames: string[];
  typedCharacter: string;
}

export interface QuoteDraft {
  id: Id;
  isNew: boolean;
  /** For an edit, only those that the reader changed, since the quote may change in other ways meanwhile. */
  fields: Partial<QuoteFields>;
}
