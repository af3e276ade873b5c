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

export interface ShareLink extends LinkChoices {
  id: Id;
  slug: string;
  /** Proves ownership to the server. The slug is derived from it. */
  secret: string;
  status: LinkStatus;
  revision: number;
  publishedDigest?: string;
  lastPublishedAt?: Instant;
  createdAt: Instant;
}
