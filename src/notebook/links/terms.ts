import { parseISO } from 'date-fns/parseISO';
import type { Day } from '../../types/model';
import type { LinkChoices, LinkTerms } from '../../types/shareLink';
import { unique } from '../../utils/arrays';
import { dayAfter } from '../../utils/days';

const endOf = (day: Day) => parseISO(dayAfter(day)).toISOString();

export const keptGuard = (stopAt: LinkChoices['stopAt'], old?: LinkTerms) =>
  stopAt?.bookId === old?.stopAt?.bookId && stopAt?.page === old?.stopAt?.page
    ? old?.stopGuard
    : undefined;

/** A stop or a date that the reader has left as it was keeps the meaning that it had. */
export function termsOf(choices: LinkChoices, old?: LinkTerms): LinkTerms {
  const { stopAt, tagIds, expiresOn } = choices;
  return {
    recipientLabel: choices.recipientLabel,
    scope: choices.scope,
    scopeIds: choices.scope === 'all' ? [] : unique(choices.scopeIds),
    showComments: choices.showComments,
    showReviews: choices.showReviews,
    showCharacters: choices.showCharacters,
    stopAt: stopAt && { bookId: stopAt.bookId, page: stopAt.page },
    stopGuard: keptGuard(stopAt, old),
    favoritesOnly: choices.favoritesOnly,
    tagIds: tagIds && unique(tagIds),
    expiresOn,
    expiresAt:
      expiresOn === old?.expiresOn
        ? old?.expiresAt
        : expiresOn && endOf(expiresOn),
  };
}
