import {
  fieldsOfLink,
  linkOfFields,
} from '../../src/components/link/linkFields';
import { ROW_READERS } from '../../src/notebook/backup/rowReaders';
import { applyChange } from '../../src/notebook/change';
import { previewLink } from '../../src/notebook/links/preview';
import { adoptLinks } from '../../src/notebook/links/restore';
import { publishLink, saveLink } from '../../src/notebook/links/save';
import { hasLostGuard } from '../../src/notebook/links/stop';
import { createNotebook } from '../../src/notebook/notebook';
import { runAtOnce } from '../../src/utils/work';
import { aBook, aContext, aQuote } from '../support/rows';
import { after, shownBy, someChoices, titlesOn, withLink } from './rows';

const { id } = someChoices();
const first = aBook({ title: 'Dune', seriesName: 'Dune', seriesNumber: 1 });
const second = aBook({ title: 'Messiah', seriesName: 'Dune', seriesNumber: 2 });
const rows = { books: [first, second], quotes: [aQuote({ bookId: first.id })] };
const stopAt = { bookId: first.id, page: 10 };
const outOfSeries = { books: [first, { ...second, seriesName: undefined }] };

const linkWith = choices =>
  withLink(createNotebook(rows), { id, ...choices }).shareLinks.get(id);

/** A new phone, with the link as a backup file carries it. */
function restored(link, content = rows) {
  const notebook = createNotebook(content);
  const carried = ROW_READERS.shareLinks(link);
  return applyChange(
    notebook,
    adoptLinks(notebook, [carried], 'replace', aContext()),
  );
}

test('a stop still holds back a volume that has left its series', () => {
  const notebook = restored(linkWith({ stopAt }), outOfSeries);
  expect(titlesOn(shownBy(notebook, id))).toEqual(['Dune']);
});

test('a stop that arrives with no guard is flagged, and publishes just what its preview showed', () => {
  const notebook = restored(
    { ...linkWith({ stopAt }), stopGuard: undefined },
    outOfSeries,
  );
  const link = notebook.shareLinks.get(id);
  expect(link.status).toBe('draft');
  expect(hasLostGuard(link)).toBe(true);
  const preview = runAtOnce(previewLink(notebook, link, 'en'));
  const confirmed = after(after(notebook, saveLink, link), publishLink, id);
  expect(shownBy(confirmed, id).books).toEqual(
    preview.books.map(book => book.shown),
  );
  expect(hasLostGuard(confirmed.shareLinks.get(id))).toBe(false);
});

test('the expiry survives, and once it has passed the link cannot be confirmed', () => {
  const link = linkWith({ expiresOn: '2026-04-01' });
  const notebook = restored(link);
  expect(after(notebook, publishLink, id).shareLinks.get(id)).toMatchObject({
    expiresOn: '2026-04-01',
    expiresAt: new Date(2026, 3, 2).toISOString(),
  });
  const later = aContext({
    now: '2026-05-01T09:00:00.000Z',
    today: '2026-05-01',
  });
  expect(() => publishLink(notebook, id, later)).toThrow('pastDate');
  expect(() => saveLink(notebook, link, later)).toThrow('pastDate');
});

test.each([
  { tagIds: [] },
  { tagIds: [someChoices().id] },
  { scope: 'lists', scopeIds: [someChoices().id] },
])(
  'a link narrowed to what is gone still shows nothing after the editor saves it (%#)',
  choices => {
    const notebook = restored(linkWith(choices));
    const input = linkOfFields(id, fieldsOfLink(notebook.shareLinks.get(id)));
    expect(titlesOn(shownBy(after(notebook, saveLink, input), id))).toEqual([]);
  },
);
