import type { SharedCharacter, SharedQuote } from '../../contract/snapshot';
import type { Section } from './pagination';
import type { BookDetails, Root } from './parts';

/** A page's number, from 1, or the index of all the books. */
export type PageName = number | 'index';

export interface SectionView extends Omit<Section, 'book' | 'runs'> {
  book?: BookDetails;
  characters: SharedCharacter[];
  quotes: SharedQuote[];
}

/** What one page shows. */
export interface LibraryView extends Pick<Root, 'libraryName' | 'language'> {
  revision: string;
  bookCount: number;
  quoteCount: number;
  page: PageName;
  pageCount: number;
  sections: SectionView[];
}
