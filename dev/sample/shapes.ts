import type { Book, Character, Quote } from '../../src/types/model';

export type SampleCharacter = Pick<
  Character,
  'name' | 'otherNames' | 'role' | 'notes'
>;

export interface SampleQuote
  extends Pick<Quote, 'text' | 'kind' | 'page' | 'comment'> {
  tags?: string[];
  about?: SampleCharacter[];
  favorite?: boolean;
}

export interface SampleBook
  extends Omit<Book, 'id' | 'createdAt' | 'updatedAt'> {
  lists?: string[];
  quotes: SampleQuote[];
}

export const READ_AGAIN = 'Read again';
export const POETRY = 'Poetry by the bed';
export const BOOK_CLUB = 'Book club';
