import type { ShareLink } from '../../types/shareLink';

/** Whether this phone answers for a page at the link's address. */
export const hasOwnPage = (link: ShareLink) =>
  link.revision > 0 && !link.unconfirmed && link.status !== 'deleting';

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
