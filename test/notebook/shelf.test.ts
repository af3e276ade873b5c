import { generateNotebook } from '../../dev/generateNotebook';
import { sortBooks } from '../../src/notebook/order';
import { shelve } from '../../src/notebook/shelf';
import { Table } from '../../src/notebook/table';
import { BOOK_ORDERS } from '../../src/types/settings';

test.each(BOOK_ORDERS)(
  'the shelf by %s follows additions, edits and removals',
  order => {
    const [added, edited, removed, ...others] = generateNotebook({
      quotes: 50,
      books: 40,
      seed: 3,
    }).books;
    const before = Table.of([edited, removed, ...others]);
    const after = before.with(
      [added, { ...edited, title: 'Zeta', author: 'Aa' }],
      [removed.id],
    );
    for (const books of [before, after, before]) {
      expect(shelve(books, order, 'es')).toEqual(
        sortBooks(books.all(), order, 'es'),
      );
    }
  },
);
