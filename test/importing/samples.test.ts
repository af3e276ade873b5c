import { spawnSync } from 'node:child_process';
import Papa from 'papaparse';
import { described, read, sample, samplePath, SAMPLES } from './support';

const byText = (a, b) => ((a.title ?? a.text) < (b.title ?? b.text) ? -1 : 1);

/** Only the fields that the expected result names, with null for one that is absent. */
function shapedLike(expected, actual) {
  if (Array.isArray(expected) && typeof expected[0] === 'object') {
    return actual
      .sort(byText)
      .map((item, index) => shapedLike(expected.sort(byText)[index], item));
  }
  return expected?.title || expected?.text
    ? Object.fromEntries(
        Object.keys(expected).map(key => [
          key,
          shapedLike(expected[key], actual[key]),
        ]),
      )
    : actual ?? null;
}

const withoutMark = text => text.replace(/^\ufeff/, '');
const utf16 = text => Buffer.from(`\ufeff${withoutMark(text)}`, 'utf16le');

const EDITORS = {
  'LF line ends': text => text.replace(/\r\n/g, '\n'),
  'CRLF line ends': text => text.replace(/\r?\n/g, '\r\n'),
  'CR line ends': text => text.replace(/\r?\n/g, '\r'),
  'a byte-order mark': text => `\ufeff${text}`,
  'no last line end': text => text.trimEnd(),
  'blank lines around it': text => `\n \n${withoutMark(text)}\n\n \n`,
  'separate accents': text => text.normalize('NFD'),
  'no-break spaces': text => text.replace(/(single|mass|Quijote) /, '$1\u00a0'),
  'a code fence': text => `\`\`\`text\n${text}\n\`\`\`\n`,
  'UTF-16 LE': utf16,
  'UTF-16 BE': text => utf16(text).swap16(),
};

const SPREADSHEETS = {
  commas: rows => Papa.unparse(rows),
  semicolons: rows => Papa.unparse(rows, { delimiter: ';' }),
  tabs: rows => Papa.unparse(rows, { delimiter: '\t' }),
  'a space after each comma': rows =>
    Papa.unparse(rows, { delimiter: ', ', quotes: cell => cell.includes(',') }),
  'every cell quoted': rows => Papa.unparse(rows, { quotes: true }),
  'a separator line': rows => `sep=,\n${Papa.unparse(rows)}`,
  'a title above': rows =>
    Papa.unparse([['Quotes'], [], ['Date', '2024-01-01'], ...rows]),
  'reversed columns': rows => Papa.unparse(rows.map(row => [...row].reverse())),
  'an empty last column': rows => Papa.unparse(rows.map(row => [...row, ''])),
  'a shouted header': ([header, ...rows]) =>
    Papa.unparse([header.map(name => `${name.toUpperCase()} `), ...rows]),
  'empty rows': rows =>
    Papa.unparse(
      rows.flatMap(row => [row, row.map(() => ''), row.map(() => '-')]),
    ),
  'a total below': rows => Papa.unparse([...rows, ['Total', '', '700']]),
};

describe.each(Object.entries(SAMPLES))('%s', (name, format) => {
  const text = sample(name);

  test('gives its expected result', () => {
    const { books } = JSON.parse(sample(name.replace(/\w+$/, 'expected.json')));
    const result = described(text);
    expect(result.format).toBe(format);
    expect(shapedLike(books, result.books)).toEqual(books);
  });

  test.each(Object.entries(EDITORS))('reads the same with %s', (_, save) => {
    expect(described(save(text))).toEqual(described(text));
  });
});

describe.each(Object.keys(SAMPLES).filter(name => name.endsWith('.csv')))(
  '%s from a spreadsheet',
  name => {
    const rows = Papa.parse(sample(name), { skipEmptyLines: true }).data.filter(
      row => row.filter(Boolean).length > 1,
    );

    test.each(Object.entries(SPREADSHEETS))(
      'reads the same with %s',
      (_, save) => {
        expect(described(save(rows))).toEqual(described(sample(name)));
      },
    );
  },
);

test.each([
  ['workbook', 'PK\x03\x04\x14\0'],
  ['unknownKind', Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
  ['unknownKind', 'Groceries\n==========\n- 2 eggs\n- milk\nText\n'],
  ['unknownKind', '{"name": "frasario"}'],
  ['noQuoteColumn', 'Book,What it says\nEmma,All is well'],
  ['brokenJson', sample('koreader.json').slice(0, 300)],
  ['empty', ''],
  ['empty', 'Quote,Book\n'],
])('refuses with the cause "%s" (%#)', (cause, file) => {
  expect(() => read(file)).toThrow(`importing.errors.${cause}`);
});

test('the command prints a result, or a refusal with status 1', () => {
  const preview = name =>
    spawnSync(
      'npm',
      ['run', '--silent', 'import:preview', '--', samplePath(name)],
      { encoding: 'utf8' },
    );
  const { format, books, skipped } = described(sample('readwise.csv'));
  expect(JSON.parse(preview('readwise.csv').stdout)).toEqual({
    format,
    books,
    skipped,
  });
  expect(preview('readwise.expected.json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('kind of file'),
  });
});
