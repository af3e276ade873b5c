import type { Language } from './model';

/** A book that the catalogue has a cover for. */
export interface CoverCandidate {
  /** The catalogue's key of the work. No two candidates of one search share it. */
  externalId: string;
  title: string;
  subtitle?: string;
  /** The main author first. */
  authors: string[];
  /** Small, for choosing. */
  thumbnailUrl: string;
  /** Large, for keeping. */
  coverUrl: string;
}

export interface CoverQuery {
  title: string;
  /** Editions in this language are preferred. */
  language: Language;
}

/** A catalogue of books. Its calls reject on a timeout, an error or an abort. */
export interface CoverSource {
  /** Up to five, the best first. */
  search(query: CoverQuery, signal?: AbortSignal): Promise<CoverCandidate[]>;
  /** Plain text that fits a book's synopsis, if the work has any. */
  synopsis(
    externalId: string,
    signal?: AbortSignal,
  ): Promise<string | undefined>;
}
