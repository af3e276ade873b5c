import type {
  Book,
  BookList,
  Character,
  Id,
  Instant,
  Quote,
  Tag,
} from './model';

/** The rows that one delete took away, waiting in "Recently deleted". */
export interface TrashEntry {
  id: Id;
  kind: 'quotes' | 'book' | 'character' | 'list';
  deletedAt: Instant;
  books: Book[];
  quotes: Quote[];
  characters: Character[];
  tags: Tag[];
  lists: BookList[];
}
