import type { Book, Character, Quote } from '../../types/model';
import type { Message } from '../../utils/refusal';

export const IMPORT_FORMATS = [
  'kindle-clippings',
  'kindle-notebook',
  'readwise',
  'koreader',
  'goodreads',
  'spreadsheet',
] as const;
export type ImportFormat = (typeof IMPORT_FORMATS)[number];

/** ISO 8601, with a time and a zone only where the file gave them. */
export type FileDate = string;

export type FileCharacter = Pick<Character, 'name' | 'role'>;

export interface FileQuote
  extends Partial<
    Pick<
      Quote,
      'kind' | 'page' | 'location' | 'favorite' | 'neverShare' | 'skipDaily'
    >
  > {
  text: string;
  notes?: string[];
  tags?: string[];
  characters?: FileCharacter[];
  date?: FileDate;
  /** What the highlight and its notes said before the reader adjusted them. */
  earlierTexts?: string[];
  earlierNotes?: string[];
}

export const BOOK_DETAILS = [
  'author',
  'seriesName',
  'seriesNumber',
  'genre',
  'rating',
  'review',
  'synopsis',
  'skipDaily',
] as const;

export interface BookDetails extends Pick<Book, (typeof BOOK_DETAILS)[number]> {
  /** Empty for the quotes that have no book. */
  title: string;
  lists?: string[];
  date?: FileDate;
}

export interface FileBook extends BookDetails {
  /** Unique in its file, and the same when the file comes again. */
  key: string;
  quotes: FileQuote[];
}

export type SkipReason =
  | 'bookmark'
  | 'empty'
  | 'clippingLimit'
  | 'leftover'
  | 'noteDraft'
  | 'heading'
  | 'discarded'
  | 'privateNote'
  | 'noTitle'
  | 'extraCells'
  | 'unreadable'
  | 'garbled'
  | 'badDate'
  | 'badRating'
  | 'badNumber'
  | 'badKind'
  | 'tooLong'
  | 'otherReview';

/** A record, or one value of a record, that does not come in. */
export interface Skipped {
  reason: SkipReason;
  bookTitle?: string;
  text?: string;
}

/** What a file holds, whatever its format. Every text fits its field. */
export interface FileContent {
  format: ImportFormat;
  books: FileBook[];
  skipped: Skipped[];
  /** What the reader should know about the file as a whole. */
  notices: Message[];
}

export const skipMessage = (reason: SkipReason): Message => ({
  key: `importing.skipped.${reason}`,
});

/** A note with no highlight is the reader's own thought, so it stays off links as a hidden comment would. */
export const LONE_NOTE = { kind: 'idea', neverShare: true } as const;
