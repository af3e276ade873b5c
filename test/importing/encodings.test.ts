import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { Refusal } from '../../src/utils/refusal';
import { described, highlight, quotesIn, read, reasonsIn } from './support';

const MULTIBYTE = /jis|gbk|big5|euc|2022/;
const saved = (text, encoding) =>
  (MULTIBYTE.test(encoding) ? createMultibyteEncoder : createSinglebyteEncoder)(
    encoding,
  )(text);
const sheet = text => `Quote;Book\r\n${text};Emma\r\n`;
const textsIn = file => quotesIn(file).map(({ text }) => text);

const SPANISH = '¿Qué es la vida? Una ilusión, y el mayor bien es pequeño';
const PORTUGUESE = 'Não transmiti a ninguém o legado da nossa miséria';
const ENGLISH = 'It’s no use, “I can’t go back”';
const RUSSIAN = 'Все счастливые семьи похожи друг на друга';
const JAPANESE = '吾輩は猫である。名前はまだ無い。';

test.each([
  SPANISH,
  PORTUGUESE,
  ENGLISH,
  '—Sí—¿y tú?… «¡Ñoño!» “Aquí…” 1.º, 2.ª, 5 €, 30 °C, ½',
  'AÇÃO, “IRMÃ”, AMANHÃ… «MAÇÃ», nãããão, à mão, avô, põe',
  '«\u00a0Où est l’été\u00a0» À côté, cœur créée, ÉTÉ\u00a0! L’Haÿ',
  '„Gruß“, ‚süß‘, »Größe«, ›Maß‹, Äpfel – Öl',
  'café',
])('reads %j from Excel on Windows as from UTF-8', text => {
  const file = `Citação;Título;Página\r\n${text};Memórias;12\r\n`;
  expect(described(saved(file, 'windows-1252'))).toEqual(described(file));
  expect(textsIn(saved(sheet(text), 'windows-1252'))).toEqual([
    text.replaceAll('\u00a0', ' '),
  ]);
});

test.each([
  RUSSIAN,
  JAPANESE,
  'ÚŽASNÝ kůň, nížší, PÍŠE',
  'Þýðing, hääyö, hâlâ, người',
])('takes %j for sound text', text => {
  expect(textsIn(sheet(text))).toEqual([text]);
});

test.each([
  ['windows-1251', RUSSIAN],
  ['koi8-r', RUSSIAN],
  ['windows-1253', 'Άνδρα μοι έννεπε, Μούσα'],
  ['windows-1250', 'Ten tylko się dowie, kto cię stracił, było'],
  ['shift_jis', JAPANESE],
  ['euc-jp', JAPANESE],
  ['gbk', '学而时习之，不亦说乎'],
  ['big5', '學而時習之，不亦說乎'],
  ['euc-kr', '나 보기가 역겨워 가실 때에는'],
  ['macintosh', SPANISH],
  ['macintosh', PORTUGUESE],
  ['macintosh', ENGLISH],
])('refuses %s: %s', (encoding, text) => {
  expect(() => read(saved(sheet(text), encoding))).toThrow('errors.encoding');
});

test.each([
  Buffer.from(sheet(SPANISH), 'utf16le'),
  saved(sheet(JAPANESE), 'iso-2022-jp'),
])('refuses an encoding that reads as control codes (%#)', file => {
  expect(() => read(file)).toThrow('errors.controlCodes');
});

describe.each([SPANISH, PORTUGUESE, ENGLISH, RUSSIAN, JAPANESE])(
  'a Kindle file of %j',
  text => {
    const bytes = Buffer.from(`\ufeff${highlight(1, text)}`);

    test('is refused as damaged, whichever byte is', () => {
      bytes.forEach((_, at) => {
        const file = Buffer.from(bytes).fill(0xff, at, at + 1);
        expect(() => read(file)).toThrow('errors.damaged');
      });
    });

    test('gives nothing garbled, wherever it is cut off', () => {
      const texts = [...bytes].flatMap((_, at) => {
        try {
          return textsIn(bytes.subarray(0, at));
        } catch (error) {
          return error instanceof Refusal ? [] : [String(error)];
        }
      });
      expect(
        texts.filter(part => !text.startsWith(part.split('\n')[0])),
      ).toEqual([]);
    });
  },
);

test.each(['El café', 'It’'])(
  'refuses a file cut off in its only accent: %s',
  text => {
    const file = Buffer.from(`Quote\n${text}`).subarray(0, -1);
    expect(() => read(file)).toThrow('errors.damaged');
  },
);

test('a refusal shows a garbled word', () => {
  expect(() => read(sheet('El cafÃ© estÃ¡ listo'))).toThrow(
    expect.objectContaining({ values: { word: 'cafÃ©' } }),
  );
});

test('a UTF-8 row in a Windows-1252 sheet costs only itself', () => {
  const file = Buffer.concat([
    saved(sheet(SPANISH), 'windows-1252'),
    Buffer.from('El café;Emma'),
  ]);
  expect(textsIn(file)).toEqual([SPANISH]);
  expect(reasonsIn(file)).toEqual(['garbled']);
});
