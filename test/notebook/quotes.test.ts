import { charactersLostByMove } from '../../src/notebook/quotes';
import { aBook, aCharacter, aQuote, aTag } from '../support/rows';
import { openNotebook } from './support';

const names = table =>
  table
    .all()
    .map(row => row.name)
    .sort();

test('a verse keeps its lines, and blank fields are left out', async () => {
  const app = await openNotebook();
  await app.saveQuote({
    id: 'q',
    kind: 'verse',
    text: ' Tyger Tyger,\n  burning bright ',
    page: ' ',
  });
  expect(app.get().quotes.get('q')).toMatchObject({
    text: 'Tyger Tyger,\n  burning bright',
    page: undefined,
    favorite: false,
  });
});

test('text is refused when empty or too long, and an emoji counts once', async () => {
  const app = await openNotebook();
  const save = text => app.saveQuote({ id: 'q', kind: 'phrase', text });
  await expect(save(' \n')).rejects.toMatchObject({
    key: 'common.errors.required',
  });
  await expect(save('a'.repeat(5002))).rejects.toMatchObject({
    values: { count: 2, max: 5000 },
  });
  expect(app.get().quotes.size).toBe(0);
  await save('📚'.repeat(5000));
  expect(app.get().quotes.size).toBe(1);
});

test('tags match whatever their case and outer spaces, and go with their last quote', async () => {
  const app = await openNotebook();
  const save = (id, tagNames) =>
    app.saveQuote({ id, kind: 'idea', text: 'x', tagNames });
  await save('a', ['Hope', ' hope ', 'papá']);
  await save('b', ['HOPE', 'papa']);
  expect(names(app.get().tags)).toEqual(['Hope', 'papa', 'papá']);
  await save('a', []);
  expect(names(app.get().tags)).toEqual(['Hope', 'papa']);
  await app.removeQuotes(['b']);
  expect(app.get().tags.size).toBe(0);
});

test('a tag is not renamed to another’s name, but the two can be merged', async () => {
  const [hope, faith] = [aTag(), aTag({ name: 'faith' })];
  const quotes = [
    aQuote({ tagIds: [hope.id, faith.id] }),
    aQuote({ tagIds: [faith.id] }),
  ];
  const app = await openNotebook({ tags: [hope, faith], quotes });
  await expect(
    app.renameTag({ id: faith.id, name: ' HOPE' }),
  ).rejects.toMatchObject({ key: 'common.errors.tagExists' });
  await app.mergeTags({ duplicateId: faith.id, keptId: hope.id });
  expect(
    app
      .get()
      .quotes.all()
      .map(quote => quote.tagIds),
  ).toEqual([[hope.id], [hope.id]]);
  expect(names(app.get().tags)).toEqual(['hope']);
});

test('a move drops only the characters that are not in the new book', async () => {
  const books = [aBook({ seriesName: 'S' }), aBook({ seriesName: 's' })];
  const shared = aCharacter({ bookIds: books.map(book => book.id) });
  const local = aCharacter({ name: 'Ben', bookIds: [books[0].id] });
  const quote = aQuote({
    bookId: books[0].id,
    characterIds: [shared.id, local.id],
  });
  const app = await openNotebook({
    books,
    characters: [shared, local],
    quotes: [quote],
  });
  expect(
    charactersLostByMove(app.get(), quote.characterIds, books[1].id),
  ).toEqual([local]);
  await app.moveQuotes({ ids: [quote.id], bookId: books[1].id });
  expect(app.get().quotes.get(quote.id).characterIds).toEqual([shared.id]);
});

test('an edit is newer than what it replaces, even with the clock set back', async () => {
  const quote = aQuote({ favorite: true, neverShare: true });
  const app = await openNotebook({ quotes: [quote] });
  app.clock.moveBy(-86400000);
  await app.saveQuote({ id: quote.id, kind: 'idea', text: 'Changed' });
  const saved = app.get().quotes.get(quote.id);
  expect(saved.updatedAt > quote.updatedAt).toBe(true);
  expect(saved).toMatchObject({
    favorite: true,
    neverShare: true,
    createdAt: quote.createdAt,
  });
});
