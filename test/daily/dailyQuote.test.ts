/** @jest-environment ./test/daily/timeZoneEnvironment.js */
import { DiskFullError } from '../../src/types/files';
import { dayAfter } from '../../src/utils/days';
import { aBook, aQuote } from '../support/rows';
import { settle, someQuotes, startPhone } from './phone';

async function picksOver(phone, days) {
  const picks = [];
  for (let day = 0; day < days; day++) {
    await phone.comeBackAt(`${dayAfter('2026-03-10', day)}T09:00`);
    picks.push(phone.daily.get());
  }
  return picks;
}

describe('the daily quote', () => {
  test('is picked as soon as there is a quote, which is marked shown but not edited', async () => {
    const phone = await startPhone();
    expect(phone.daily.get()).toBeUndefined();
    expect(phone.save).not.toHaveBeenCalled();
    const quote = aQuote();
    await phone.change({ quotes: { put: [quote] } });
    expect(phone.daily.get()).toBe(quote.id);
    expect(phone.store.get().quotes.all()).toEqual([
      { ...quote, lastShownAt: '2026-03-10T06:00:00.000Z' },
    ]);
  });

  test('stays through restarts, and turns over at local midnight while open', async () => {
    const phone = await startPhone({ quotes: someQuotes(50) });
    const first = phone.daily.get();
    await phone.restartAt('2026-03-10T23:59:50');
    expect(phone.daily.get()).toBe(first);
    phone.clock.moveBy(10000);
    await jest.advanceTimersByTimeAsync(10000);
    expect(phone.daily.get()).not.toBe(first);
  });

  test('is the one quote that was not shown in the last 30 days', async () => {
    const rested = aQuote({ lastShownAt: '2026-02-07T06:00:00.000Z' });
    const recent = someQuotes(500, { lastShownAt: '2026-02-09T06:00:00.000Z' });
    const phone = await startPhone({ quotes: [...recent, rested] });
    expect(phone.daily.get()).toBe(rested.id);
  });

  test('differs each morning when all were shown lately, and old picks are pruned', async () => {
    const phone = await startPhone({ quotes: someQuotes(2) });
    const picks = await picksOver(phone, 90);
    expect(picks.filter((id, day) => !id || id === picks[day - 1])).toEqual([]);
    expect(phone.store.get().dailyQuotes.size).toBe(61);
  });

  test('is replaced when it is deleted or left out, until none is left', async () => {
    const book = aBook();
    const phone = await startPhone({
      books: [book],
      quotes: someQuotes(3, { bookId: book.id }),
    });
    const deleted = phone.daily.get();
    await phone.change({ quotes: { remove: [deleted] } });
    const leftOut = phone.daily.get();
    await phone.edit('quotes', leftOut, { skipDaily: true });
    const last = phone.daily.get();
    expect(new Set([deleted, leftOut, last, undefined]).size).toBe(4);
    await phone.edit('books', book.id, { skipDaily: true });
    expect(phone.daily.get()).toBeUndefined();
    await phone.edit('books', book.id, { skipDaily: false });
    expect(phone.daily.get()).toBe(last);
  });

  test('is kept by each day when the clock jumps ahead and is set back', async () => {
    const phone = await startPhone({ quotes: someQuotes(200) });
    const picks = await picksOver(phone, 3);
    await phone.comeBackAt('2031-01-01T09:00');
    expect(await picksOver(phone, 3)).toEqual(picks);
  });

  test('follows the local day into another time zone and back', async () => {
    const phone = await startPhone({ quotes: someQuotes(200) });
    const [tenth, eleventh] = await picksOver(phone, 2);
    global.setTimeZone('Pacific/Honolulu');
    await phone.comeBackAt();
    expect(phone.daily.get()).toBe(tenth);
    global.setTimeZone('Europe/Madrid');
    await phone.comeBackAt();
    expect(phone.daily.get()).toBe(eleventh);
  });

  test('shows with a full disk, tries once, and is saved when there is room', async () => {
    const phone = await startPhone({ quotes: someQuotes(200) });
    phone.save.mockClear().mockRejectedValue(new DiskFullError());
    await phone.restartAt('2026-03-11T09:00');
    const quoteId = phone.daily.get();
    expect(phone.save).toHaveBeenCalledTimes(1);
    expect(phone.daily.shuffle(quoteId)).toEqual(expect.any(String));
    await settle();
    phone.save.mockResolvedValue();
    await phone.comeBackAt();
    expect(phone.store.get().dailyQuotes.get('2026-03-11')).toEqual({
      id: '2026-03-11',
      quoteId,
    });
  });

  test('leaves no timer behind when stopped', async () => {
    const phone = await startPhone({ quotes: someQuotes(2) });
    phone.daily.stop();
    phone.reminders.stop();
    phone.lifecycle.foreground();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('shuffle', () => {
  test('reaches every quote, left out or not, and never repeats the current one', async () => {
    const phone = await startPhone({
      quotes: [aQuote(), ...someQuotes(2, { skipDaily: true })],
    });
    const shown = [phone.daily.get()];
    while (shown.length < 100) {
      shown.push(phone.daily.shuffle(shown.at(-1)));
    }
    await settle();
    expect(shown.filter((id, turn) => id === shown[turn - 1])).toEqual([]);
    expect(new Set(shown).size).toBe(3);
    expect(phone.daily.get()).toBe(shown[0]);
  });

  test('gives the only quote back, and marks it shown', async () => {
    const quote = aQuote();
    const phone = await startPhone({ quotes: [quote] });
    phone.clock.moveTo('2026-03-10T12:00:00.000Z');
    expect(phone.daily.shuffle(quote.id)).toBe(quote.id);
    await settle();
    expect(phone.store.get().quotes.all()).toEqual([
      { ...quote, lastShownAt: '2026-03-10T12:00:00.000Z' },
    ]);
  });
});
