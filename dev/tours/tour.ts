import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { Phone } from '../phone';

export interface Guide extends Phone {
  /** The app's own words, so that a tour runs in any language. */
  t: TFunction;
  /** Pauses for a screenshot or an audit of what is showing, in the app or in another tab. */
  stop(name: string, tab?: Page): Promise<void>;
}

/** A walk past every screen, sheet and dialog of one area. */
export interface Tour {
  notebook: 'empty' | 'sample';
  /** Added to the app's address. */
  query?: string;
  /** Only such a tour may call the share server. */
  publishes?: boolean;
  walk(guide: Guide): Promise<void>;
}

/** Matches a label by its first words. A row's label goes on with its subtitle. */
export const starting = (words: string) =>
  new RegExp(`^${words.replace(/[^\p{L}\p{N} ]/gu, '.')}`);
