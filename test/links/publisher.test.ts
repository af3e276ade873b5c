import { generateNotebook } from '../../dev/generateNotebook';
import { markShown } from '../../src/notebook/daily/shuffle';
import { publishLink, saveLink } from '../../src/notebook/links/save';
import {
  countPendingDeletes,
  linkState,
  listedLinks,
  shownStatus,
} from '../../src/notebook/links/state';
import { removeLink } from '../../src/notebook/links/takeDown';
import { aBook, aQuote, NOW } from '../support/rows';
import { pass, startPhone } from './phone';
import { ALL_TOGGLES, shownBy, someChoices, textsOn } from './rows';

const HOUR = 3600_000;
const book = aBook();
const quote = aQuote({ bookId: book.id, text: 'old' });
let phone;
let backend;

const edit = text => phone.actions.saveQuote({ ...quote, text });
const texts = ({ slug }) => textsOn(backend.page(slug));
const state = ({ id }) =>
  linkState(phone.link(id), phone.clock.now().toISOString());

async function published(choices) {
  const link = await phone.publish(choices);
  await pass();
  backend.calls.length = 0;
  return link;
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startPhone({ books: [book], quotes: [quote] });
  backend = phone.backend;
});
afterEach(() => phone.stop());

describe('republishing', () => {
  test('edits go out together after a pause, and so do the name and the language', async () => {
    const link = await published();
    await edit('newer');
    await edit('newest');
    await pass();
    expect(texts(link)).toEqual(['newest']);
    expect(backend.calls).toHaveLength(1);
    const heading = { libraryName: 'Mi estante', language: 'es' };
    await pass();
    await phone.settings.update(heading);
    await pass();
    expect(backend.page(link.slug)).toMatchObject(heading);
    expect(state(link)).toBe('published');
  });

  test('a draft, a hidden field, a shuffle and a restart send nothing', async () => {
    const link = await published();
    await phone.run(saveLink, someChoices());
    await phone.run(saveLink, { ...link, recipientLabel: 'Family' });
    await phone.actions.saveQuote({ ...quote, comment: 'private' });
    await phone.run(markShown, quote.id);
    await pass();
    await phone.restart();
    await pass(HOUR);
    expect(backend.calls).toEqual([]);
    expect(state(link)).toBe('published');
    expect(jest.getTimerCount()).toBe(0);
  });

  test('offline a link turns stale, and catches up on reconnecting', async () => {
    const link = await published();
    phone.network.setOnline(false);
    await edit('new');
    await pass(HOUR);
    expect([state(link), backend.calls]).toEqual(['stale', []]);
    phone.network.setOnline(true);
    await pass(100);
    expect(texts(link)).toEqual(['new']);
  });

  test('an edit during a publish is not lost', async () => {
    backend.setFate(() => ({ delayMs: 5000 }));
    const link = await published();
    await edit('new');
    await pass(4000);
    expect([state(link), texts(link)]).toEqual(['stale', ['old']]);
    await pass(HOUR);
    expect([state(link), texts(link)]).toEqual(['published', ['new']]);
  });

  test.each([{ lose: 'answer' }, { lateMs: 60_000 }])(
    'after %j, an edit back to the old text ends right',
    async fate => {
      const link = await published();
      backend.setFate(() => fate);
      await edit('new');
      await pass();
      backend.setFate();
      await edit('old');
      await phone.restart();
      await pass(HOUR);
      expect([state(link), texts(link)]).toEqual(['published', ['old']]);
    },
  );

  test('a one-word edit in 200 books sends under 20 KB, also after a restart', async () => {
    const rows = generateNotebook({ quotes: 5000, books: 200, seed: 11 });
    phone = await startPhone(rows, { shareBackend: backend });
    const link = await published(ALL_TOGGLES);
    const edited = rows.quotes.find(
      ({ bookId }) => bookId === rows.books[0].id,
    );
    for (const word of ['once', 'twice']) {
      await phone.actions.saveQuote({
        ...edited,
        text: `${word} ${edited.text}`,
      });
      await pass();
      const sent = backend.calls.splice(0).map(call => call.body);
      expect(Buffer.byteLength(sent.join(''))).toBeLessThan(20_000);
      expect(texts(link)).toEqual(textsOn(shownBy(phone.store.get(), link.id)));
      await phone.restart();
    }
  });
});

describe('failures', () => {
  test('retries grow further apart, even with the clock set back, and a return to the app tries at once', async () => {
    backend.setFate(() => ({ lose: 'request' }));
    const link = await phone.publish();
    phone.clock.moveBy(-1000 * HOUR);
    await pass(31_000);
    expect(backend.calls).toHaveLength(5);
    expect(phone.link(link.id)).toMatchObject({
      status: 'error',
      problem: { key: 'links.errors.unreachable' },
    });
    backend.setFate();
    phone.lifecycle.foreground();
    await pass(100);
    expect([state(link), phone.link(link.id).problem]).toEqual([
      'published',
      undefined,
    ]);
  });

  test('a failure reads as waiting while offline, and the reader can retry without waiting out the rest', async () => {
    backend.setFate(() => ({ lose: 'request' }));
    const link = await phone.publish();
    await pass(31_000);
    const shown = online => shownStatus(phone.link(link.id), NOW, online);
    expect([shown(true), shown(false)]).toEqual(['error', 'waiting']);
    backend.setFate();
    await phone.run(publishLink, link.id);
    phone.publisher.retry(link);
    await pass(100);
    expect(shown(true)).toBe('published');
  });

  test('the wait that the server asks for is kept', async () => {
    backend.setFate(() => ({
      refuse: { error: 'too-frequent' },
      retryAfterMs: 60_000,
    }));
    const link = await published();
    backend.setFate();
    await edit('new');
    await pass(50_000);
    expect(backend.calls).toEqual([]);
    await pass(10_000);
    expect(texts(link)).toEqual(['new']);
  });

  test('a lasting refusal keeps its reason, until the reader retries or the content changes', async () => {
    backend.setFate(() => ({ refuse: { error: 'too-large' } }));
    const link = await published();
    await pass(HOUR);
    expect(backend.calls).toEqual([]);
    expect(phone.link(link.id).problem.key).toBe('links.errors.tooLarge');
    await phone.run(publishLink, link.id);
    await pass();
    expect(backend.calls).toHaveLength(1);
    backend.setFate();
    await edit('less');
    await pass();
    expect(texts(link)).toEqual(['less']);
  });

  test('nothing is sent while the disk is full, and the link catches up after', async () => {
    const link = await published();
    await edit('new');
    phone.beforeSave = () => Promise.reject(new Error('ENOSPC'));
    await pass(10_000);
    expect(backend.calls).toEqual([]);
    phone.beforeSave = () => {};
    await pass(HOUR);
    expect(texts(link)).toEqual(['new']);
  });

  test('a page taken down elsewhere is not put back unasked', async () => {
    const link = await published();
    await backend.remove(link);
    await edit('new');
    await pass(HOUR);
    expect(state(link)).toBe('draft');
    expect(backend.calls.every(call => call.slug === link.slug)).toBe(true);
  });

  test('with no server, a link can still be made and deleted', async () => {
    phone = await startPhone({}, { shareBackend: undefined });
    await phone.run(removeLink, (await published()).id);
    expect(phone.store.get().shareLinks.size).toBe(0);
  });
});

describe('deleting', () => {
  test('does not wait for a publish under way, and is final', async () => {
    const link = await published();
    backend.setFate(({ kind }) => ({
      delayMs: kind === 'publish' ? 60_000 : 0,
    }));
    await edit('new');
    await pass();
    await phone.run(removeLink, link.id);
    for (const wait of [100, HOUR]) {
      await pass(wait);
      expect([backend.page(link.slug), phone.link(link.id)]).toEqual([
        undefined,
        undefined,
      ]);
    }
  });

  test('is hidden, counted and retried until it arrives', async () => {
    const link = await published();
    backend.setFate(() => ({ lose: 'request' }));
    await phone.run(removeLink, link.id);
    await pass();
    await phone.restart();
    await pass(10_000);
    expect(listedLinks(phone.store.get())).toEqual([]);
    expect(countPendingDeletes(phone.store.get())).toBe(1);
    backend.setFate();
    await pass(HOUR);
    expect(backend.page(link.slug)).toBeUndefined();
    expect(countPendingDeletes(phone.store.get())).toBe(0);
  });
});
