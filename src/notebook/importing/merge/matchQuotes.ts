import type { Id, Quote } from '../../../types/model';
import type { Work } from '../../../utils/work';
import type { Notebook } from '../../notebook';
import { composed } from '../clean';
import type { FileQuote } from '../content';
import { fingerprint, type Memory } from './memory';

export interface Match {
  quote: FileQuote;
  print: string;
  earlierPrints: string[];
  /** The quote that it became, which the reader may have edited, moved or deleted since. */
  id?: Id;
}

/** Two programs write one passage with other spaces, quotation marks and dashes. */
const textPrint = (text: string) =>
  fingerprint(
    composed(text)
      .toLowerCase()
      .replace(/[\s"'“”‘’«»—–-]+/g, ''),
  );

const atPlace = (print: string, { location, page }: FileQuote | Quote) =>
  `${print}@${location ?? page}`;

/**
 * Pairs a file's quotes with those that earlier imports made and those that
 * the book holds. Each is paired once, since a book can say a thing twice.
 */
export function* matchQuotes(
  notebook: Notebook,
  fromFile: readonly FileQuote[],
  inBook: readonly Quote[],
  memory: Memory,
): Work<Match[]> {
  const candidates = new Map<string, { ids: Id[]; next: number }>();
  const taken = new Set<Id>();

  function offer(print: string, id: Id) {
    const quote = notebook.quotes.get(id);
    for (const key of quote
      ? [print, atPlace(print, quote), print + quote.createdAt]
      : [print]) {
      if (!candidates.get(key)?.ids.push(id)) {
        candidates.set(key, { ids: [id], next: 0 });
      }
    }
  }

  function take(key: string): Id | undefined {
    const queue = candidates.get(key);
    while (queue && queue.next < queue.ids.length) {
      const id = queue.ids[queue.next++]!;
      if (!taken.has(id)) {
        taken.add(id);
        return id;
      }
    }
    return undefined;
  }

  for (const [print, id] of memory.ties()) {
    yield offer(print, id);
  }
  for (const quote of inBook) {
    yield offer(textPrint(quote.text), quote.id);
  }
  const matches: Match[] = [];
  for (const quote of fromFile) {
    const earlierPrints = quote.earlierTexts?.map(textPrint).reverse() ?? [];
    matches.push({ quote, print: textPrint(quote.text), earlierPrints });
    yield;
  }
  const surestFirst: ((match: Match) => string[])[] = [
    ({ print, quote }) => [print + quote.date],
    ({ print, quote }) => [atPlace(print, quote)],
    ({ print }) => [print],
    ({ earlierPrints }) => earlierPrints,
  ];
  for (const keysOf of candidates.size > 0 ? surestFirst : []) {
    for (const match of matches) {
      for (const key of match.id ? [] : keysOf(match)) {
        match.id ??= take(key);
      }
      yield;
    }
  }
  return matches;
}
