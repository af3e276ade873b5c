import { parseISO } from 'date-fns/parseISO';
import type { DailyQuote, Day, Quote } from '../../types/model';
import { dayAfter, dayOf } from '../../utils/days';
import type { Work } from '../../utils/work';
import type { Change } from '../change';
import type { Notebook, RuleContext } from '../notebook';
import { createChooser, dailyCandidate } from './choose';
import { shownPick } from './today';

/** Android holds 50 scheduled notifications for an app, and iOS 64. */
export const DAYS_PLANNED = 30;

/**
 * Leaves a pick for each of the next `dayCount` days, and none planned beyond.
 * Picks that are still good stay, so planning twice changes nothing.
 */
export function* planAhead(
  notebook: Notebook,
  dayCount: number,
  { today, random }: RuleContext,
): Work<Change> {
  const { dailyQuotes } = notebook;
  const choose = createChooser(notebook, random);
  const earlier = dailyQuotes.getMany([today]).map(pick => pick.quoteId);
  const covered = new Set<Day>();
  const put: DailyQuote[] = [];

  for (let ahead = 1; ahead <= dayCount; ahead++) {
    const day = dayAfter(today, ahead);
    const standingId = dailyQuotes.get(day)?.quoteId;
    // A later day has been shown already when the clock was set back.
    const quoteId =
      shownPick(notebook, day)?.quoteId ??
      choose({ moment: parseISO(day), earlier, standingId })?.id;
    if (quoteId === undefined) {
      break;
    }
    if (quoteId !== standingId) {
      put.push({ id: day, quoteId, planned: true });
    }
    earlier.push(quoteId);
    covered.add(day);
    yield;
  }

  const remove = dailyQuotes
    .all()
    .filter(({ id, planned }) => planned && id > today && !covered.has(id))
    .map(pick => pick.id);
  return { dailyQuotes: { put, remove } };
}

export interface Morning {
  day: Day;
  at: Date;
  quote: Quote;
}

/** The picks whose time, a local HH:mm, is still to come. */
export function comingMornings(
  notebook: Notebook,
  time: string,
  now: Date,
): Morning[] {
  const today = dayOf(now);
  return notebook.dailyQuotes
    .all()
    .filter(pick => pick.id >= today)
    .flatMap(({ id: day, quoteId }) => {
      const quote = dailyCandidate(notebook, quoteId);
      const at = parseISO(`${day}T${time}`);
      return quote && at > now ? [{ day, at, quote }] : [];
    })
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, DAYS_PLANNED);
}
