/** @jest-environment ./test/daily/timeZoneEnvironment.js */
import { calendarOf, spanOfYear } from '../../src/notebook/reading/calendar';
import {
  countActiveDays,
  countYears,
  ranked,
} from '../../src/notebook/reading/years';
import { quoteFilter } from '../../src/notebook/search/query';
import { runAtOnce } from '../../src/utils/work';
import { aQuote } from '../support/rows';

const HOUR_MS = 3600000;
const yearsOf = quotes => runAtOnce(countYears(quotes));
const savedOn = (day, length, fields = {}) =>
  Array.from({ length }, () =>
    aQuote({ createdAt: `${day}T12:00:00.000Z`, ...fields }),
  );

beforeEach(() => setTimeZone('UTC'));

test('counts each year that has quotes by itself', () => {
  const years = yearsOf([
    ...savedOn('2026-03-10', 1, { bookId: 'emma', characterIds: ['a', 'b'] }),
    ...savedOn('2026-03-11', 2, {
      bookId: 'poems',
      kind: 'verse',
      characterIds: ['b'],
    }),
    ...savedOn('2026-03-11', 2, { kind: 'verse' }),
    ...savedOn('2019-07-01', 9, { bookId: 'emma' }),
  ]);
  const pairs = counts =>
    ranked(counts).map(({ key, count }) => `${key} ${count}`);
  expect(years).toMatchObject([
    { year: 2019, quotes: 9 },
    { year: 2026, quotes: 5 },
  ]);
  expect(countActiveDays(years[1])).toBe(2);
  expect(pairs(years[1].kinds)).toEqual(['verse 4', 'phrase 1']);
  expect(pairs(years[1].books)).toEqual(['poems 2', 'emma 1']);
  expect(pairs(years[1].characters)).toEqual(['b 3', 'a 1']);
});

test('lays out a leap February, where one large import leaves the other days their heat', () => {
  const [year] = yearsOf(
    [1, 2, 3, 900].flatMap((count, at) => savedOn(`2024-02-0${at + 1}`, count)),
  );
  const february = calendarOf(year)[1];
  expect(february).toMatchObject({
    span: { from: '2024-02-01', to: '2024-02-29' },
    blanks: 4,
    quotes: 906,
  });
  expect(calendarOf(year, 1)[1].blanks).toBe(3);
  expect(february.days.slice(0, 5).map(day => day.heat)).toEqual([
    1, 2, 3, 4, 0,
  ]);
});

test.each([
  ['America/Sao_Paulo', { '2018-02-17': 25, '2018-11-04': 23 }],
  ['Europe/Madrid', { '2018-03-25': 23, '2018-10-28': 25 }],
  ['Asia/Kathmandu', {}],
  ['Pacific/Kiritimati', {}],
])(
  'a quote an hour falls on the days of %s that Search finds it on',
  (zone, oddDays) => {
    setTimeZone(zone);
    const quotes = Array.from({ length: 367 * 24 }, (_, hour) =>
      aQuote({
        createdAt: new Date(
          Date.UTC(2017, 11, 31) + hour * HOUR_MS,
        ).toISOString(),
      }),
    );
    const found = span => quotes.filter(quoteFilter({ days: span })).length;
    const year = yearsOf(quotes)[1];
    const days = calendarOf(year).flatMap(month => month.days);

    expect(
      Object.fromEntries(
        days.filter(day => day.quotes !== 24).map(day => [day.day, day.quotes]),
      ),
    ).toEqual(oddDays);
    expect(days.map(({ day }) => found({ from: day, to: day }))).toEqual(
      days.map(day => day.quotes),
    );
    expect(found(spanOfYear(2018))).toBe(year.quotes);
  },
);
