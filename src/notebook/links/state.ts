import type { Instant } from '../../types/model';
import type { LinkStatus, LinkTerms, ShareLink } from '../../types/shareLink';
import type { Notebook } from '../notebook';
import { newestFirst } from '../order';

/** `paused` is a draft from a backup: its page may be online, and is not updated until the reader confirms it. */
export type LinkState = LinkStatus | 'paused' | 'expired';

export const isDeleting = (link: ShareLink) => link.status === 'deleting';

/** A live link's page follows the notebook. */
export const isLive = (link: ShareLink) =>
  link.status !== 'draft' && !isDeleting(link);

export const isExpired = ({ expiresAt }: LinkTerms, now: Instant) =>
  expiresAt !== undefined && Date.parse(expiresAt) <= Date.parse(now);

export function linkState(link: ShareLink, now: Instant): LinkState {
  if (link.status === 'draft') {
    return link.revision > 0 || link.lastPublishedAt ? 'paused' : 'draft';
  }
  // Until the server has the date, the page is still open.
  return link.status === 'published' && isExpired(link, now)
    ? 'expired'
    : link.status;
}

/** The state as the reader is told it. With no connection, a server out of reach is no failure. */
export function shownStatus(link: ShareLink, now: Instant, online: boolean) {
  const state = linkState(link, now);
  if (state === 'stale' || state === 'deleting') {
    return online ? 'publishing' : 'waiting';
  }
  const isUnreachable = link.problem?.key === 'links.errors.unreachable';
  return isUnreachable && !online ? 'waiting' : state;
}

export const listedLinks = ({ shareLinks }: Pick<Notebook, 'shareLinks'>) =>
  shareLinks
    .all()
    .filter(link => !isDeleting(link))
    .sort(newestFirst);

/** Pages that are still online, because their delete has not reached the server. */
export const countPendingDeletes = ({
  shareLinks,
}: Pick<Notebook, 'shareLinks'>) => shareLinks.all().filter(isDeleting).length;
