import fc from 'fast-check';
import { marksIn, snippetOf } from '../../src/notebook/search/marks';
import { fold } from '../../src/utils/fold';
import { awkwardText } from './awkwardText';

const show = ({ text, marks }) =>
  marks.reduceRight(
    (shown, { start, end }) =>
      `${shown.slice(0, start)}[${shown.slice(start, end)}]${shown.slice(end)}`,
    text,
  );
const marked = ({ text, marks }) =>
  marks.map(({ start, end }) => text.slice(start, end));

test.each([
  ['razon', 'Co[razón] y [RAZÓN]'],
  ['cafe', 'e\u0301l [cafe\u0301] solo'],
  ['sse', 'Maß und Stra[ße]'],
  ['stan', 'İİ İ[stan]bul'],
  ['οδος', 'Η [ΟΔΟΣ] μου'],
  ['in', 'a [ﬁn]e day'],
  ['明月', '床前[明月]光'],
  ['사랑하', '나는 [사랑한]다'],
  ['moon', '👩🏽‍🚀 [moon]'],
  ['🚀', 'go [👩🏽‍🚀]!'],
  ['well all', '[All] dwell [well]'],
  ["don't I", '[I] [don’t] mind'],
  ['zebra', 'no match'],
  [' ', 'no text'],
])('%j is marked as in %j', (typed, shown) => {
  const text = shown.replace(/[[\]]/g, '');
  expect(show({ text, marks: marksIn(text, typed) })).toBe(shown);
});

test.each([
  ['Near the sea', 'Near the [sea]'],
  ['It was many and many a year ago by the sea', '…ago by the [sea]'],
  ['a\nb\nc\nd sea', '…c\nd [sea]'],
  [`${'👩🏽‍🚀'.repeat(20)}sea`, `…${'👩🏽‍🚀'.repeat(14)}[sea]`],
  [
    'Nothing of the kind is in this text',
    'Nothing of the kind is in this text',
  ],
])('the snippet of %j is %j', (text, shown) => {
  expect(show(snippetOf(text, 'sea', 14))).toBe(shown);
});

test('any part of any text is marked where it stands, in whole characters', () => {
  fc.assert(
    fc.property(
      awkwardText(30),
      awkwardText(4),
      awkwardText(9),
      (before, typed, after) => {
        const text = before + typed + after;
        const phrase = fold(typed).trim();
        const marks = marksIn(text, typed);
        expect(fold(text)).toBe(fold(before) + fold(typed) + fold(after));
        expect(marks.length > 0).toBe(phrase !== '');
        marks.forEach(({ start, end }, at) => {
          expect(start).toBeGreaterThan(marks[at - 1]?.end ?? -1);
          expect(fold(text.slice(start, end))).toContain(phrase);
          expect(text.slice(end)).not.toMatch(/^[\u0301\udc00-\udfff]/);
        });
        expect(marked(snippetOf(text, typed, 5))).toEqual(
          marked({ text, marks }),
        );
      },
    ),
    { seed: 11, numRuns: 500 },
  );
});

test('folding any character twice changes nothing more', () => {
  const all = Array.from({ length: 0x10000 }, (_, code) =>
    fold(String.fromCharCode(code)),
  );
  expect(all.filter(plain => fold(plain) !== plain)).toEqual([]);
});
