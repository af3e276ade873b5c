import fc from 'fast-check';
import { v4 as uuid } from 'uuid';
import { expectRulesHold } from '../support/invariants';
import { aBook, aCharacter, aList, aQuote, aTag, NOW } from '../support/rows';
import { aFile, aJpeg, aLiveLink, startPhone } from './phone';

const EARLIER = '2025-01-01T00:00:00.000Z';
const LATER = '2026-06-01T00:00:00.000Z';

async function merged(ours, theirs) {
  const phone = await startPhone();
  await phone.add(ours);
  return (await phone.restore(aFile(theirs), 'merge')).after;
}

test('the newer row wins, and the phone’s wins a tie', async () => {
  const ours = [EARLIER, NOW, LATER].map(updatedAt =>
    aQuote({ text: 'ours', updatedAt }),
  );
  const theirs = ours.map(({ id }) => aQuote({ id, text: 'theirs' }));
  const { quotes } = await merged(
    { quotes: [...ours, aQuote()] },
    { quotes: [...theirs, aQuote()] },
  );
  expect(ours.map(({ id }) => quotes.get(id).text)).toEqual([
    'theirs',
    'ours',
    'ours',
  ]);
  expect(quotes.size).toBe(5);
});

test('tags of one name become one, and links follow without widening', async () => {
  const [ours, theirs, gone] = [aTag(), aTag({ name: ' HOPE ' }), uuid()];
  const shareLinks = [[theirs.id], [gone], []].map(tagIds =>
    aLiveLink({ tagIds }),
  );
  const after = await merged(
    { tags: [ours], quotes: [aQuote({ tagIds: [ours.id] })] },
    { tags: [theirs], quotes: [aQuote({ tagIds: [theirs.id] })], shareLinks },
  );
  expect(after.tags.all()).toEqual([ours]);
  expect(after.quotes.all().map(quote => quote.tagIds)).toEqual([
    [ours.id],
    [ours.id],
  ]);
  expect(shareLinks.map(({ id }) => after.shareLinks.get(id).tagIds)).toEqual([
    [ours.id],
    [gone],
    [],
  ]);
});

test('lists keep the books of both; the phone’s names, links and settings win', async () => {
  const [a, b, c] = [aBook(), aBook(), aBook()];
  const list = aList({ bookIds: [b.id, a.id] });
  const link = aLiveLink();
  const phone = await startPhone();
  await phone.add({ books: [a, b], lists: [list], shareLinks: [link] });
  const settings = phone.settings.get();
  const { after } = await phone.restore(
    aFile({
      books: [a, c],
      lists: [{ ...list, name: 'Other', bookIds: [c.id, a.id] }],
      shareLinks: [{ ...link, showComments: true }],
    }),
    'merge',
  );
  expect(after.lists.all()).toEqual([{ ...list, bookIds: [b.id, a.id, c.id] }]);
  expect(after.shareLinks.all()).toEqual([link]);
  expect(phone.settings.get()).toBe(settings);
});

test('a quote whose book was lost to damage gets it back', async () => {
  const [book, quote] = [aBook(), aQuote()];
  const { quotes } = await merged(
    { quotes: [quote] },
    { books: [book], quotes: [{ ...quote, bookId: book.id }] },
  );
  expect(quotes.get(quote.id).bookId).toBe(book.id);
});

test('a newer book with the same cover keeps the file that the phone has', async () => {
  const book = aBook({
    coverUrl: 'https://covers.openlibrary.org/b/id/1-L.jpg',
    coverLocalPath: 'covers/a.jpg',
  });
  const edited = { ...book, title: 'Persuasion', updatedAt: LATER };
  const { books } = await merged({ books: [book] }, { books: [edited] });
  expect(books.all()).toEqual([edited]);
});

test('a quote saved between the plan and its commit stays', async () => {
  const phone = await startPhone();
  const plan = await phone.plan(aFile({ quotes: [aQuote()] }), 'merge');
  await phone.add({ quotes: [aQuote()] });
  expect((await plan.commit()).after.quotes.size).toBe(2);
});

/** Files over one small set of ids, so that any two of them disagree about most rows. */
function arbitraryFile() {
  const [books, quotes, characters, tags, lists, links] = [
    4, 6, 3, 4, 2, 2,
  ].map(length =>
    Array.from(
      { length },
      (_, index) => `00000000-0000-4000-8000-00000000000${index}`,
    ),
  );
  const updatedAt = fc.constantFrom(EARLIER, NOW, LATER);
  const rows = (ids, make, fields) =>
    fc.tuple(
      ...ids.map(id =>
        fc.record(fields).map(chosen => make({ id, ...chosen })),
      ),
    );
  return fc
    .tuple(
      ...[books, quotes, characters, tags, lists, links].map(ids =>
        fc.subarray(ids),
      ),
    )
    .chain(([bookIds, quoteIds, characterIds, tagIds, listIds, linkIds]) =>
      fc.record({
        books: rows(bookIds, aBook, {
          updatedAt,
          seriesName: fc.constantFrom(undefined, 'S', 's', 'T'),
        }),
        quotes: rows(quoteIds, aQuote, {
          updatedAt,
          text: fc.constantFrom('one', 'two', 'three'),
          neverShare: fc.boolean(),
          bookId: fc.constantFrom(...bookIds, undefined),
          tagIds: fc.subarray(tagIds),
          characterIds: fc.subarray(characterIds),
        }),
        characters: rows(characterIds, aCharacter, {
          updatedAt,
          bookIds: fc.shuffledSubarray(bookIds),
        }),
        tags: rows(tagIds, aTag, {
          name: fc.constantFrom('hope', 'Hope', 'sea', 'time'),
        }),
        lists: rows(listIds, aList, { bookIds: fc.shuffledSubarray(bookIds) }),
        shareLinks: rows(linkIds, aLiveLink, { tagIds: fc.subarray(tags) }),
        imports: rows(['emma'], row => row, {
          quoteFingerprints: fc.subarray(['a', 'b', 'c']),
        }),
        covers: fc
          .subarray(bookIds)
          .map(ids => ids.map(bookId => ({ bookId, content: aJpeg() }))),
      }),
    )
    .map(aFile);
}

const tagNames = (notebook, quote) =>
  notebook.tags.getMany(quote.tagIds).map(tag => tag.name.toLowerCase());

test('any two notebooks merge with the rules intact and nothing lost, and merging twice changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(
      arbitraryFile(),
      arbitraryFile(),
      async (ourFile, theirFile) => {
        const [phone, other] = [await startPhone(), await startPhone()];
        const { after: ours } = await phone.restore(ourFile, 'replace');
        const { after: theirs } = await other.restore(theirFile, 'replace');
        const backup = await other.exported();
        const { after } = await phone.restore(backup, 'merge');

        [ours, after].forEach(expectRulesHold);
        for (const side of [ours, theirs]) {
          for (const name of ['books', 'quotes', 'characters', 'shareLinks']) {
            expect(
              side[name].all().filter(({ id }) => !after[name].has(id)),
            ).toEqual([]);
          }
          for (const [name, field] of [
            ['lists', 'bookIds'],
            ['imports', 'quoteFingerprints'],
          ]) {
            for (const row of side[name].all()) {
              expect(after[name].get(row.id)[field]).toEqual(
                expect.arrayContaining(row[field]),
              );
            }
          }
        }
        for (const quote of after.quotes.all()) {
          const [own, their] = [ours, theirs].map(side =>
            side.quotes.get(quote.id),
          );
          const winner = !own || their?.updatedAt > own.updatedAt ? their : own;
          expect(quote).toMatchObject({
            text: winner.text,
            neverShare: winner.neverShare,
          });
          const names = winner.tagIds.map(id =>
            (ours.tags.get(id) ?? theirs.tags.get(id)).name.toLowerCase(),
          );
          expect(new Set(tagNames(after, quote))).toEqual(new Set(names));
        }
        expect(after.shareLinks.all().filter(link => !link.tagIds)).toEqual([]);

        const paths = phone.documents.paths();
        expect((await phone.restore(backup, 'merge')).after).toBe(after);
        expect(phone.documents.paths()).toEqual(paths);

        await other.restore(await phone.exported(), 'replace');
        expect(await other.content()).toEqual(await phone.content());
      },
    ),
    { seed: 4, numRuns: 150 },
  );
});
