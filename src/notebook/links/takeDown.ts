import type { Id } from '../../types/model';
import type { ShareLink } from '../../types/shareLink';
import type { Rule } from '../change';
import { existing } from '../edit';
import { newAddress } from './address';
import { isDeleting } from './state';

/** Whether this phone answers for a page at the link's address. */
export const hasOwnPage = (link: ShareLink) =>
  link.revision > 0 && !link.unconfirmed && !isDeleting(link);

/** Only what the delete needs. It outlives a wipe, so it holds nothing that the reader wrote. */
export const pendingDelete = (link: ShareLink): ShareLink => ({
  id: link.id,
  slug: link.slug,
  secret: link.secret,
  status: 'deleting',
  revision: link.revision,
  createdAt: link.createdAt,
  recipientLabel: '',
  scope: 'books',
  scopeIds: [],
  showComments: false,
  showReviews: false,
  showCharacters: false,
});

/** Takes the page down for good, also that of a link from a backup. */
export const removeLink: Rule<Id> = (notebook, id) => {
  const link = existing(notebook.shareLinks, id);
  const mayBeOnline = link.revision > 0 || link.unconfirmed || isDeleting(link);
  return {
    shareLinks: mayBeOnline ? { put: [pendingDelete(link)] } : { remove: [id] },
  };
};

/** Drops a link from someone else's backup and leaves their page alone. The reader's own goes with its page. */
export const forgetLink: Rule<Id> = (notebook, id, context) =>
  existing(notebook.shareLinks, id).unconfirmed
    ? { shareLinks: { remove: [id] } }
    : removeLink(notebook, id, context);

/** An address never opens again once its page is deleted, so the link starts over. */
export const withNewAddress = (link: ShareLink): ShareLink => ({
  ...link,
  ...newAddress(),
  status: 'draft',
  problem: { key: 'links.errors.takenDown' },
  unconfirmed: undefined,
  revision: 0,
  publishedDigest: undefined,
  lastPublishedAt: undefined,
});
