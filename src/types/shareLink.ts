import type { Message } from '../utils/refusal';
import type { Day, Id, Instant } from './model';

export const LINK_SCOPES = ['all', 'lists', 'books'] as const;
export type LinkScope = (typeof LINK_SCOPES)[number];

export const LINK_STATUSES = [
  'draft',
  'published',
  'stale',
  'deleting',
  'error',
] as const;
export type LinkStatus = (typeof LINK_STATUSES)[number];

/** What the reader decides about a link. */
export interface LinkChoices {
  recipientLabel: string;
  scope: LinkScope;
  scopeIds: Id[];
  showComments: boolean;
  showReviews: boolean;
  showCharacters: boolean;
  /** The page that the recipient has reached; what comes later stays on the phone. */
  stopAt?: { bookId: Id; page: number };
  favoritesOnly?: boolean;
  /** Absent means any tag or none. A list whose tags are all gone shows nothing. */
  tagIds?: Id[];
  /** The last day on which the page opens. */
  expiresOn?: Day;
}

export interface LinkAddress {
  slug: string;
  /** Proves ownership to the server. The slug is derived from it. */
  secret: string;
}

/** What a stop has learned of its book's series. It only grows, so no edit to a book can lift the stop. */
export interface StopGuard {
  titleKey: string;
  seriesKeys: string[];
  /** The lowest number that the book has had. */
  volume?: number;
  /** Every other book that has been in the series, and those of them that are held back. */
  volumeIds: Id[];
  laterIds: Id[];
}

/** The choices, with what they meant when they were made. */
export interface LinkTerms extends LinkChoices {
  stopGuard?: StopGuard;
  /** The end of `expiresOn` where the reader chose it. Travel does not move it. */
  expiresAt?: Instant;
}

export interface ShareLink extends LinkTerms, LinkAddress {
  id: Id;
  status: LinkStatus;
  /** It came in a backup and may be someone else's, so its page is left alone. */
  unconfirmed?: boolean;
  /** Why the last publish failed. */
  problem?: Message;
  /** Saved before each publish, so at zero this phone has sent nothing. */
  revision: number;
  /** Absent whenever it is not certain what the server holds. */
  publishedDigest?: string;
  lastPublishedAt?: Instant;
  createdAt: Instant;
}

/** A link as a backup carries it. */
export interface BackupLink extends LinkChoices, Partial<LinkAddress> {
  id: Id;
  stopGuard?: StopGuard;
  revision?: number;
  lastPublishedAt?: Instant;
  createdAt: Instant;
}
