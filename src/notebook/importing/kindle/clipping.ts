import type { PageSpan } from '../../pages';
import type { FileQuote } from '../content';

/** A highlight or a note, over its locations or, where it has none, its pages. */
export interface Clipping extends PageSpan {
  quote: FileQuote;
  /** Where it stands in the file. */
  order: number;
  isLeftover: boolean;
}

/** The clippings of one book that are measured alike, and so can be compared. */
export interface Stack {
  scale: 'location' | 'page' | 'none';
  highlights: Clipping[];
  notes: Clipping[];
}

/** No reader marks one place this often, and a bound keeps an odd file from taking hours. */
const MOST_AT_ONE_PLACE = 100;

export const byPlace = (a: Clipping, b: Clipping) => a.first - b.first;

/** Of clippings that start at or before a place, those that reach it. */
export function reaching(clippings: readonly Clipping[], place: number) {
  const found = clippings.filter(({ last }) => last >= place);
  return found.length > MOST_AT_ONE_PLACE
    ? found.slice(-MOST_AT_ONE_PLACE)
    : found;
}
