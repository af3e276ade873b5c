import type { Instant } from '../../types/model';
import type { ShareLink } from '../../types/shareLink';
import type { Work } from '../../utils/work';
import type { Notebook } from '../notebook';
import { linkContent, type ContentCache, type LinkContent } from './content';
import type { ShownBook } from './permitted';
import { isExpired, isLive, listedLinks } from './state';

/** It only orders the page, so any will do. */
const LANGUAGE = 'en';

const statements = (subject: string, fields: object) =>
  Object.entries(fields).flatMap(([field, value]) =>
    [value ?? []].flat().map(item => `${subject}\n${field}\n${item}`),
  );

/** Each single thing that a book's part of the page tells the recipient. */
function* factsOf({
  quotes = [],
  characters = [],
  ...fields
}: Partial<ShownBook>): Work<string[]> {
  const facts = [
    ...statements('', fields),
    ...characters.flatMap(character => statements(character.name, character)),
  ];
  for (const quote of quotes) {
    facts.push(...statements(quote.text, quote));
    yield;
  }
  return facts;
}

function* tellsMore(was: Partial<ShownBook>, is: Partial<ShownBook>) {
  // One list of quotes belongs to one book as it was shown.
  if (was.quotes === is.quotes) {
    return false;
  }
  const told = new Set(yield* factsOf(was));
  return (yield* factsOf(is)).some(fact => !told.has(fact));
}

function* gains(before: LinkContent, after: LinkContent): Work<boolean> {
  const earlier = new Map(before.books.map(book => [book.id, book]));
  for (const { id, coverPath, shown } of after.books) {
    const was = earlier.get(id);
    const hasNewCover = coverPath && coverPath !== was?.coverPath;
    if (!was || hasNewCover || (yield* tellsMore(was.shown, shown))) {
      return true;
    }
  }
  return yield* tellsMore(
    { quotes: before.looseQuotes },
    { quotes: after.looseQuotes },
  );
}

/**
 * The live links that would show something new after a merge, an import or a
 * tag merge. Given the time, it leaves out those that have expired.
 */
export function* linksGainingContent(
  before: Notebook,
  after: Notebook,
  now?: Instant,
): Work<ShareLink[]> {
  const cache: ContentCache = new WeakMap();
  const links = listedLinks(after).filter(
    link => isLive(link) && !(now && isExpired(link, now)),
  );
  // One notebook at a time, since the look-ups catch up at each switch.
  const shownBefore: LinkContent[] = [];
  for (const link of links) {
    const old = before.shareLinks.get(link.id) ?? link;
    shownBefore.push(yield* linkContent(before, old, LANGUAGE, cache));
  }
  const gaining: ShareLink[] = [];
  for (const [index, link] of links.entries()) {
    const shown = yield* linkContent(after, link, LANGUAGE, cache);
    if (yield* gains(shownBefore[index]!, shown)) {
      gaining.push(link);
    }
  }
  return gaining;
}
