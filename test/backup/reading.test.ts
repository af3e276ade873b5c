import fc from 'fast-check';
import { translateMessage, translator } from '../../src/i18n';
import { BACKUP_LIMITS } from '../../src/notebook/backup/backup';
import {
  createJsonSplitter,
  parseBytes,
} from '../../src/notebook/backup/jsonSplitter';
import { isBackupFile, readBackup } from '../../src/services/backup/readBackup';
import { Refusal } from '../../src/utils/refusal';
import { aBook, aList, aQuote, NOW } from '../support/rows';
import { aFile, aJpeg, aLiveLink, picked, startPhone } from './phone';

const book = aBook({ title: 'Cien años 😀 本' });
const quote = aQuote({ bookId: book.id, page: '12', text: 'a\\"],[{ à' });
const cover = aJpeg(200);
const covers = [{ bookId: book.id, content: cover }];
const file = aFile({ books: [book], quotes: [quote], covers });
const json = JSON.stringify(file);
const withQuote = fields => ({ ...file, quotes: [{ ...quote, ...fields }] });
const withCover = content => ({
  ...file,
  covers: [{ bookId: book.id, content }],
});
const reversed = object => Object.fromEntries(Object.entries(object).reverse());

test.each([
  ['in raw UTF-8', json],
  ['with a byte order mark', `\ufeff${json}`],
  [
    'pretty-printed on Windows',
    JSON.stringify(file, null, '\t').replace(/\n/g, '\r\n'),
  ],
  ['reordered', reversed(file)],
  [
    'with nulls',
    {
      ...withQuote({ comment: null, tagIds: null, favorite: null }),
      lists: null,
      settings: null,
    },
  ],
  [
    'with unknown fields',
    { ...withQuote({ color: 'red' }), extra: [{ a: [1] }] },
  ],
  [
    'with other spellings of values',
    withQuote({
      id: quote.id.toUpperCase(),
      page: 12,
      updatedAt: '2026-03-10T06:00:00-03:00',
    }),
  ],
  ['with wrapped base64', withCover(cover.replace(/.{76}/g, '$&\n'))],
])(
  'a backup %s is recognised and gives the same notebook',
  async (_, content) => {
    expect(await isBackupFile(picked(content))).toBe(true);
    const phone = await startPhone();
    await phone.restore(content, 'replace');
    const { books, quotes } = await phone.content();
    expect({ books, quotes }).toEqual({
      books: [{ ...book, cover }],
      quotes: [quote],
    });
  },
);

test('no path in a file is trusted', async () => {
  const phone = await startPhone();
  const books = [
    {
      ...book,
      coverLocalPath: '../notebook/1.json',
      coverUrl: 'file:///notebook/1.json',
    },
  ];
  await phone.restore(aFile({ books }), 'replace');
  expect(phone.store.get().books.all()).toEqual([book]);
});

test('a link with no secret comes back as a draft with a new address', async () => {
  const phone = await startPhone();
  const link = aLiveLink({ secret: undefined, revision: undefined });
  await phone.restore(aFile({ shareLinks: [link] }), 'replace');
  const arrived = phone.store.get().shareLinks.get(link.id);
  expect(arrived.status).toBe('draft');
  expect(arrived.slug).not.toBe(link.slug);
});

test.each([
  '',
  'Emma (Jane Austen)\n- Your Highlight',
  '[{"version":1}]',
  '{"title":"Emma","version":"1.0.0","entries":[{"quotes":[],"books":[]}]}',
  '{"version":"1.0.0","documents":[]}',
])('%j is neither taken for a backup nor read as one', async content => {
  expect(await isBackupFile(picked(content))).toBe(false);
  await expect(readBackup(picked(content))).rejects.toThrow(
    'backup.errors.notABackup',
  );
});

test.each([
  ['newer version', reversed({ ...withQuote({ kind: 'song' }), version: 2 })],
  ['cut short', json.slice(0, -30)],
  ['isn’t valid JSON', json.replace('"kind":', '"kind"')],
  ['isn’t valid JSON', json + json],
  ['save it as UTF-8', Buffer.from(json.replace('😀 本', ''), 'latin1')],
  ['save it as UTF-8', Buffer.from(`\ufeff${json}`, 'utf16le')],
  ['isn’t a Frasario backup', `{"books":${'['.repeat(100000)}`],
  ['over the limit of 16 MB', `{"books":["${'a'.repeat(17e6)}"]}`],
  ['“quotes” part', { ...file, quotes: {} }],
  ['“settings” part', { ...file, settings: { reminderTime: '25:00' } }],
  ['Quote 1 in this backup can’t be read: its “id”', withQuote({ id: '../1' })],
  ['its “text”', withQuote({ text: 'a'.repeat(5001) })],
  ['its “text”', withQuote({ text: ' ' })],
  ['its “kind”', withQuote({ kind: 'song' })],
  ['its “updatedAt”', withQuote({ updatedAt: NOW.replace('-03-', '-13-') })],
  ['its “rating”', { ...file, books: [{ ...book, rating: 6 }] }],
  ['its “stopAt”', aFile({ shareLinks: [aLiveLink({ stopAt: { page: 3 } })] })],
  [
    'its “expiresOn”',
    aFile({ shareLinks: [aLiveLink({ expiresOn: '2030-02-30' })] }),
  ],
  ['Cover 1 ', withCover(btoa('<script>'))],
  ['Cover 1 ', withCover('/9j/*')],
  ['Quote 2 in this backup repeats', { ...file, quotes: [quote, quote] }],
  ['points, in “bookId”', { ...file, books: [] }],
  ['points, in “tagIds”', withQuote({ tagIds: [book.id] })],
  [
    'List 1 in this backup points',
    aFile({ lists: [aList({ bookIds: [book.id] })] }),
  ],
])(
  'a bad file is refused with words that name the cause: %s',
  async (words, content) => {
    const refusal = await readBackup(picked(content)).catch(error => error);
    expect(refusal).toBeInstanceOf(Refusal);
    expect(translateMessage(translator('en'), refusal)).toContain(words);
    for (const language of ['es', 'pt']) {
      expect(translateMessage(translator(language), refusal)).not.toMatch(
        /[{$]|backup\.\w/,
      );
    }
  },
);

test('a file past the limit is refused unread', async () => {
  const read = jest.fn();
  await expect(
    readBackup({ size: BACKUP_LIMITS.file + 1, read }),
  ).rejects.toThrow('backup.errors.tooLarge');
  expect(read).not.toHaveBeenCalled();
});

test('a file cut at any byte is refused as cut short', async () => {
  const bytes = Buffer.from(json);
  for (let length = 1; length < bytes.length; length++) {
    await expect(readBackup(picked(bytes.subarray(0, length)))).rejects.toThrow(
      'backup.errors.cutShort',
    );
  }
});

test('reading in parts agrees with JSON.parse, on sound and on spoiled text', () => {
  function inParts(text, partSize) {
    const items = [];
    const { push, end } = createJsonSplitter(item =>
      items.push([item.section, parseBytes(item.bytes)]),
    );
    const bytes = Buffer.from(text).toString('latin1');
    for (let start = 0; start < bytes.length; start += partSize) {
      push(bytes.slice(start, start + partSize));
    }
    const outline = end();
    items.forEach(([section, item]) =>
      outline[JSON.parse(`"${section}"`)].push(item),
    );
    return outline;
  }
  const outcome = parse => {
    try {
      return JSON.stringify(parse());
    } catch {
      return 'refused';
    }
  };
  const mark = fc.constantFrom(...'"\\[]{},: ');
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: fc.oneof(mark, fc.constantFrom('à', '本')) }),
  );
  fc.assert(
    fc.property(
      fc.record({ a: fc.array(value), b: value, c: fc.array(value) }),
      fc.integer({ min: 1, max: 30 }),
      fc.option(mark, { freq: 2, nil: '' }),
      fc.nat(),
      (object, partSize, stray, place) => {
        const sound = JSON.stringify(object, null, place % 2);
        const at = 1 + (place % sound.length);
        const text = sound.slice(0, at) + stray + sound.slice(at);
        expect(outcome(() => inParts(text, partSize))).toBe(
          outcome(() => JSON.parse(text)),
        );
      },
    ),
    { seed: 2, numRuns: 1500 },
  );
});
