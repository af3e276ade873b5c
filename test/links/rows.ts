import { v4 as uuid } from 'uuid';
import { applyChange } from '../../src/notebook/change';
import { linkContent } from '../../src/notebook/links/content';
import { saveLink } from '../../src/notebook/links/save';
import { runAtOnce } from '../../src/utils/work';
import { PNG } from '../server/support/link';
import { aContext, NOW } from '../support/rows';

/** A PNG whose bytes end in this text. */
export const anImage = (text = '') => Buffer.concat([PNG, Buffer.from(text)]);

export const someChoices = (fields = {}) => ({
  id: uuid(),
  recipientLabel: 'Book club',
  scope: 'all',
  scopeIds: [],
  showComments: false,
  showReviews: false,
  showCharacters: false,
  ...fields,
});

export const ALL_TOGGLES = {
  showComments: true,
  showReviews: true,
  showCharacters: true,
};

export const after = (notebook, rule, input) =>
  applyChange(notebook, rule(notebook, input, aContext()));

/** The notebook with a published link whose id is "link", unless the choices give another. */
export function withLink(notebook, choices) {
  const input = someChoices({ id: 'link', ...choices });
  const draft = after(notebook, saveLink, input).shareLinks.get(input.id);
  const published = { status: 'published', revision: 3, lastPublishedAt: NOW };
  return applyChange(notebook, {
    shareLinks: { put: [{ ...draft, ...published }] },
  });
}

/** In the shape of the stand-in backend's pages. */
export function shownBy(notebook, id = 'link', language = 'en') {
  const { books, looseQuotes } = runAtOnce(
    linkContent(notebook, notebook.shareLinks.get(id), language),
  );
  return { books: books.map(book => book.shown), quotes: looseQuotes };
}

export const titlesOn = page => page.books.map(book => book.title);

export const textsOn = page =>
  [...page.books.flatMap(book => book.quotes), ...page.quotes].map(
    quote => quote.text,
  );
