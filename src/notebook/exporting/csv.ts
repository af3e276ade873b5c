import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import type { Book, Quote } from '../../types/model';
import { listsWithBook } from '../books';
import { writeCell, writeList } from '../importing/csv/cells';
import { quotesOfBook } from '../lookups';
import type { Notebook } from '../notebook';
import { inPageOrder } from '../order';

const COLUMNS = [
  'text',
  'title',
  'author',
  'page',
  'kind',
  'comment',
  'tags',
  'characters',
  'roles',
  'favorite',
  'date',
  'location',
  'neverShare',
  'skipDaily',
  'seriesName',
  'seriesNumber',
  'genre',
  'rating',
  'review',
  'synopsis',
  'lists',
  'bookSkipDaily',
  'bookDate',
] as const;

type Cells = Partial<
  Record<(typeof COLUMNS)[number], string | number | boolean>
>;

/** Excel takes a file for UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

const namesOf = (rows: { name: string }[]) =>
  writeList(rows.map(row => row.name));

/** One row for each quote, and one for a book that has none. */
export function csvWriter(notebook: Notebook, t: TFunction, delimiter: string) {
  const yes = t('exporting.yes');
  const kinds = t('common.kinds', { returnObjects: true });
  const roles = t('common.roles', { returnObjects: true });

  function line(cells: Cells): string {
    const texts = COLUMNS.map(column => {
      const value = cells[column] ?? false;
      return value === false
        ? null
        : writeCell(value === true ? yes : String(value));
    });
    return `${Papa.unparse([texts], { delimiter, quotes: true })}\r\n`;
  }

  function quoteCells(quote: Quote): Cells {
    const { text, page, comment, favorite, location, neverShare, skipDaily } =
      quote;
    const characters = notebook.characters.getMany(quote.characterIds);
    return {
      text,
      page,
      comment,
      favorite,
      location,
      neverShare,
      skipDaily,
      kind: kinds[quote.kind],
      tags: namesOf(notebook.tags.getMany(quote.tagIds)),
      characters: namesOf(characters),
      roles: writeList(characters.map(({ role }) => roles[role])),
      date: quote.createdAt,
    };
  }

  return {
    opening:
      BYTE_ORDER_MARK + line(t('exporting.columns', { returnObjects: true })),

    *book(book: Book | undefined): Generator<string> {
      const [first, ...rest] = inPageOrder(quotesOfBook(notebook, book?.id));
      const name: Cells = {
        title: book?.title,
        author: book?.author,
        seriesName: book?.seriesName,
        seriesNumber: book?.seriesNumber,
        bookDate: book?.createdAt,
      };
      // A long review on each of a thousand rows would make the file too large to come back.
      yield line({
        ...name,
        ...(first && quoteCells(first)),
        genre: book?.genre,
        rating: book?.rating,
        review: book?.review,
        synopsis: book?.synopsis,
        lists: book && namesOf(listsWithBook(notebook, book.id)),
        bookSkipDaily: book?.skipDaily,
      });
      for (const quote of rest) {
        yield line({ ...name, ...quoteCells(quote) });
      }
    },
  };
}
