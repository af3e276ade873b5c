import type { CharacterRole, QuoteKind } from '../../contract/vocabulary';

export * from '../../contract/vocabulary';

export type Id = string;
/** A moment in UTC, as `Date.toISOString` writes it, so that it sorts as text. */
export type Instant = string;
/** A day of the reader's own calendar, as YYYY-MM-DD. */
export type Day = string;

export interface Book {
  id: Id;
  title: string;
  author?: string;
  seriesName?: string;
  seriesNumber?: number;
  genre?: string;
  review?: string;
  rating?: number;
  synopsis?: string;
  coverUrl?: string;
  /** Relative to the documents folder, whose own path changes when iOS updates the app. */
  coverLocalPath?: string;
  externalId?: string;
  skipDaily?: boolean;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Quote {
  id: Id;
  text: string;
  bookId?: Id;
  kind: QuoteKind;
  page?: string;
  /** An e-reader's location. It orders quotes and is never shown as a page. */
  location?: number;
  comment?: string;
  tagIds: Id[];
  characterIds: Id[];
  favorite: boolean;
  neverShare?: boolean;
  skipDaily?: boolean;
  lastShownAt?: Instant;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Character {
  id: Id;
  name: string;
  otherNames?: string[];
  role: CharacterRole;
  notes?: string;
  bookIds: Id[];
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Tag {
  id: Id;
  name: string;
}

export interface BookList {
  id: Id;
  name: string;
  bookIds: Id[];
  createdAt: Instant;
}

export interface DailyQuote {
  id: Day;
  quoteId: Id;
  /** Chosen ahead for that day's reminder, and not yet shown on Home. */
  planned?: boolean;
}

/** What imports have brought in for one book of a file, so that none brings it twice. */
export interface ImportRecord {
  /** The book's title and author as the file gave them, folded. */
  id: string;
  /** The book it became. It may have been renamed or deleted since. */
  bookId?: Id;
  quoteFingerprints: string[];
}
