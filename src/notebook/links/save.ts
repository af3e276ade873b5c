import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { Day, Id } from '../../types/model';
import type { LinkChoices, ShareLink } from '../../types/shareLink';
import { Refusal, type Message } from '../../utils/refusal';
import type { Rule } from '../change';
import { existing } from '../edit';
import { checkedText, textProblem } from '../fields';
import type { Notebook } from '../notebook';
import { newAddress } from './address';
import { isDeleting, isExpired, isLive } from './state';
import { currentGuard } from './stop';
import { keptGuard, termsOf } from './terms';

/** A new id saves a new link. */
export interface LinkInput extends LinkChoices {
  id: Id;
}

export const stopPageProblem = (page: string | number): Message | undefined =>
  /^\d{1,9}$/.test(String(page).trim())
    ? undefined
    : { key: 'links.errors.badPage' };

/** Why these choices can't be saved, if they can't. */
export function linkProblem(
  notebook: Notebook,
  { id, recipientLabel, scope, scopeIds, stopAt, expiresOn }: LinkInput,
  today: Day,
): Message | undefined {
  const old = notebook.shareLinks.get(id);
  const when = (wrong: boolean | undefined, key: Message['key']) =>
    wrong ? { key } : undefined;
  const isToCome = (day: Day) => isValid(parseISO(day)) && day >= today;
  // An expired link can be edited, and stays closed.
  const dateInForce = old && isLive(old) ? old.expiresOn : undefined;
  const isNewDate = expiresOn !== undefined && expiresOn !== dateInForce;
  const stopGuard = keptGuard(stopAt, old);
  return (
    textProblem('recipientLabel', recipientLabel) ??
    when(
      scope !== 'all' && scopeIds.length === 0,
      scope === 'lists' ? 'links.errors.noLists' : 'links.errors.noBooks',
    ) ??
    (stopAt && stopPageProblem(stopAt.page)) ??
    when(
      stopAt && !currentGuard(notebook, { stopAt, stopGuard }),
      'links.errors.stopBookGone',
    ) ??
    when(isNewDate && !isToCome(expiresOn), 'links.errors.pastDate')
  );
}

function listedLink(notebook: Notebook, id: Id): ShareLink {
  const link = existing(notebook.shareLinks, id);
  if (isDeleting(link)) {
    throw new Refusal('common.gone.title');
  }
  return link;
}

function guarded(notebook: Notebook, link: ShareLink): ShareLink {
  const stopGuard = currentGuard(notebook, link);
  if (link.stopAt && !stopGuard) {
    throw new Refusal('links.errors.stopBookGone');
  }
  return { ...link, stopGuard };
}

/** A new link is a draft. A live one goes on to publish its new choices. */
export const saveLink: Rule<LinkInput> = (notebook, input, { now, today }) => {
  const problem = linkProblem(notebook, input, today);
  if (problem) {
    throw new Refusal(problem.key, problem.values);
  }
  const { id } = input;
  const old = notebook.shareLinks.get(id) && listedLink(notebook, id);
  const link = guarded(notebook, {
    ...(old ?? { id, ...newAddress(), revision: 0, createdAt: now }),
    ...termsOf(input, old),
    recipientLabel: checkedText('recipientLabel', input.recipientLabel),
    status: old && isLive(old) ? 'stale' : 'draft',
    problem: undefined,
  });
  return { shareLinks: { put: [link] } };
};

/** Publishes a draft, confirms a link from a backup, or tries a failed one again. */
export const publishLink: Rule<Id> = (notebook, id, { now }) => {
  const link = guarded(notebook, listedLink(notebook, id));
  if (!isLive(link) && isExpired(link, now)) {
    throw new Refusal('links.errors.pastDate');
  }
  return {
    shareLinks: {
      put: [
        {
          ...link,
          status: 'stale',
          unconfirmed: undefined,
          problem: undefined,
          // The backup may be older than the page, so from here on a delete must reach the server.
          revision: Math.max(link.revision, link.unconfirmed ? 1 : 0),
        },
      ],
    },
  };
};
