import { applyChange } from '../../src/notebook/change';
import { createNotebook } from '../../src/notebook/notebook';
import { aBook, aList, aQuote } from '../support/rows';
import {
  highlight,
  imported,
  importInto,
  note,
  sample,
  SAMPLES,
} from './support';

const only = table => {
  expect(table.size).toBe(1);
  return table.all()[0];
};
const editAll = (notebook, table, fields) =>
  applyChange(notebook, {
    [table]: { put: notebook[table].all().map(row => ({ ...row, ...fields })) },
  });
const removeAll = (notebook, ...tables) =>
  applyChange(
    notebook,
    Object.fromEntries(
      tables.map(table => [
        table,
        { remove: notebook[table].all().map(row => row.id) },
      ]),
    ),
  );

const first = highlight('10-10', 'fortune') + note(10, 'Iro');
const grown =
  first +
  note(10, 'Irony') +
  highlight('9-12', 'a good fortune must be') +
  note(12, 'And more');
const library = (rating, shelf = 'classics') =>
  `Title,Author,My Rating,Bookshelves\nEmma,Jane Austen,${rating},${shelf}\n`;

test.each(Object.keys(SAMPLES))('%s changes nothing the second time', name => {
  const once = imported(sample(name));
  const { notebook, plan } = importInto(once, sample(name));
  expect(notebook).toBe(once);
  expect(
    plan.books.filter(book => book.hasNews || book.status !== 'present'),
  ).toEqual([]);
});

test('joins the book and the quote that the reader typed', () => {
  const book = aBook({ title: 'ÉMMA', author: 'jane austen' });
  const quote = aQuote({ bookId: book.id, text: 'It’s  so' });
  const { notebook, plan } = importInto(
    createNotebook({ books: [book], quotes: [quote] }),
    highlight(1, "It's so") + highlight(9, 'New'),
  );
  expect(plan.books).toMatchObject([
    { bookId: book.id, status: 'present', quotes: { new: 1, present: 1 } },
  ]);
  expect(only(notebook.books)).toBe(book);
  expect(notebook.quotes.get(quote.id)).toBe(quote);
});

test('a highlight and its note grow in place', () => {
  const before = imported(first);
  const { notebook, plan } = importInto(before, grown);
  expect(plan.books[0].quotes).toEqual({
    new: 0,
    updated: 1,
    present: 0,
    deleted: 0,
  });
  expect(only(notebook.quotes)).toMatchObject({
    id: only(before.quotes).id,
    text: 'a good fortune must be',
    kind: 'phrase',
    comment: 'Irony\n\nAnd more',
  });
});

test('an older copy of the file adds nothing', () => {
  const before = imported(grown);
  expect(only(importInto(before, first).notebook.quotes)).toBe(
    only(before.quotes),
  );
});

test("the reader's own text, comment and title outlast a grown file", () => {
  const edits = { text: 'Fortune!', comment: 'Mine' };
  const before = editAll(editAll(imported(first), 'quotes', edits), 'books', {
    title: 'My Emma',
    author: undefined,
  });
  expect(importInto(before, first).notebook).toBe(before);
  const { notebook } = importInto(before, grown);
  expect(only(notebook.books)).toBe(only(before.books));
  expect(only(notebook.quotes)).toMatchObject({
    text: 'Fortune!',
    comment: 'Mine\n\nIrony\n\nAnd more',
  });
});

test('a cleared comment, page, tag or favorite stays cleared', () => {
  const cleared = {
    comment: undefined,
    page: undefined,
    tagIds: [],
    favorite: false,
  };
  const before = removeAll(
    editAll(imported(sample('readwise.csv')), 'quotes', cleared),
    'tags',
  );
  expect(importInto(before, sample('readwise.csv')).notebook).toBe(before);
});

test.each([
  ['the same file', first],
  ['a grown file', grown],
  ['another format', 'Quote,Book,Author\nfortune,Emma,J. Austen'],
])('a deleted quote does not come back with %s', (_, file) => {
  const { notebook, plan } = importInto(
    removeAll(imported(first), 'quotes'),
    file,
  );
  expect(plan.books).toMatchObject([
    { hasNews: false, quotes: { new: 0, deleted: 1 } },
  ]);
  expect(notebook.quotes.size).toBe(0);
});

test('a deleted book returns only for a new highlight', () => {
  const before = removeAll(imported(first), 'quotes', 'books');
  expect(importInto(before, first).notebook).toBe(before);
  expect(importInto(before, library(4)).notebook.books.size).toBe(0);
  const { notebook, plan } = importInto(before, first + highlight(90, 'Later'));
  expect(plan.books).toMatchObject([{ status: 'deleted', hasNews: true }]);
  expect(only(notebook.quotes)).toMatchObject({
    text: 'Later',
    bookId: only(notebook.books).id,
  });
});

test('the same words at a new place are new', () => {
  const { notebook } = importInto(
    imported(first),
    highlight(2, 'fortune') + first,
  );
  expect(
    notebook.quotes
      .all()
      .map(quote => quote.location)
      .sort((a, b) => a - b),
  ).toEqual([2, 10]);
});

test.each([
  [4, 5],
  [2, 2],
  [undefined, undefined],
])(
  'a rating imported as 4 and now %s is %s once the file says 5',
  (rating, expected) => {
    const before = editAll(imported(library(4)), 'books', { rating });
    expect(importInto(before, library(4)).notebook).toBe(before);
    expect(only(importInto(before, library(5)).notebook.books).rating).toBe(
      expected,
    );
  },
);

test('a shelf follows its renamed list, without the book that was taken off', () => {
  const before = editAll(imported(library(4)), 'lists', {
    name: 'Old friends',
    bookIds: [],
  });
  const { lists, books } = importInto(
    before,
    `${library(4)}Walden,Thoreau,3,classics`,
  ).notebook;
  expect(books.getMany(only(lists).bookIds)).toMatchObject([
    { title: 'Walden' },
  ]);
});

test('a shelf joins a list of its name, and a deleted one stays deleted', () => {
  const joined = importInto(
    createNotebook({ lists: [aList()] }),
    library(4),
  ).notebook;
  expect(only(joined.lists).bookIds).toHaveLength(1);
  const { notebook } = importInto(
    removeAll(joined, 'lists'),
    `${library(4)}Walden,Thoreau,3,classics`,
  );
  expect([notebook.books.size, notebook.lists.size]).toEqual([2, 0]);
});
