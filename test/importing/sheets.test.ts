import {
  described,
  imported,
  quotesIn,
  read,
  reasonsIn,
  sample,
} from './support';

const dated = (...dates) =>
  `Quote,Date\n${dates.map(date => `Words,"${date}"\n`).join('')}`;

test.each([
  '2023-05-14T23:30:00-05:00',
  '2023/5/14',
  '14/05/2023 10:05',
  '5/14/23 10:05 PM',
  '14.05.2023',
  '14-May-23',
  'May 14th, 2023',
  '14 de maio de 2023',
  '20230514',
  '45060',
])('reads the date %s', date => {
  expect(quotesIn(dated(date))[0].date).toBe('2023-05-14');
});

test('one clear date settles its column, and otherwise the reader is told', () => {
  const settled = described(dated('01/02/2024', '25/02/2024'));
  expect([settled.books[0].quotes[0].date, settled.notices]).toEqual([
    '2024-02-01',
    [],
  ]);
  const unclear = read(dated('01/02/2024'), { dayFirst: true });
  expect(unclear.books[0].quotes[0].date).toBe('2024-02-01');
  expect(unclear.notices).toEqual([
    { key: 'importing.notices.dayFirst', values: { example: '01/02/2024' } },
  ]);
});

test('names each value and column that it leaves out, and keeps the row', () => {
  const file =
    'Quote,Book,Kind,Rating,Date,Mood\nAll is well,Emma,joke,9,2023-02-30,glad';
  expect(reasonsIn(file).sort()).toEqual(['badDate', 'badKind', 'badRating']);
  expect(described(file).notices).toEqual([
    'These columns are not imported: Mood.',
  ]);
  expect(quotesIn(file)).toEqual([{ text: 'All is well', kind: 'phrase' }]);
});

test('a stray quotation mark or comma costs no other row', () => {
  const file =
    'Quote,Book\n"Who?" said he,Alice\n"Open,Alice\nOne, two,Alice\n"Last, whole",Alice\n';
  expect(quotesIn(file).map(({ text }) => text)).toEqual([
    '"Who?" said he',
    '"Open',
    'Last, whole',
  ]);
  expect(reasonsIn(file)).toEqual(['extraCells']);
});

test('reads cells with line breaks across the parts of a long file', () => {
  const texts = Array.from(
    { length: 3000 },
    (_, row) => `line ${row},\n\n"and"\nanother`,
  );
  const file = `Quote,Book\n${texts
    .map(text => `"${text.replace(/"/g, '""')}",Emma\n`)
    .join('')}`;
  expect(quotesIn(file).map(({ text }) => text)).toEqual(texts);
});

test('keeps the author of a quote with no book', () => {
  const { books, quotes } = imported(
    'Citação;Autor\nNavegar é preciso;Fernando Pessoa',
  );
  expect([books.size, quotes.all()[0].comment]).toEqual([
    0,
    '— Fernando Pessoa',
  ]);
});

test('fits every text to its field, and loses none in silence', () => {
  const long = 'word '.repeat(9000).trim();
  const file = `Quote,Book,Tags,Comment\nShort,${long},${long},${long}`;
  const [first, ...overflow] = quotesIn(file);
  expect([first.comment, ...overflow.map(({ text }) => text)].join(' ')).toBe(
    long,
  );
  expect(read(file).skipped).toMatchObject(
    Array(2).fill({ reason: 'tooLong', text: long }),
  );
  expect(
    imported(file)
      .quotes.all()
      .filter(quote => !quote.neverShare),
  ).toHaveLength(1);
});

test("Readwise's upload template has no pages", () => {
  const file =
    'Highlight,Title,Author,URL,Note,Location,Date\nSimplify,Walden,Thoreau,,Yes,90,2020-01-02 03:04:05';
  expect(read(file).format).toBe('readwise');
  expect(quotesIn(file)).toEqual([
    {
      text: 'Simplify',
      kind: 'vocabulary',
      comment: 'Yes',
      date: '2020-01-02',
    },
  ]);
});

test('Goodreads shelves become lists', () => {
  const lists = imported(sample('goodreads.csv')).lists.all();
  expect(
    Object.fromEntries(lists.map(list => [list.name, list.bookIds.length])),
  ).toEqual({
    mystery: 1,
    read: 2,
    'to-read': 1,
  });
});

test('Goodreads volumes of one title stay apart, and reviews lose only their markup', () => {
  const file = `Title,Author,My Rating,My Review
"Tales (Tales, #1)",Poe,0,"<b>Dark</b> &amp; short <3, a<z"
"Tales (Tales #2.5; Other, #1)",Poe,3,`;
  expect(described(file).books).toMatchObject([
    {
      title: 'Tales',
      seriesName: 'Tales',
      seriesNumber: 1,
      review: 'Dark & short <3, a<z',
    },
    { title: 'Tales', seriesName: 'Tales', seriesNumber: 2.5, rating: 3 },
  ]);
});

test('KOReader gives one book with several authors and odd entries', () => {
  const entries = [
    null,
    { text: 'Unite!', page: 3, time: 1714910400 },
    { note: 'Hm' },
  ];
  const file = JSON.stringify({
    title: 'Manifesto',
    author: 'Karl Marx\nFriedrich Engels',
    entries,
  });
  expect(described(file).books).toMatchObject([
    {
      author: 'Karl Marx, Friedrich Engels',
      quotes: [
        { text: 'Unite!', page: '3', date: '2024-05-05' },
        { text: 'Hm', kind: 'idea' },
      ],
    },
  ]);
});
