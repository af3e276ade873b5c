/** @jest-environment ./test/daily/timeZoneEnvironment.js */
import fc from 'fast-check';
import { dailyCandidate } from '../../src/notebook/daily/choose';
import { DiskFullError } from '../../src/types/files';
import { aQuote } from '../support/rows';
import { settle, someQuotes, startPhone } from './phone';

async function reminding(quotes = someQuotes(100)) {
  const phone = await startPhone({ quotes });
  expect(await phone.reminders.setEnabled(true)).toBe(true);
  await settle();
  return phone;
}

const plannedIds = phone =>
  phone.notifier.scheduled().map(({ quoteId }) => quoteId);
const reminderOf = (phone, day) =>
  phone.notifier.scheduled().find(reminder => reminder.day === day);

test('30 mornings get 30 quotes, starting with the one on Home', async () => {
  const phone = await reminding();
  expect(new Set(plannedIds(phone)).size).toBe(30);
  expect(phone.notifier.scheduled()[0]).toEqual({
    day: '2026-03-10',
    at: new Date('2026-03-10T07:00Z'),
    quoteId: phone.daily.get(),
    title: 'Your quote of the day is ready',
    body: phone.store.get().quotes.get(phone.daily.get()).text,
  });
});

test('the local time holds across daylight saving and a journey', async () => {
  const phone = await reminding();
  const timeOn = day => reminderOf(phone, day).at.toISOString().slice(11, 16);
  expect([timeOn('2026-03-28'), timeOn('2026-03-29')]).toEqual([
    '07:00',
    '06:00',
  ]);
  // That night has no 02:30, so it comes at 03:30.
  await phone.settings.update({ reminderTime: '02:30' }).then(settle);
  expect(timeOn('2026-03-29')).toBe('01:30');
  global.setTimeZone('America/Sao_Paulo');
  await phone.comeBackAt();
  expect(timeOn('2026-03-29')).toBe('05:30');
});

test('weeks later, Home and a tap show the quote of that morning’s reminder', async () => {
  const phone = await reminding();
  const reminder = reminderOf(phone, '2026-03-31');
  phone.notifier.tap(reminder);
  await phone.restartAt('2026-03-31T08:05');
  const opened = [];
  phone.reminders.onOpenQuote(id => opened.push(id));
  await settle();
  expect(phone.daily.get()).toBe(reminder.quoteId);
  expect(plannedIds(phone)).toHaveLength(30);
  await phone.change({ quotes: { remove: [reminder.quoteId] } });
  phone.notifier.tap(reminder);
  expect(opened).toEqual([reminder.quoteId]);
});

test('a planned quote that is edited, deleted, left out or shuffled to is planned again', async () => {
  const phone = await reminding();
  const [, edited, deleted, leftOut] = plannedIds(phone);
  await phone.edit('quotes', edited, { text: 'New words' });
  expect(reminderOf(phone, '2026-03-11').body).toBe('New words');
  await phone.change({ quotes: { remove: [deleted] } });
  await phone.edit('quotes', leftOut, { skipDaily: true });
  await phone.edit('quotes', edited, {
    lastShownAt: phone.clock.now().toISOString(),
  });
  expect(new Set([...plannedIds(phone), edited, deleted, leftOut]).size).toBe(
    33,
  );
});

test('the notifier hears only of real differences', async () => {
  const phone = await reminding();
  const replaceAll = jest.spyOn(phone.notifier, 'replaceAll');
  await phone.change({ quotes: { put: [aQuote()] } });
  await phone.edit('quotes', plannedIds(phone)[3], { favorite: true });
  await phone.settings.update({ theme: 'light' });
  await phone.comeBackAt();
  expect(replaceAll).not.toHaveBeenCalled();
  await phone.settings.update({ language: 'es' }).then(settle);
  expect(replaceAll).toHaveBeenCalledTimes(1);
  expect(phone.notifier.scheduled()[0].title).toBe(
    'Tu cita del día está lista',
  );
});

test('turning it off clears the schedule and the plan', async () => {
  const phone = await reminding();
  expect(await phone.reminders.setEnabled(false)).toBe(false);
  expect(plannedIds(phone)).toEqual([]);
  expect(phone.store.get().dailyQuotes.size).toBe(1);
  expect(phone.reminders.permissionRefused.get()).toBe(false);
});

test('it stays off when permission is refused, and says so until it is given', async () => {
  const phone = await startPhone({ quotes: someQuotes(3) });
  phone.permissions.set('notifications', 'willRefuse');
  expect(await phone.reminders.setEnabled(true)).toBe(false);
  expect(phone.reminders.permissionRefused.get()).toBe(true);
  phone.permissions.set('notifications', 'granted');
  await phone.comeBackAt();
  expect(phone.reminders.permissionRefused.get()).toBe(false);
  expect(plannedIds(phone)).toEqual([]);
});

test('it turns off when permission is withdrawn', async () => {
  const phone = await reminding();
  phone.permissions.set('notifications', 'refused');
  await phone.comeBackAt();
  expect(phone.settings.get().reminderOn).toBe(false);
  expect(plannedIds(phone)).toEqual([]);
});

test('a deleted quote leaves the schedule despite a full disk and a failed call', async () => {
  const phone = await reminding();
  const deleted = plannedIds(phone)[2];
  jest.spyOn(phone.notifier, 'replaceAll').mockRejectedValueOnce(new Error());
  phone.save.mockResolvedValueOnce().mockRejectedValue(new DiskFullError());
  await phone.change({ quotes: { remove: [deleted] } });
  await phone.comeBackAt();
  expect(plannedIds(phone)).toHaveLength(30);
  expect(plannedIds(phone)).not.toContain(deleted);
});

test.each([
  ['80 letters', 'a'.repeat(80), 'a'.repeat(80)],
  ['a family emoji', `${'a'.repeat(79)}👩‍👩‍👧b`, `${'a'.repeat(79)}👩‍👩‍👧…`],
  ['combining accents', 'e\u0301'.repeat(81), `${'e\u0301'.repeat(80)}…`],
  ['Hebrew and Chinese', 'שָׁ書'.repeat(41), `${'שָׁ書'.repeat(40)}…`],
  ['NUL and half a pair', 'a\0b\ud83d 😀', 'ab\ufffd 😀'],
])('the body keeps whole characters: %s', async (_, text, body) => {
  const phone = await reminding([aQuote({ text })]);
  expect(phone.notifier.scheduled()[0].body).toBe(body);
});

test('after any actions the plan is full, varied and at rest', async () => {
  const nextId = phone => plannedIds(phone)[1];
  const actions = {
    add: phone => phone.change({ quotes: { put: [aQuote()] } }),
    remove: phone =>
      phone.change({ quotes: { remove: [nextId(phone) ?? ''] } }),
    leaveOut: phone =>
      nextId(phone) && phone.edit('quotes', nextId(phone), { skipDaily: true }),
    shuffle: phone => phone.daily.shuffle(phone.daily.get()),
    sleep: phone =>
      phone.comeBackAt(new Date(+phone.clock.now() + 20 * 3600_000)),
  };
  const names = fc.array(fc.constantFrom(...Object.keys(actions)));
  const property = fc.asyncProperty(
    fc.constantFrom(0, 1, 2, 3, 7, 31),
    names,
    async (size, steps) => {
      const phone = await reminding(someQuotes(size));
      for (const step of steps) {
        await actions[step](phone);
        await settle();
        const notebook = phone.store.get();
        const pool = notebook.quotes
          .all()
          .filter(({ id }) => dailyCandidate(notebook, id));
        const ids = plannedIds(phone);
        expect(ids.filter(id => dailyCandidate(notebook, id))).toHaveLength(
          pool.length > 0 ? 30 : 0,
        );
        expect(ids.some((id, day) => id === ids[day - 1])).toBe(
          pool.length === 1,
        );
        await phone.comeBackAt();
        expect(phone.store.get()).toBe(notebook);
      }
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 60 });
});
