import { SHARE_LIMITS } from '../../contract/limits';
import { saveLink } from '../../src/notebook/links/save';
import { linkState } from '../../src/notebook/links/state';
import { aBook, aQuote } from '../support/rows';
import { pass, startPhone } from './phone';
import { anImage, textsOn } from './rows';

const HOUR = 3600_000;
const book = aBook();
const quote = aQuote({ bookId: book.id, text: 'old' });
let phone;
let backend;

const edit = text => phone.actions.saveQuote({ ...quote, text });
const callsOf = kind => backend.calls.filter(call => call.kind === kind);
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

describe('covers', () => {
  test('each is read for hashing and uploaded once, across edits and restarts', async () => {
    await phone.setCover(book, anImage());
    const link = await phone.publish();
    const progress = [];
    phone.publisher.progress.subscribe(() =>
      progress.push(phone.publisher.progress.get()[link.id]),
    );
    await pass();
    expect(backend.calls.map(call => call.kind)).toEqual(['cover', 'publish']);
    expect(progress.slice(-2)).toEqual([0.8, undefined]);
    await phone.restart();
    const read = jest.spyOn(phone.documents, 'read');
    await edit('new');
    await pass();
    expect(read).not.toHaveBeenCalled();
    await phone.setCover(book, anImage('another'));
    await pass();
    expect(callsOf('cover')).toHaveLength(2);
    expect(backend.page(link.slug).books[0].cover).toBe(
      callsOf('cover')[1].hash,
    );
  });

  test.each([
    [
      'missing',
      async () => phone.documents.remove(await phone.setCover(book, anImage())),
    ],
    ['no image', () => phone.setCover(book, '<html>')],
    [
      'too large',
      () => phone.setCover(book, anImage('x'.repeat(SHARE_LIMITS.coverBytes))),
    ],
  ])('one that is %s does not hold up the page', async (_, spoil) => {
    await spoil();
    const link = await published();
    expect([state(link), texts(link)]).toEqual(['published', ['old']]);
    await phone.restart();
    await pass();
    expect(backend.calls).toEqual([]);
  });
});

describe('expiry', () => {
  test('a link lasts through its day, and comes back whole with a new date', async () => {
    await phone.setCover(book, anImage());
    const link = await published({ expiresOn: '2026-03-12' });
    const { books } = backend.page(link.slug);
    phone.clock.moveTo(new Date(2026, 2, 12, 23, 59));
    expect([state(link), texts(link)]).toEqual(['published', ['old']]);
    phone.clock.moveBy(60_000);
    expect([state(link), backend.page(link.slug)]).toEqual([
      'expired',
      undefined,
    ]);
    await edit('new');
    await pass();
    expect(backend.calls).toEqual([]);
    await edit('old');
    await phone.run(saveLink, { ...link, expiresOn: '2026-04-01' });
    await pass();
    expect([state(link), backend.page(link.slug).books]).toEqual([
      'published',
      books,
    ]);
  });

  test('a date that passes before it reaches the server still closes the page', async () => {
    const link = await published();
    phone.network.setOnline(false);
    await phone.run(saveLink, { ...link, expiresOn: '2026-03-11' });
    await edit('new');
    phone.clock.moveBy(72 * HOUR);
    phone.network.setOnline(true);
    await pass();
    expect([state(link), backend.page(link.slug)]).toEqual([
      'expired',
      undefined,
    ]);
    expect(JSON.parse(callsOf('publish')[0].body).books).toEqual([]);
  });
});
