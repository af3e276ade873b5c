import fc from 'fast-check';
import {
  CARD_STYLES,
  GRIDS,
  layOutCards,
} from '../../src/notebook/cards/cards';
import { SMALLEST_SIZE } from '../../src/notebook/cards/fit';
import { wellFormed } from '../../src/utils/excerpt';
import { ODD_SCRIPTS, prose, STANZA } from './samples';

const BOOK = { title: 'Moby-Dick', author: 'Herman Melville' };
const textsOf = block => block.lines.map(line => line.text);
const ink = text =>
  wellFormed(text)
    .replace(/[\s\p{Cc}]/gu, '')
    .normalize();

describe.each(CARD_STYLES)('the %s style', style => {
  const cardsOf = (text, kind = 'phrase') =>
    layOutCards({ text, kind }, BOOK, style);

  test('sets a longer quote in smaller type, and continues at about 1,000 characters', () => {
    const sizes = [4, 40, 150, 400, 900].map(length => {
      const cards = cardsOf(prose(length));
      expect(cards.map(card => card.folio)).toEqual([undefined]);
      return cards[0].quote.size;
    });
    expect(sizes).toEqual([...new Set(sizes)].sort((a, b) => b - a));
    expect(cardsOf(prose(1250)).map(card => card.folio)).toEqual([
      '1 / 2',
      '2 / 2',
    ]);
  });

  test('keeps a long word whole', () => {
    const word = 'Anticonstitucionalissimamente';
    expect(textsOf(cardsOf(word)[0].quote)).toEqual([word]);
  });

  test('keeps the lines of a verse, and turns the card between stanzas', () => {
    const cards = cardsOf(Array(9).fill(STANZA).join('\n\n'), 'verse');
    expect(cards.length).toBeGreaterThan(1);
    for (const { quote } of cards) {
      expect(textsOf(quote).join('\n').replaceAll(STANZA, '').trim()).toBe('');
    }
  });

  test('loses no text and keeps every line inside its card', () => {
    const awkward = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 6 }),
      fc.constantFrom(
        ' ',
        '\n',
        '\r\n\r\n',
        '\n    ',
        '\t',
        '\0',
        '\ud83d',
        '—',
      ),
      fc.constantFrom(
        'W'.repeat(90),
        '😀'.repeat(40),
        ODD_SCRIPTS,
        STANZA,
        prose(300),
      ),
    );
    const upTo = length =>
      fc
        .array(awkward, { maxLength: 40, size: 'max' })
        .map(parts => [...parts.join('')].slice(0, length).join(''));
    fc.assert(
      fc.property(
        upTo(5000),
        fc.constantFrom('verse', 'dialogue'),
        upTo(300),
        upTo(1000),
        (text, kind, title, author) => {
          const cards = layOutCards({ text, kind }, { title, author }, style);
          expect(ink(cards.flatMap(card => textsOf(card.quote)).join(''))).toBe(
            ink(text),
          );
          expect(ink(textsOf(cards[0].title).join(''))).toBe(ink(title));
          for (const card of cards) {
            const blocks = [card.quote, card.title, card.author];
            const tooWide = blocks.flatMap(({ lines, width }) =>
              lines.filter(line => line.width > width + 0.01),
            );
            expect(tooWide).toEqual([]);
            expect(
              blocks.reduce((sum, block) => sum + block.height, 0),
            ).toBeLessThan(GRIDS[style].room + 0.01);
            expect(card.quote.size).toBeGreaterThanOrEqual(SMALLEST_SIZE);
          }
        },
      ),
      { seed: 1851, numRuns: 100 },
    );
  });
});

test('follows the direction and the breaks of other scripts', () => {
  const [{ quote }] = layOutCards(
    { text: ODD_SCRIPTS, kind: 'phrase' },
    undefined,
    'page',
  );
  for (const { text, rightToLeft } of quote.lines) {
    expect(rightToLeft).toBe(/[\u0590-\u06ff]/.test(text));
    expect(text).not.toMatch(/^[。」]|「$/);
    expect(text).toBe(wellFormed(text));
  }
  expect(textsOf(quote).join('\n')).toContain('👩‍👩‍👧');
});
