import fc from 'fast-check';
import { removeBook, saveBook } from '../../src/notebook/books';
import { linksGainingContent } from '../../src/notebook/links/gaining';
import { previewLink } from '../../src/notebook/links/preview';
import { publishLink, saveLink } from '../../src/notebook/links/save';
import { removeLink } from '../../src/notebook/links/takeDown';
import { removeList } from '../../src/notebook/lists';
import { createNotebook } from '../../src/notebook/notebook';
import { markQuotes, removeQuotes, saveQuote } from '../../src/notebook/quotes';
import { renameSeries } from '../../src/notebook/series';
import { mergeTags } from '../../src/notebook/tags';
import { runAtOnce } from '../../src/utils/work';
import { aBook, aCharacter, aList, aQuote, aTag } from '../support/rows';
import {
  after,
  ALL_TOGGLES,
  shownBy,
  someChoices,
  textsOn,
  titlesOn,
  withLink,
} from './rows';

const volume = (title, seriesNumber) =>
  aBook({ title, seriesName: 'Saga', seriesNumber, review: 'Good', rating: 4 });
const [one, two, three, extra] = [
  volume('Vol 1', 1),
  volume('Vol 2', 2),
  volume('Vol 3', 3),
  volume('Vol X'),
];
const emma = aBook({ review: 'Witty', rating: 5 });
const hero = aCharacter({
  name: 'Zed',
  role: 'protagonist',
  bookIds: [one.id, two.id],
});
const friend = aCharacter({
  name: 'Abe',
  role: 'antagonist',
  bookIds: [two.id],
});
const twist = aCharacter({ name: 'Heir', bookIds: [one.id, two.id] });
const suitor = aCharacter({
  name: 'Knightley',
  role: 'secondary',
  bookIds: [emma.id],
});
const [hope, grief] = [aTag(), aTag({ name: 'grief' })];
const list = aList({ bookIds: [two.id, emma.id] });
const quoteIn = (book, text, page, fields) =>
  aQuote({ bookId: book?.id, text, page, ...fields });
const witty = quoteIn(emma, 'witty', '9', { tagIds: [hope.id], comment: 'Ha' });
const notebook = createNotebook({
  books: [one, two, three, extra, emma],
  characters: [hero, friend, twist, suitor],
  tags: [hope, grief],
  lists: [list],
  quotes: [
    witty,
    quoteIn(emma, 'secret', '1', { neverShare: true, favorite: true }),
    quoteIn(one, 'first', '900', { characterIds: [hero.id], favorite: true }),
    quoteIn(two, 'early', 'p. 100', { characterIds: [hero.id, friend.id] }),
    quoteIn(two, 'across', '99-101'),
    quoteIn(two, 'late', '101', { characterIds: [twist.id] }),
    quoteIn(two, 'chapter', 'Ch. 3'),
    quoteIn(two, 'located', undefined, { location: 5 }),
    quoteIn(three, 'third', '1', { tagIds: [grief.id] }),
    quoteIn(extra, 'unnumbered', '1'),
    quoteIn(undefined, 'loose'),
  ],
});
const stop = { ...ALL_TOGGLES, stopAt: { bookId: two.id, page: 100 } };
const stopped = withLink(notebook, stop);

describe('scope and narrowing', () => {
  test('a whole-library link has the quotes with no book, and none marked "never share"', () => {
    const texts = textsOn(shownBy(withLink(notebook)));
    expect(texts).toHaveLength(10);
    expect(texts).toContain('loose');
    expect(texts).not.toContain('secret');
  });

  test('a list keeps its order, and shows nothing once it is gone', () => {
    const linked = withLink(notebook, { scope: 'lists', scopeIds: [list.id] });
    expect(titlesOn(shownBy(linked))).toEqual(['Vol 2', 'Emma']);
    expect(shownBy(after(linked, removeList, list.id))).toEqual({
      books: [],
      quotes: [],
    });
  });

  test('the kept quotes of a deleted book leave its link', () => {
    const linked = withLink(notebook, { scope: 'books', scopeIds: [emma.id] });
    const kept = after(linked, removeBook, { id: emma.id, quotes: 'keep' });
    expect(textsOn(shownBy(kept))).toEqual([]);
  });

  test('a narrowed link leaves out books and characters with no visible quote', () => {
    const page = shownBy(
      withLink(notebook, { ...ALL_TOGGLES, favoritesOnly: true }),
    );
    expect(titlesOn(page)).toEqual(['Vol 1']);
    expect(page.books[0].characters).toEqual([
      { name: 'Zed', role: 'protagonist' },
    ]);
  });

  test('a link whose tags are gone shows nothing, even when the name is used again', () => {
    const linked = withLink(notebook, { tagIds: [hope.id] });
    expect(textsOn(shownBy(linked))).toEqual(['witty']);
    const untagged = after(linked, saveQuote, witty);
    const again = after(untagged, saveQuote, { ...witty, tagNames: ['hope'] });
    expect(shownBy(again)).toEqual({ books: [], quotes: [] });
  });
});

describe('a stop', () => {
  test('holds back later pages, unreadable pages, and later or unnumbered volumes', () => {
    expect(titlesOn(shownBy(stopped))).toEqual(['Emma', 'Vol 1', 'Vol 2']);
    expect(textsOn(shownBy(stopped))).toEqual(['witty', 'first', 'early']);
  });

  test('holds back the review, the rating, the roles and the unquoted cast, and leaves other books whole', () => {
    const [other, earlier, current] = shownBy(stopped).books;
    expect([current.review, current.rating]).toEqual([undefined, undefined]);
    expect(current.characters).toEqual([{ name: 'Abe' }, { name: 'Zed' }]);
    expect(earlier.characters).toEqual([{ name: 'Zed' }]);
    expect(other).toMatchObject({
      review: 'Witty',
      rating: 5,
      characters: [{ name: 'Knightley', role: 'secondary' }],
    });
  });

  test('never widens, however its series is renumbered, renamed, split or deleted', () => {
    const book = fc.constantFrom(one, two, three, extra);
    const name = fc.constantFrom('Saga', 'Cycle');
    const maybe = value => fc.option(value, { nil: undefined, freq: 3 });
    const step = fc.oneof(
      fc
        .tuple(book, maybe(name), maybe(fc.nat(5)))
        .map(([row, seriesName, seriesNumber]) => [
          saveBook,
          { ...row, seriesName, seriesNumber },
        ]),
      fc
        .tuple(book, fc.constantFrom('keep', 'delete'))
        .map(([{ id }, quotes]) => [removeBook, { id, quotes }]),
      fc.tuple(name, name).map(([from, to]) => [renameSeries, { from, to }]),
      fc.constant([saveLink, someChoices({ ...stop, id: 'link' })]),
    );
    fc.assert(
      fc.property(fc.array(step, { maxLength: 6 }), steps => {
        let current = stopped;
        for (const [rule, input] of steps) {
          if (rule !== removeBook || current.books.has(input.id)) {
            current = after(current, rule, input);
          }
          expect(JSON.stringify(shownBy(current))).not.toMatch(
            /across|late|chapter|located|third|unnumbered|Vol [3X]|agonist|Heir/,
          );
        }
      }),
      { seed: 4, numRuns: 300 },
    );
  });

  test('outlives its book: a new volume, or the same book added again, stays back', () => {
    const changed = [
      [removeBook, { id: two.id, quotes: 'delete' }],
      [renameSeries, { from: 'Saga', to: 'Cycle' }],
      [saveBook, { ...volume('Vol 4', 4), seriesName: 'Cycle' }],
      [saveBook, aBook({ title: 'vol 2' })],
    ].reduce((current, step) => after(current, ...step), stopped);
    expect(titlesOn(shownBy(changed))).toEqual(['Emma', 'Vol 1']);
  });

  test('moves on when the reader moves it', () => {
    const moved = withLink(stopped, { stopAt: { bookId: three.id, page: 1 } });
    expect(textsOn(shownBy(moved))).toEqual(
      expect.arrayContaining(['late', 'third']),
    );
  });
});

test('the preview of unsaved choices is what the saved link shows', () => {
  const preview = runAtOnce(previewLink(notebook, someChoices(stop), 'en'));
  expect(preview.books.map(book => book.shown)).toEqual(shownBy(stopped).books);
  expect(preview.counts).toEqual({
    books: 3,
    covers: 0,
    quotes: 3,
    comments: 1,
    reviews: 2,
    characters: 3,
  });
  expect(preview.heldBack).toEqual({ books: 2, quotes: 8 });
});

describe('links that gain content', () => {
  const linked = withLink(
    withLink(notebook, { id: 'all', expiresOn: '2026-04-01' }),
    { id: 'hope', tagIds: [hope.id], showComments: true },
  );
  const gaining = (rule, input, now) =>
    runAtOnce(linksGainingContent(linked, after(linked, rule, input), now))
      .map(link => link.id)
      .sort();

  test.each([
    ['a new book', saveBook, aBook(), ['all']],
    ['a new quote with no book', saveQuote, aQuote(), ['all']],
    [
      'new words',
      saveQuote,
      { ...witty, text: 'new', tagNames: ['hope'] },
      ['all', 'hope'],
    ],
    [
      'a new comment',
      saveQuote,
      { ...witty, comment: 'new', tagNames: ['hope'] },
      ['hope'],
    ],
    [
      'a removed comment',
      saveQuote,
      { ...witty, comment: '', tagNames: ['hope'] },
      [],
    ],
    ['a hidden field', markQuotes, { ids: [witty.id], skipDaily: true }, []],
    ['a deleted quote', removeQuotes, [witty.id], []],
    [
      'a tag merged into its own',
      mergeTags,
      { duplicateId: grief.id, keptId: hope.id },
      ['hope'],
    ],
    [
      'its tag merged into another',
      mergeTags,
      { duplicateId: hope.id, keptId: grief.id },
      ['hope'],
    ],
  ])('after %s', (_, rule, input, ids) => {
    expect(gaining(rule, input)).toEqual(ids);
  });

  test('an expired link gains nothing', () => {
    expect(gaining(saveBook, aBook(), '2026-05-01T00:00:00.000Z')).toEqual([]);
  });
});

describe('saving a link', () => {
  test.each([
    [{ recipientLabel: ' ' }, 'common.errors.required'],
    [{ recipientLabel: 'x'.repeat(61) }, 'common.errors.tooLong'],
    [{ scope: 'books' }, 'links.errors.noBooks'],
    [{ scope: 'lists' }, 'links.errors.noLists'],
    [{ stopAt: { bookId: two.id, page: NaN } }, 'links.errors.badPage'],
    [{ stopAt: { bookId: 'gone', page: 1 } }, 'links.errors.stopBookGone'],
    [{ expiresOn: '2026-03-09' }, 'links.errors.pastDate'],
  ])('refuses bad choices (%#)', (choices, key) => {
    expect(() => withLink(notebook, choices)).toThrow(key);
  });

  test('makes a draft with an address that the context does not decide', () => {
    const input = someChoices();
    const [first, second] = [1, 2].map(() =>
      after(notebook, saveLink, input).shareLinks.get(input.id),
    );
    expect(first.status).toBe('draft');
    expect(first.secret).not.toBe(second.secret);
  });

  test('cannot bring a deleted link back', () => {
    const deleted = after(stopped, removeLink, 'link');
    expect(() => withLink(deleted)).toThrow('common.gone.title');
    expect(() => after(deleted, publishLink, 'link')).toThrow(
      'common.gone.title',
    );
  });
});
