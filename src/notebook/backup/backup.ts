import type {
  Book,
  BookList,
  Character,
  ImportRecord,
  Instant,
  Quote,
  Tag,
} from '../../types/model';
import type { Settings } from '../../types/settings';
import type { BackupLink } from '../../types/shareLink';

export const BACKUP_VERSION = 1;

const MEGABYTE = 1000 * 1000;

/** In bytes. 50,000 quotes take about 30 MB, and 2,000 covers about 160 MB. */
export const BACKUP_LIMITS = {
  file: 1000 * MEGABYTE,
  /** All but the covers, since that is what must fit in memory. */
  text: 200 * MEGABYTE,
  /** One row or one cover. */
  item: 16 * MEGABYTE,
};

export const inMegabytes = (bytes: number) => Math.ceil(bytes / MEGABYTE);

export interface BackupRows {
  books: readonly Book[];
  quotes: readonly Quote[];
  characters: readonly Character[];
  tags: readonly Tag[];
  lists: readonly BookList[];
  shareLinks: readonly BackupLink[];
  imports: readonly ImportRecord[];
}

export type Section = keyof BackupRows;

export const SECTIONS: readonly Section[] = [
  'books',
  'quotes',
  'characters',
  'tags',
  'lists',
  'shareLinks',
  'imports',
];

export type BackupSettings = Partial<
  Omit<Settings, 'lastBackupAt' | 'lastBookId'>
>;

export interface Backup {
  exportedAt?: Instant;
  rows: BackupRows;
  settings: BackupSettings;
}

export type RestoreMode = 'replace' | 'merge';
export type Counts = Record<Exclude<Section, 'imports'>, number>;

export const countBy = (count: (section: keyof Counts) => number): Counts => ({
  books: count('books'),
  quotes: count('quotes'),
  characters: count('characters'),
  tags: count('tags'),
  lists: count('lists'),
  shareLinks: count('shareLinks'),
});
