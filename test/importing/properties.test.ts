import fc from 'fast-check';
import Papa from 'papaparse';
import { generateNotebook } from '../../dev/generateNotebook';
import { exportFile } from '../../src/notebook/exporting/exportFile';
import { createNotebook, EMPTY_NOTEBOOK } from '../../src/notebook/notebook';
import { CHARACTER_ROLES, LANGUAGES, QUOTE_KINDS } from '../../src/types/model';
import { Refusal } from '../../src/utils/refusal';
import { aBook, aCharacter, aList, aQuote, aTag } from '../support/rows';
import { highlight, imported, importInto, sample, SAMPLES } from './support';

const AWKWARD = [
  ...'aÉ ,;|"\'=+-@#\t\n\r\0猫😀ש\u0301\u00a0\ufeff\ufffd',
  '\ud83d',
  ', ',
  '_x000D_',
  '_x0041',
  'Ã©',
  '1.0',
  'n/a',
  'Total',
  '\n==========\n- Note | 1',
];
const text = fc
  .string({ unit: fc.constantFrom(...AWKWARD), minLength: 1, maxLength: 6 })
  .map(typed => typed.slice(0, 40).trim())
  .filter(Boolean);
const maybe = arbitrary => fc.option(arbitrary, { nil: undefined });
const flag = fc.constantFrom(true, undefined);
const names = fc.uniqueArray(text, {
  maxLength: 3,
  selector: name => name.toLowerCase().normalize(),
});
const createdAt = fc
  .integer({ min: 0, max: 2e12 })
  .map(time => new Date(time).toISOString());

const quote = fc.record({
  text,
  createdAt,
  kind: fc.constantFrom(...QUOTE_KINDS),
  page: maybe(text),
  comment: maybe(text),
  location: maybe(fc.nat()),
  favorite: fc.boolean(),
  neverShare: flag,
  skipDaily: flag,
});
const book = fc.record({
  title: text,
  createdAt,
  author: maybe(text),
  seriesName: maybe(text),
  seriesNumber: fc.constantFrom(undefined, 0, 1, 2.5, 1.125),
  genre: maybe(text),
  rating: maybe(fc.nat(5)),
  review: maybe(text),
  synopsis: maybe(text),
  skipDaily: flag,
});

const notebooks = fc
  .record({
    books: fc.uniqueArray(book, {
      minLength: 1,
      maxLength: 3,
      selector: row => row.createdAt,
    }),
    quotes: fc.array(quote, { minLength: 1, maxLength: 5 }),
    tags: names,
    cast: names,
    lists: names,
    role: fc.constantFrom(...CHARACTER_ROLES),
  })
  .map(made => {
    const ids = rows => rows.map(row => row.id);
    const books = made.books.map(aBook);
    const tags = made.tags.map(name => aTag({ name }));
    const characters = made.cast.map(name =>
      aCharacter({ name, role: made.role, bookIds: [books[0].id] }),
    );
    const quotes = made.quotes.map((fields, index) =>
      aQuote({
        ...fields,
        bookId: books[index % 3]?.id,
        tagIds: ids(tags).slice(index),
        characterIds: index % 3 ? [] : ids(characters),
      }),
    );
    const lists = made.lists.map(name => aList({ name, bookIds: ids(books) }));
    return createNotebook({ books, quotes, tags, characters, lists });
  });

/** All that an export carries, without ids or order. */
function contents({ books, quotes, tags, characters, lists }) {
  const pick = (row, fields) => fields.split(' ').map(field => row?.[field]);
  const ofBook = row => [
    pick(
      row,
      'title author seriesName seriesNumber genre rating review synopsis skipDaily createdAt',
    ),
    lists
      .all()
      .filter(list => list.bookIds.includes(row?.id))
      .map(list => list.name)
      .sort(),
  ];
  const ofQuote = row => [
    pick(
      row,
      'text kind page location comment favorite neverShare skipDaily createdAt',
    ),
    tags.getMany(row.tagIds).map(tag => tag.name),
    characters
      .getMany(row.characterIds)
      .map(character => pick(character, 'name role')),
    ofBook(books.get(row.bookId)),
  ];
  return [...books.all().map(ofBook), ...quotes.all().map(ofQuote)]
    .map(row => JSON.stringify(row))
    .sort();
}

const asCsv = (notebook, language, delimiter) =>
  [
    ...exportFile(notebook, {
      scope: { of: 'everything' },
      format: 'csv',
      language,
      delimiter,
    }).pieces,
  ].join('');

function expectRoundTrip(notebook, language, delimiter) {
  const csv = asCsv(notebook, language, delimiter);
  const back = importInto(EMPTY_NOTEBOOK, csv);
  expect(contents(back.notebook)).toEqual(contents(notebook));
  expect([...back.plan.skipped, ...back.plan.notices]).toEqual([]);
  expect(
    importInto(notebook, csv).plan.books.filter(({ hasNews }) => hasNews),
  ).toEqual([]);
  expect(
    Papa.parse(csv, { delimiter })
      .data.flat()
      .filter(cell => /^[=+\-@\t\r]/.test(cell)),
  ).toEqual([]);
}

test('a CSV export holds no formula and imports back unchanged', () => {
  fc.assert(
    fc.property(
      notebooks,
      fc.constantFrom(...LANGUAGES),
      fc.constantFrom(',', ';'),
      expectRoundTrip,
    ),
    { seed: 5, numRuns: 60 },
  );
});

test('so does that of a notebook of ordinary books', () => {
  expectRoundTrip(
    createNotebook(generateNotebook({ quotes: 500, seed: 5 })),
    'pt',
    ';',
  );
});

test('a mangled file is read or refused, and adds nothing the second time', () => {
  const insertion = fc.oneof(
    fc.uint8Array({ maxLength: 3 }),
    fc.constantFrom(...AWKWARD, ...'<>(){}[]', '9'.repeat(30)),
  );
  const cuts = fc.array(fc.tuple(fc.nat(), fc.nat(40), insertion), {
    minLength: 1,
    maxLength: 6,
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(SAMPLES)),
      cuts,
      (name, edits) => {
        const file = edits.reduce((bytes, [place, length, inserted]) => {
          const at = place % bytes.length;
          return Buffer.concat([
            bytes.subarray(0, at),
            Buffer.from(inserted),
            bytes.subarray(at + length),
          ]);
        }, Buffer.from(sample(name)));
        try {
          const once = imported(file);
          expect(importInto(once, file).notebook).toBe(once);
          expect(contents(once).join()).not.toContain('\ufffd');
        } catch (error) {
          if (!(error instanceof Refusal)) {
            throw error;
          }
        }
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});

test('importing a Kindle file as it grows ends as importing it once does', () => {
  const marks = fc.array(fc.tuple(fc.nat(4), fc.integer({ min: 1, max: 4 })), {
    minLength: 1,
    maxLength: 10,
  });
  const passages = ({ quotes }) =>
    quotes
      .all()
      .map(row => `${row.location} ${row.text}`)
      .sort();
  fc.assert(
    fc.property(marks, made => {
      let file = '';
      let notebook = EMPTY_NOTEBOOK;
      for (const [place, length] of made) {
        file += highlight(
          `${place + 1}0-${place + 1}${length}`,
          'and on '.repeat(length),
        );
        notebook = importInto(notebook, file).notebook;
      }
      expect(passages(notebook)).toEqual(passages(imported(file)));
    }),
    { seed: 5, numRuns: 60 },
  );
});
