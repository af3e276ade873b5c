import type { Id, Quote } from '../../types/model';
import type { Rule } from '../change';
import type { Notebook, RuleContext } from '../notebook';
import { randomWhere } from './choose';

/** Any quote but the current one, which comes back only when it is the only one. */
export function shuffledQuote(
  { quotes }: Notebook,
  currentId: Id | undefined,
  { random }: RuleContext,
): Quote | undefined {
  return (
    randomWhere(quotes.all(), ({ id }) => id !== currentId, random) ??
    quotes.get(currentId)
  );
}

/** Showing a quote is not editing it, so `updatedAt` stays. */
export const markShown: Rule<Id> = ({ quotes }, quoteId, { now }) => {
  const quote = quotes.get(quoteId);
  return quote ? { quotes: { put: [{ ...quote, lastShownAt: now }] } } : {};
};
