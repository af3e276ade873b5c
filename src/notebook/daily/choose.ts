import { subDays } from 'date-fns/subDays';
import type { Id, Quote } from '../../types/model';
import type { Notebook, RuleContext } from '../notebook';

type Random = RuleContext['random'];
type Fits = (quote: Quote) => boolean;

const REST_DAYS = 30;
const BLIND_DRAWS = 64;

const draw = (quotes: readonly Quote[], random: Random) =>
  quotes[Math.floor(random() * quotes.length)];

/** Nearly every quote usually fits, so a few draws spare a scan of them all. */
function drawBlindly(quotes: readonly Quote[], fits: Fits, random: Random) {
  for (let left = Math.min(BLIND_DRAWS, quotes.length); left > 0; left--) {
    const quote = draw(quotes, random)!;
    if (fits(quote)) {
      return quote;
    }
  }
  return undefined;
}

/** Uniform among the quotes that fit. */
export const randomWhere = (
  quotes: readonly Quote[],
  fits: Fits,
  random: Random,
) => drawBlindly(quotes, fits, random) ?? draw(quotes.filter(fits), random);

/** The quote, unless it is gone or the reader left it or its book out. */
export function dailyCandidate(
  { quotes, books }: Notebook,
  quoteId: Id | undefined,
): Quote | undefined {
  const quote = quotes.get(quoteId);
  const leftOut = quote?.skipDaily || books.get(quote?.bookId)?.skipDaily;
  return leftOut ? undefined : quote;
}

function allCandidates({ quotes, books }: Notebook): readonly Quote[] {
  const leftOutBooks = new Set<Id | undefined>(
    books
      .all()
      .filter(book => book.skipDaily)
      .map(book => book.id),
  );
  return quotes
    .all()
    .filter(quote => !quote.skipDaily && !leftOutBooks.has(quote.bookId));
}

/** Whether a notebook that had no candidate may have one now. It costs only what changed. */
export function mayHaveGainedCandidate(before: Notebook, after: Notebook) {
  let gained = false;
  after.quotes.forEachDifference(before.quotes, (_, quote) => {
    gained ||= dailyCandidate(after, quote?.id) !== undefined;
  });
  after.books.forEachDifference(before.books, (was, is) => {
    gained ||= Boolean(was?.skipDaily) && !is?.skipDaily;
  });
  return gained;
}

interface Occasion {
  moment: Date;
  /** The quotes of the days that lead up to this one, in order. */
  earlier: readonly Id[];
  /** An earlier choice, which stands unless a better one exists. */
  standingId?: Id;
}

/**
 * Chooses among the quotes not shown for 30 days. When there are none, any
 * will do but those of the last few days, so that each morning still differs.
 */
export function createChooser(notebook: Notebook, random: Random) {
  let candidates: readonly Quote[] | undefined;
  const pool = () => (candidates ??= allCandidates(notebook));
  const drawCandidate = (fits: Fits) =>
    drawBlindly(
      notebook.quotes.all(),
      quote => fits(quote) && dailyCandidate(notebook, quote.id) !== undefined,
      random,
    ) ?? randomWhere(pool(), fits, random);

  return ({ moment, earlier, standingId }: Occasion): Quote | undefined => {
    const standing = dailyCandidate(notebook, standingId);
    const choose = (fits: Fits) =>
      standing && fits(standing) ? standing : drawCandidate(fits);

    const restedSince = subDays(moment, REST_DAYS).toISOString();
    const rested = choose(
      ({ id, lastShownAt = '' }) =>
        lastShownAt < restedSince && !earlier.includes(id),
    );
    if (rested) {
      return rested;
    }
    const gap = Math.floor(pool().length / 2);
    const latest = earlier.slice(Math.max(0, earlier.length - gap));
    return choose(({ id }) => !latest.includes(id));
  };
}
