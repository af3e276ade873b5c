import fc from 'fast-check';
import { EMPTY_NOTEBOOK } from '../../src/notebook/notebook';
import {
  highlight,
  imported,
  importInto,
  note,
  quotesIn,
  read,
  reasonsIn,
  record,
} from './support';

const textsAndComments = file =>
  quotesIn(file).map(({ text, comment }) => [text, comment]);

test.each([
  [
    'Highlight on Page 7 | Loc. 1201-2 | Added on Monday, 3 December 12 19:42:30 Greenwich Mean Time',
    '7',
    1201,
    '2012-12-03T19:42:30',
  ],
  [
    'Your Highlight on page ix-x | Added on Tuesday, April 24, 2012, 12:13 AM',
    'ix-x',
    undefined,
    '2012-04-24T00:13:00',
  ],
  [
    'Mi subrayado en la página 12-13 | Pos. 1.881 a 1.882 | Añadido el martes 5 de noviembre de 2019 6:02:03 p. m.',
    '12-13',
    1881,
    '2019-11-05T18:02:03',
  ],
  [
    "Votre surlignement à l'emplacement 122-123 | Ajouté le mardi 1 juillet 2025 14:06:49",
    undefined,
    122,
    '2025-07-01T14:06:49',
  ],
  [
    'La tua evidenziazione a pagina 4 | posizione 50-51 | Aggiunto in data martedì 2 giugno 2020 08:00:00',
    '4',
    50,
    '2020-06-02T08:00:00',
  ],
  [
    'Je markering op pagina 9 | locatie 77-78 | Toegevoegd op zondag 3 maart 2024 10:00:00',
    '9',
    77,
    '2024-03-03T10:00:00',
  ],
  [
    '您在第 15 页（位置 #220-221）的标注 | 添加于 2023年2月9日星期四 下午6:35:21',
    '15',
    220,
    '2023-02-09T18:35:21',
  ],
  [
    '27ページ|位置No. 308-309のハイライト |作成日: 2021年12月29日水曜日 16:24:54',
    '27',
    308,
    '2021-12-29T16:24:54',
  ],
  [
    'Korostuksesi sivulla 5 | Lisätty maanantaina',
    undefined,
    undefined,
    undefined,
  ],
])('reads "%s"', (details, page, location, date) => {
  expect(read(record(details, 'Words')).books[0].quotes).toEqual([
    { text: 'Words', page, location, date },
  ]);
});

test.each([
  [
    'Walden (Annotated) (Thoreau (1817-1862))',
    'Walden (Annotated)',
    'Thoreau (1817-1862)',
  ],
  [
    'Manifesto (Marx, Karl;Engels, Friedrich)',
    'Manifesto',
    'Karl Marx, Friedrich Engels',
  ],
  ['Smile :)', 'Smile :)', undefined],
  ['scan (Unknown)', 'scan', undefined],
])('reads the title line "%s"', (line, title, author) => {
  const [book] = read(highlight(1, 'Words', line)).books;
  expect([book.title, book.author]).toEqual([title, author]);
});

test('a record reads the same whatever came before it', () => {
  const number = fc.constantFrom(
    '7',
    '12-13',
    '1201-2',
    '1.881 a 1.882',
    '1 881',
    'xiv',
  );
  const details = fc
    .tuple(
      fc.constantFrom(
        'Your Highlight on page',
        'Tu subrayado en la posición',
        'Loc.',
      ),
      number,
      fc.option(number.map(range => `| Location ${range}`)),
      fc.constantFrom('| Added on 4 March 2024 10:05:00', '| 5 May 2021', ''),
    )
    .map(parts => parts.filter(Boolean).join(' '));
  fc.assert(
    fc.property(fc.array(details, { maxLength: 20 }), lines => {
      const first = highlight(1, 'First');
      const records = lines.map((line, index) =>
        record(line, '- page 1 of 2', `Book ${index}`),
      );
      expect(read(first + records.join('')).books.slice(1)).toEqual(
        records.flatMap(alone => read(first + alone).books.slice(1)),
      );
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('details full of numbers hold nothing up', () => {
  const file =
    highlight(`${'1 '.repeat(40)}x`, 'first') +
    highlight(`${'111 '.repeat(80)}y`, 'second');
  expect(quotesIn(file)).toHaveLength(2);
});

test('drops a leftover only where a highlight of its book covers it', () => {
  const file = [
    highlight('10-12', 'a good fortune must be'),
    highlight('11-11', 'good fortune'),
    highlight('10-12', 'a good fortune must be'),
    highlight('12-13', 'must be in want'),
    highlight('90-90', 'good fortune'),
    highlight('11-11', 'fortune must', 'Persuasion'),
  ].join('');
  expect(quotesIn(file).map(({ text }) => text)).toEqual([
    'a good fortune must be',
    'must be in want',
    'good fortune',
    'fortune must',
  ]);
  expect(reasonsIn(file)).toEqual(['leftover', 'leftover']);
});

test('gives each last draft to the highlight that ends or holds it', () => {
  const file = [
    note(14, 'dra'),
    highlight('10-14', 'first'),
    highlight('14-15', 'second'),
    note(14, 'draft done'),
    note(11, 'early'),
  ].join('');
  expect(textsAndComments(file)).toEqual([
    ['first', 'early\n\ndraft done'],
    ['second', undefined],
  ]);
});

test('keeps the notes of one PDF page apart', () => {
  const onPage = (type, minute, text) =>
    record(
      `Your ${type} on page 4 | Added on Monday, 4 March 2024 10:${minute}:00`,
      text,
    );
  const file = [
    onPage('Note', 10, 'yes'),
    onPage('Highlight', 10, 'first'),
    onPage('Note', 20, 'no'),
    onPage('Highlight', 20, 'second'),
  ].join('');
  expect(textsAndComments(file)).toEqual([
    ['first', 'yes'],
    ['second', 'no'],
  ]);
});

test('keeps a note with no highlight as an idea that no link shows', () => {
  expect(imported(note(5, 'Ask my doctor')).quotes.all()).toMatchObject([
    { text: 'Ask my doctor', kind: 'idea', neverShare: true },
  ]);
});

test('counts what the clipping limit cost, and keeps what came before its notice', () => {
  const file = [
    highlight(1, 'Half of it <Has alcanzado el límite de recortes>'),
    highlight(2, ' <このアイテムのクリップの上限に達しました>'),
    highlight(3, '<a href="x" class="y">'),
    highlight(4, 'a ========== b'),
  ].join('');
  expect(importInto(EMPTY_NOTEBOOK, file).plan.lostToLimit).toBe(2);
  expect(quotesIn(file).map(({ text }) => text)).toEqual([
    'Half of it',
    '<a href="x" class="y">',
    'a ========== b',
  ]);
});

test('a bad record costs only itself', () => {
  const file = `torn off\n==========\n${highlight(1, 'ma\ufffdana')}${highlight(
    5,
    'así será',
  )}`;
  expect(reasonsIn(file)).toEqual(['unreadable', 'garbled']);
  expect(textsAndComments(file)).toEqual([['así será', undefined]]);
});

test.each([
  ['It was a dark night. ', /night\.$/],
  ['吾輩は猫である。', /。$/],
  ['and on ', /(and|on)$/],
  ['😀', /😀$/],
])('splits a long highlight of %j and loses nothing', (piece, ending) => {
  const text = piece.repeat(5001).trim();
  const parts = quotesIn(highlight('1-99', text) + note(99, 'Long'));
  expect(
    parts.every(
      part => [...part.text].length <= 5000 && ending.test(part.text),
    ),
  ).toBe(true);
  expect(
    parts.map(part => part.text).join(piece.endsWith(' ') ? ' ' : ''),
  ).toBe(text);
  expect(parts.filter(part => part.comment)).toEqual([parts[0]]);
});

test('a notebook takes no page or type from a chapter, and no far note as a comment', () => {
  const entry = (heading, text) =>
    `<div class="noteHeading">${heading}</div><div class="noteText">\n  ${text}\n</div>`;
  const file = `<html><div class="bookTitle">Rimas</div>
    ${entry(
      'Subrayado (<span>rosa</span>) - Nota a la página 3 > Posición 10',
      'Poesía<br>eres <i>tú</i>',
    )}
    ${entry('Nota - Posición 11', 'Rima XXI')}
    ${entry(
      'Nota - Página 80 · Posición 900',
      'Releer',
    )}<p>Sent from an app</p></html>`;
  expect(quotesIn(file)).toEqual([
    { text: 'Poesía\neres tú', kind: 'verse', comment: 'Rima XXI' },
    { text: 'Releer', kind: 'idea', page: '80' },
  ]);
});
