import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import fc from 'fast-check';
import { createShareServer } from '../../src/api/shareServer';
import { aBook, aCharacter, aList, aQuote, aTag } from '../support/rows';
import { startPhone } from './phone';
import { anImage } from './rows';

const STOP_PAGE = 50;
/** Each page as it is typed, and whether it ends by the stop. */
const PAGES = [
  ['7', true],
  ['p. 50', true],
  ['49-51', false],
  ['51', false],
  ['Ch. 2', false],
  [undefined, false],
];
const READ_ON = '1987-06-05T04:03:02.000Z';
const LOCATION = 918273645;
const BOOKS = [0, 1, 2, 3];

const mark = (...words) => `«${words.join('.')}»`;
const marks = (owner, fields) =>
  Object.fromEntries(
    fields.split(' ').map(field => [field, mark(owner, field)]),
  );
const marksIn = value =>
  [...new Set(JSON.stringify(value).match(/«.*?»/g))].sort();
const maybe = value => fc.option(value, { nil: undefined, freq: 3 });
const dates = { createdAt: READ_ON, updatedAt: READ_ON };
const tags = [0, 1].map(n => aTag(marks(`tag${n}`, 'id name')));

const notebooks = fc
  .record({
    books: fc.tuple(
      ...BOOKS.map(() =>
        fc.record({
          seriesName: maybe(fc.constant(mark('series'))),
          seriesNumber: maybe(fc.nat(3)),
        }),
      ),
    ),
    quotes: fc.array(
      fc.record({
        book: maybe(fc.constantFrom(0, ...BOOKS)),
        page: fc.constantFrom(...PAGES.map(([page]) => page)),
        tagIds: fc.subarray(tags.map(tag => tag.id)),
        favorite: fc.boolean(),
        neverShare: fc.constantFrom(false, false, true),
        spoken: fc.boolean(),
      }),
      { minLength: 8, maxLength: 16 },
    ),
  })
  .map(plan => {
    const books = plan.books.map((series, n) =>
      aBook({
        ...marks(
          `book${n}`,
          'id title author genre synopsis review coverUrl externalId addedLater',
        ),
        ...series,
        ...dates,
        rating: 3,
      }),
    );
    const characters = books.map(({ id }, n) =>
      aCharacter({
        ...marks(`character${n}`, 'id name role notes addedLater'),
        ...dates,
        otherNames: [mark('otherName', n)],
        bookIds: [id],
      }),
    );
    const quotes = plan.quotes.map(({ book, spoken, ...fields }, n) =>
      aQuote({
        ...marks(`quote${n}`, 'id text comment addedLater'),
        ...fields,
        ...dates,
        bookId: books[book]?.id,
        characterIds: spoken ? [characters[book ?? 3].id] : [],
        lastShownAt: READ_ON,
        location: LOCATION,
      }),
    );
    const lists = [[0, 1], [2]].map((members, n) =>
      aList({
        ...marks(`list${n}`, 'id name'),
        bookIds: members.map(book => books[book].id),
      }),
    );
    return { books, characters, quotes, tags, lists };
  });

/** What may leave the phone, worked out without the app's own rules. */
function permitted({ books, characters, quotes, lists }, link) {
  const stop = link.stopAt && books[0];
  const narrowed = link.favoritesOnly || link.tagIds;
  const inSeries = book =>
    stop && (book === stop || (stop.seriesName && book.seriesName));
  const inScope = ({ id }) =>
    link.scope === 'all' ||
    (link.scope === 'lists' ? lists[0].bookIds : link.scopeIds).includes(id);
  const open = books.filter(
    book =>
      inScope(book) &&
      (book === stop ||
        !inSeries(book) ||
        book.seriesNumber < stop.seriesNumber),
  );
  const visible = quotes.filter(
    quote =>
      (quote.bookId
        ? open.some(({ id }) => id === quote.bookId)
        : link.scope === 'all' && !stop) &&
      !quote.neverShare &&
      (!link.favoritesOnly || quote.favorite) &&
      (!link.tagIds || quote.tagIds.includes(link.tagIds[0])) &&
      (!stop || quote.bookId !== stop.id || new Map(PAGES).get(quote.page)),
  );
  const shown = open.filter(
    ({ id }) => !narrowed || visible.some(quote => quote.bookId === id),
  );
  const speaksIn = (character, bookId) =>
    visible.some(
      quote =>
        quote.bookId === bookId && quote.characterIds.includes(character.id),
    );
  const cast = shown.map(book => {
    const character = characters[books.indexOf(book)];
    const listed =
      speaksIn(character, book.id) || !(narrowed || inSeries(book));
    return listed && [character.name, !inSeries(book) && character.role];
  });
  return [
    shown.map(book => [
      book.title,
      book.author,
      book.genre,
      book.synopsis,
      book.seriesName,
      mark('cover', books.indexOf(book)),
      link.showReviews && book !== stop && book.review,
    ]),
    visible.map(quote => [quote.text, link.showComments && quote.comment]),
    link.showCharacters && [
      cast,
      characters.map(character => speaksIn(character) && character.name),
    ],
  ];
}

let requests = [];
const recorder = createServer(async (request, response) => {
  requests.push([
    decodeURI(request.url),
    request.headers,
    await readText(request),
  ]);
  response.end();
});
beforeAll(() => once(recorder.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  recorder.close();
  recorder.closeAllConnections();
});

async function requestsFor(rows, choices) {
  requests = [];
  const binned = aQuote({
    text: mark('deleted'),
    favorite: true,
    bookId: rows.books[0].id,
    page: '1',
  });
  const phone = await startPhone(
    { ...rows, quotes: [...rows.quotes, binned] },
    {
      shareBackend: createShareServer(
        `http://127.0.0.1:${recorder.address().port}`,
      ),
    },
  );
  await phone.actions.removeQuotes([binned.id]);
  for (const n of BOOKS) {
    await phone.setCover(rows.books[n], anImage(mark('cover', n)));
  }
  const { id } = await phone.publish(choices);
  await phone.until(() => phone.link(id).status !== 'stale');
  phone.stop();
  expect(phone.link(id).status).toBe('published');
  return requests;
}

const SWITCHES = {
  showComments: true,
  showReviews: true,
  showCharacters: true,
  favoritesOnly: true,
  tagIds: [tags[0].id],
  stopAt: { bookId: mark('book0.id'), page: STOP_PAGE },
};
const COMBINATIONS = Object.entries(SWITCHES).reduce(
  (all, [name, value]) => all.flatMap(off => [off, { ...off, [name]: value }]),
  [{}],
);

test.each([
  ['all', []],
  ['lists', [mark('list0.id')]],
  ['books', [mark('book0.id'), mark('book2.id')]],
  ['books', [mark('book1.id')]],
])(
  'scope %s %j sends what is permitted and nothing else, under every toggle and narrowing',
  async (scope, scopeIds) => {
    for (const [seed, switches] of COMBINATIONS.entries()) {
      const choices = {
        ...marks('link', 'id recipientLabel'),
        ...switches,
        scope,
        scopeIds,
      };
      await fc.assert(
        fc.asyncProperty(notebooks, async rows => {
          const sent = await requestsFor(rows, choices);
          expect(marksIn(sent)).toEqual(marksIn(permitted(rows, choices)));
          expect(JSON.stringify(sent)).not.toMatch(
            new RegExp(`1987-06|${LOCATION}|\\.png|favorite|neverShare`),
          );
          const snapshot = JSON.parse(sent.at(-1)[2]);
          expect(
            snapshot.books.filter(book => book.rating && !book.review),
          ).toEqual([]);
        }),
        { seed, numRuns: 1 },
      );
    }
  },
);
