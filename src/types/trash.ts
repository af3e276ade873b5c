import type {
  Book,
  BookList,
  Character,
  Id,
  Instant,
  Quote,
  Tag,
} from './model';

/** What one delete took away, waiting in "Recently deleted". */
export interface TrashEntry {
  /** That of the deleted book, character or list, when there is one. */
  id: Id;
  deletedAt: Instant;
  book?: Book;
  character?: Character;
  list?: BookList;
  quotes: Quote[];
  /** The quotes' tags, which may have gone with them. */
  tags: Tag[];
  /** The rows that stayed in the notebook, and pointed at the book or character. */
  tiedQuoteIds: Id[];
  tiedCharacterIds: Id[];
  listPlaces: { listId: Id; index: number }[];
}
