import type { LinkInput } from '../../notebook/links/save';
import type { Id } from '../../types/model';
import type { LinkChoices } from '../../types/shareLink';

export type LinkFields = ReturnType<typeof fieldsOfLink>;

/** Ids that point at nothing are kept: dropping a tag or a stop would widen the link. */
export const fieldsOfLink = ({
  scope = 'all',
  scopeIds = [],
  ...link
}: Partial<LinkChoices>) => ({
  recipientLabel: link.recipientLabel ?? '',
  scope,
  lists: scope === 'lists' ? scopeIds : [],
  books: scope === 'books' ? scopeIds : [],
  showComments: !!link.showComments,
  showReviews: !!link.showReviews,
  showCharacters: !!link.showCharacters,
  stopBookId: link.stopAt?.bookId ?? null,
  stopPage: String(link.stopAt?.page ?? ''),
  favoritesOnly: !!link.favoritesOnly,
  tagIds: link.tagIds ?? null,
  expiresOn: link.expiresOn ?? null,
});

export const linkOfFields = (
  id: Id,
  { lists, books, stopBookId, stopPage, ...fields }: LinkFields,
): LinkInput => ({
  ...fields,
  id,
  scopeIds: { all: [], lists, books }[fields.scope],
  stopAt: stopBookId
    ? { bookId: stopBookId, page: Number(stopPage) }
    : undefined,
  tagIds: fields.tagIds ?? undefined,
  expiresOn: fields.expiresOn ?? undefined,
});

export const hasLimits = (fields: LinkFields) =>
  Boolean(
    fields.stopBookId ||
      fields.favoritesOnly ||
      fields.tagIds ||
      fields.expiresOn,
  );
