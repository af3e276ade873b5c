import type { Id, Instant, Language } from './model';

export const THEME_CHOICES = ['dark', 'light', 'system'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const BOOK_ORDERS = ['title', 'author', 'added'] as const;
export type BookOrder = (typeof BOOK_ORDERS)[number];

export interface Settings {
  theme: ThemeChoice;
  language: Language;
  reminderOn: boolean;
  /** Local time as HH:mm. */
  reminderTime: string;
  bookOrder: BookOrder;
  /** The heading of every shared page. */
  libraryName?: string;
  lastBackupAt?: Instant;
  /** The book that a new quote starts with. */
  lastBookId?: Id;
}
