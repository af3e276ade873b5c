import { readableAuthors } from '../../src/notebook/capture/authors';
import { findMatchingBook } from '../../src/notebook/capture/findMatchingBook';
import { createNotebook } from '../../src/notebook/notebook';
import { aBook } from '../support/rows';

const dream = aBook({
  title: 'La vida es sueño',
  author: 'Pedro Calderón de la Barca',
});
const blake = aBook({ title: 'Poems', author: 'William Blake' });
const keats = aBook({ title: 'Poems', author: 'John Keats' });
const notebook = createNotebook({ books: [dream, blake, keats] });

test.each([
  ['LA VIDA ES SUENO ', 'Calderon de la Barca, Pedro', dream],
  ['La vida es sueño.', 'P. Calderón', dream],
  ['La vida es sueño', undefined, dream],
  ['La vida es sueño', 'Lope de Vega', undefined],
  ['Poems', 'Keats, John', keats],
  ['Poems', 'William Wordsworth', undefined],
  ['Poems', undefined, undefined],
])('matches %s by %s', (title, author, book) => {
  expect(findMatchingBook(notebook, { title, author })).toBe(book);
});

test.each([
  ['Doyle, Arthur Conan', 'Arthur Conan Doyle'],
  ['Pérez Galdós, Benito', 'Benito Pérez Galdós'],
  ['Marx, Karl;Engels, Friedrich', 'Karl Marx, Friedrich Engels'],
  ['Karl Marx, Friedrich Engels', 'Karl Marx, Friedrich Engels'],
  ['Horatio Alger, Jr.', 'Horatio Alger, Jr.'],
  ['Unknown', undefined],
])('writes %s as %s', (listed, readable) => {
  expect(readableAuthors(listed)).toBe(readable);
});
