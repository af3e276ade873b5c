import { aBook, aCharacter } from '../support/rows';
import { openSearch, quotesOf } from './openSearch';

const quotes = quotesOf(
  'El corazón tiene razones',
  '“Hope” is the thing with feathers',
  'O brave new world',
  'In a word, hope',
  { text: 'A hole\nin the ground', kind: 'verse' },
);
const rows = {
  quotes,
  books: [aBook({ author: 'Miguel de Cervantes' })],
  characters: [aCharacter({ name: 'Sherlock Holmes' })],
};

test.each([
  ['corason', 'corazón'],
  ['hoep', 'hope'],
  ['hoxe', 'hope'],
  ['Servantez', 'Cervantes'],
  ['Sherlok Homes', 'Sherlock Holmes'],
  ['hoxe ground', 'hole ground'],
  ['brave new word', 'brave new world'],
  ['hope', undefined],
  ['xylophone', undefined],
  ['?!', undefined],
  ['', undefined],
])('for %j the nearest spelling is %j', async (text, nearest) => {
  expect(await openSearch(rows).search.suggest({ text })).toBe(nearest);
});

test('a spelling is offered only if it finds something under the filters', async () => {
  const { search } = openSearch(rows);
  expect(await search.suggest({ text: 'hoxe', kind: 'verse' })).toBe('hole');
  expect(await search.suggest({ text: 'hoxe', kind: 'idea' })).toBeUndefined();
});

test('new words are offered, and those of deleted quotes are not', async () => {
  const { search, save } = openSearch(rows);
  await search.settled();
  save({ quotes: { put: quotesOf('Saudade'), remove: [quotes[0].id] } });
  expect(await search.suggest({ text: 'saudadi' })).toBe('saudade');
  expect(await search.suggest({ text: 'corason' })).toBeUndefined();
});
