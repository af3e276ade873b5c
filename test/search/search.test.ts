import { generateNotebook } from '../../dev/generateNotebook';
import { applyChange } from '../../src/notebook/change';
import { createNotebook } from '../../src/notebook/notebook';
import { createSearchIndex } from '../../src/notebook/search/searchIndex';
import { Cancelled, runAtOnce } from '../../src/utils/work';
import { aBook, aCharacter, NOW } from '../support/rows';
import { naiveSearch } from './naiveSearch';
import { openSearch, quotesOf } from './openSearch';

describe.each(['still indexing', 'indexed'])('a notebook that is %s', state => {
  async function open(rows) {
    const opened = openSearch(rows);
    if (state === 'indexed') {
      await opened.search.settled();
    }
    return opened;
  }

  test.each([
    ['El CORAZÓN tiene razones', 'orazon'],
    ['Corac\u0327a\u0303o', 'CORAÇÃO'],
    ['Die Straße', 'strasse'],
    ['İstanbul', 'istanbul'],
    ['ΟΔΟΣΤΡΩΜΑ', 'οδός'],
    ['a ﬁne cœur', 'fine coeur'],
    ['un\u00adbro\u00adken', 'unbroken'],
    ['床前明月光', '明月'],
    ['사랑한다', '사랑하'],
    ['שָׁלוֹם', 'שלום'],
    ['I ❤️ it', '❤'],
    ['a\0b \ud83d', '\0b \ud83d'],
    ['It was 1984', '98'],
    ['他说don’t go', "go 说don't"],
    ['um copo d’água', 'agua, copo'],
    ['well known', '«well-known»'],
    ['What (really)?', ')?'],
  ])('finds %j by %j', async (text, typed) => {
    const { textsFor } = await open({ quotes: quotesOf(text, 'other') });
    expect(await textsFor(typed)).toEqual([text]);
  });

  test('looks in the named fields, in no other, and not across two', async () => {
    const { search } = await open({
      quotes: quotesOf(
        'a rose',
        { comment: 'Rose!' },
        { page: 'rose' },
        { text: 'ro', comment: 'se' },
      ),
      books: ['title', 'author', 'seriesName', 'review', 'synopsis'].map(
        field => aBook({ [field]: 'Rosé' }),
      ),
      characters: [
        { name: 'Rose' },
        { otherNames: ['Bo', 'Primrose'] },
        { notes: 'rose' },
      ].map(aCharacter),
    });
    expect(await search.find({ text: ' rose ' })).toMatchObject({
      quotes: { total: 2 },
      books: { total: 3 },
      characters: { total: 2 },
    });
  });

  test('puts the phrase before its words in any order', async () => {
    const quotes = quotesOf(
      'Well, that is “all”',
      'This wall dwells',
      'All is well',
      'all\nis\nwell',
    );
    const { textsFor } = await open({ quotes });
    expect(await textsFor('all is well')).toEqual([
      'All is well',
      'Well, that is “all”',
      'all\nis\nwell',
    ]);
  });

  test('forgives an apostrophe of another shape, or none', async () => {
    const texts = ['I don’t know', "I don't know", 'I dont know'];
    const { textsFor } = await open({ quotes: quotesOf(...texts, 'Don Tom') });
    expect(await textsFor("don't")).toEqual([texts[1], texts[0], texts[2]]);
    expect(await textsFor('"know dont"')).toEqual(texts);
  });

  test('caps a group at 50, counts it all, and shows more on request', async () => {
    const quotes = quotesOf(...Array(130).fill('again'));
    const { search } = await open({ quotes });
    expect((await search.find({ text: 'gain' })).quotes).toEqual({
      rows: quotes.slice(0, 50),
      total: 130,
    });
    expect(
      (await search.find({ text: 'gain', limit: 100 })).quotes.rows,
    ).toEqual(quotes.slice(0, 100));
    expect((await search.find({ limit: Infinity })).quotes.rows).toEqual(
      quotes,
    );
  });

  test('lists all that a filter matches, and only quotes', async () => {
    const { search, textsFor } = await open({
      books: [aBook({ title: 'one' })],
      quotes: quotesOf(
        { text: 'one', kind: 'idea', tagIds: ['hope'], bookId: 'emma' },
        { text: 'two', kind: 'verse', tagIds: ['sea', 'hope'], favorite: true },
        { text: 'three', kind: 'idea' },
      ),
    });
    expect(await textsFor('', { tagId: 'hope' })).toEqual(['one', 'two']);
    expect(await textsFor('', { favorites: true })).toEqual(['two']);
    expect(await textsFor('', { bookId: 'emma' })).toEqual(['one']);
    expect(await textsFor('t', { kind: 'idea' })).toEqual(['three']);
    expect((await search.find({ text: 'one', kind: 'idea' })).books.total).toBe(
      0,
    );
  });

  test('filters by the local day on which a quote was saved', async () => {
    const moments = [
      '03-07T23:59:59.999',
      '03-08T00:00',
      '03-08T23:59:59.999',
      '03-09T00:00',
    ];
    const { textsFor } = await open({
      quotes: quotesOf(
        ...moments.map(text => ({
          text,
          createdAt: new Date(`2026-${text}`).toISOString(),
        })),
      ),
    });
    const days = { from: '2026-03-08', to: '2026-03-08' };
    expect(await textsFor('', { days })).toEqual([moments[2], moments[1]]);
    expect(
      await textsFor('', { days: { ...days, to: '2026-03-09' } }),
    ).toHaveLength(3);
  });
});

test('answers are exact right after a large import, and after its undo', async () => {
  const { search, store } = openSearch({});
  const empty = store.get();
  await search.settled();
  store.set(createNotebook(generateNotebook({ quotes: 3000, seed: 5 })));
  const query = { text: 'la vida' };
  const found = await search.find(query);
  expect(found.quotes.total).toBeGreaterThan(50);
  expect(found).toEqual(naiveSearch(store.get())(query));
  store.set(empty);
  expect((await search.find(query)).quotes.total).toBe(0);
});

test('an abandoned search does not spoil the next', async () => {
  const { search, textsFor } = openSearch({ quotes: quotesOf('sea', 'sky') });
  const typing = new AbortController();
  const abandoned = search.find({ text: 'se' }, typing.signal);
  typing.abort();
  await expect(abandoned).rejects.toBeInstanceOf(Cancelled);
  expect(await textsFor('sk')).toEqual(['sky']);
});

test('showing a quote indexes nothing again, and results carry the new row', () => {
  const [quote] = quotesOf('All is well');
  const notebook = createNotebook({ quotes: [quote] });
  const index = createSearchIndex();
  runAtOnce(index.catchUp(notebook));
  while (index.hasChores()) {
    index.doChore();
  }
  const shown = { ...quote, lastShownAt: NOW };
  runAtOnce(index.catchUp(applyChange(notebook, { quotes: { put: [shown] } })));
  expect(index.hasChores()).toBe(false);
  expect(runAtOnce(index.find({ text: 'well' })).quotes.rows).toEqual([shown]);
});
