import type {
  Book,
  BookList,
  Character,
  DailyQuote,
  Day,
  Id,
  ImportRecord,
  Instant,
  Quote,
  Tag,
} from '../types/model';
import type { ShareLink } from '../types/shareLink';
import type { TrashEntry } from '../types/trash';
import { Table } from './table';

export interface Rows {
  books: Book;
  quotes: Quote;
  characters: Character;
  tags: Tag;
  lists: BookList;
  shareLinks: ShareLink;
  dailyQuotes: DailyQuote;
  trash: TrashEntry;
  imports: ImportRecord;
}

export type TableName = keyof Rows;
export type Notebook = { readonly [Name in TableName]: Table<Rows[Name]> };
export type NotebookRows = { [Name in TableName]?: readonly Rows[Name][] };

/** All that a rule may know of the world, so that it stays pure. */
export interface RuleContext {
  now: Instant;
  today: Day;
  newId(): Id;
  /** From 0 up to, but not including, 1. */
  random(): number;
}

export function createNotebook(rows: NotebookRows = {}): Notebook {
  return {
    books: Table.of(rows.books),
    quotes: Table.of(rows.quotes),
    characters: Table.of(rows.characters),
    tags: Table.of(rows.tags),
    lists: Table.of(rows.lists),
    shareLinks: Table.of(rows.shareLinks),
    dailyQuotes: Table.of(rows.dailyQuotes),
    trash: Table.of(rows.trash),
    imports: Table.of(rows.imports),
  };
}

export const EMPTY_NOTEBOOK = createNotebook();
export const TABLE_NAMES = Object.keys(EMPTY_NOTEBOOK) as TableName[];
