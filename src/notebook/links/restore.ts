import type { BackupLink, ShareLink } from '../../types/shareLink';
import { idsOf, uniqueBy } from '../../utils/arrays';
import type { Change } from '../change';
import type { Notebook, RuleContext } from '../notebook';
import { newAddress, provenAddress } from './address';
import { isDeleting } from './state';
import { hasOwnPage, pendingDelete } from './takeDown';
import { keptGuard, termsOf } from './terms';

/** The server corrects a revision that is too low, while one too high leaves no room to count on. */
const HIGHEST_ADOPTED_REVISION = 2 ** 31;

/** The links whose pages go when a backup with these links replaces the notebook. With none, a wipe. */
export function linksTakenDown(
  notebook: Notebook,
  incoming: readonly BackupLink[] = [],
): ShareLink[] {
  const kept = new Set(incoming.map(link => provenAddress(link)?.slug));
  return notebook.shareLinks
    .all()
    .filter(link => hasOwnPage(link) && !kept.has(link.slug));
}

/** Links from a backup, never confirmed, that would go from this phone. Their pages may be someone else's, so they stay up. */
export function linksLeftOnline(
  before: Notebook,
  after: Notebook,
): ShareLink[] {
  const kept = new Set(after.shareLinks.all().map(link => link.slug));
  return before.shareLinks
    .all()
    .filter(link => link.unconfirmed && !kept.has(link.slug));
}

const deletesAfterReplace = (
  notebook: Notebook,
  incoming?: readonly BackupLink[],
) => [
  ...notebook.shareLinks.all().filter(isDeleting),
  ...linksTakenDown(notebook, incoming).map(pendingDelete),
];

/** Leaves nothing of the links but the deletes that have yet to reach the server. */
export const takeDownAllLinks = (notebook: Notebook): Change => ({
  shareLinks: {
    remove: idsOf(notebook.shareLinks.all()),
    put: deletesAfterReplace(notebook),
  },
});

/** Every link arrives as a draft, which sends nothing until the reader confirms it. */
function arrivals(
  notebook: Notebook,
  incoming: readonly BackupLink[],
): ShareLink[] {
  const here = notebook.shareLinks.all();
  const spent = new Set(here.filter(isDeleting).map(link => link.slug));
  return uniqueBy(incoming, link => link.id).map(link => {
    const address = provenAddress(link);
    const known = here.find(({ slug }) => slug === address?.slug);
    const draft = {
      ...termsOf(link, known),
      stopGuard: keptGuard(link.stopAt, known) ?? link.stopGuard,
      id: link.id,
      status: 'draft' as const,
      createdAt: link.createdAt,
    };
    if (!address || spent.has(address.slug)) {
      return { ...draft, ...newAddress(), revision: 0 };
    }
    spent.add(address.slug);
    return {
      ...draft,
      ...address,
      unconfirmed: known ? known.unconfirmed : true,
      revision:
        known?.revision ??
        Math.min(link.revision ?? 0, HIGHEST_ADOPTED_REVISION),
      lastPublishedAt: known?.lastPublishedAt ?? link.lastPublishedAt,
    };
  });
}

/** The whole change to the links table. `notebook` is the one on this phone, before the backup. */
export function adoptLinks(
  notebook: Notebook,
  incoming: readonly BackupLink[],
  mode: 'replace' | 'merge',
  { newId }: RuleContext,
): Change {
  const here = notebook.shareLinks.all();
  const staying = mode === 'merge' ? here.filter(own => !isDeleting(own)) : [];
  const arriving = arrivals(
    notebook,
    incoming.filter(
      ({ id, secret }) =>
        !staying.some(own => own.id === id || own.secret === secret),
    ),
  );
  const takenIds = new Set(idsOf(arriving));
  const deletes = (
    mode === 'merge'
      ? here.filter(isDeleting)
      : deletesAfterReplace(notebook, incoming)
  ).map(link => (takenIds.has(link.id) ? { ...link, id: newId() } : link));
  return {
    shareLinks: {
      remove: mode === 'merge' ? [] : idsOf(here),
      put: [...deletes, ...arriving],
    },
  };
}
