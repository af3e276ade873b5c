import type { DailyQuote, Day } from '../../types/model';
import { dayAfter } from '../../utils/days';
import type { Rule } from '../change';
import type { Notebook, RuleContext } from '../notebook';
import { createChooser, dailyCandidate } from './choose';
import { markShown } from './shuffle';

/** Counted rather than dated, so that a clock that jumps ahead and back loses none. */
const PICKS_KEPT = 60;

/** The pick that Home has already shown on that day, while its quote still qualifies. */
export function shownPick(
  notebook: Notebook,
  day: Day,
): DailyQuote | undefined {
  const pick = notebook.dailyQuotes.get(day);
  return !pick?.planned && dailyCandidate(notebook, pick?.quoteId)
    ? pick
    : undefined;
}

/** Prefers the pick that is on screen, then the one planned for today's reminder. */
export function pickForToday(
  notebook: Notebook,
  onScreen: DailyQuote | undefined,
  { now, today, random }: RuleContext,
): DailyQuote | undefined {
  const yesterday = notebook.dailyQuotes.get(dayAfter(today, -1));
  const onScreenId = onScreen?.id === today ? onScreen.quoteId : undefined;
  const choose = createChooser(notebook, random);
  const quote =
    dailyCandidate(notebook, onScreenId) ??
    dailyCandidate(notebook, notebook.dailyQuotes.get(today)?.quoteId) ??
    choose({
      moment: new Date(now),
      earlier: yesterday ? [yesterday.quoteId] : [],
    });
  return quote && { id: today, quoteId: quote.id };
}

/** Fixes a pick for its day, unless the day has one by now. */
export const recordPick: Rule<DailyQuote> = (notebook, pick, context) =>
  shownPick(notebook, pick.id) || !dailyCandidate(notebook, pick.quoteId)
    ? {}
    : {
        ...markShown(notebook, pick.quoteId, context),
        dailyQuotes: { put: [pick], remove: outdatedDays(notebook, pick.id) },
      };

function outdatedDays({ dailyQuotes }: Notebook, today: Day): Day[] {
  return dailyQuotes
    .all()
    .map(pick => pick.id)
    .filter(day => day < today)
    .sort()
    .slice(0, -PICKS_KEPT);
}
