import { hashOfBytes } from '../../contract/hash';
import { SHARE_LIMITS } from '../../contract/limits';
import { packLibrary, writeSnapshot } from '../../contract/packing';
import { createMovableClock } from '../../dev/standIns/movableClock';
import { createShareServer } from '../../src/api/shareServer';
import { newAddress } from '../../src/notebook/links/address';
import { removeLink } from '../../src/notebook/links/takeDown';
import { runAtOnce } from '../../src/utils/work';
import { startPhone } from '../links/phone';
import { ALL_TOGGLES, anImage } from '../links/rows';
import { createMemoryShareBackend } from '../support/memoryShareBackend';
import { aBook, aCharacter, aQuote } from '../support/rows';
import { startShareServer } from '../support/shareServer';

async function standIn() {
  const backend = createMemoryShareBackend();
  const read = async ({ slug }) => JSON.stringify(backend.page(slug));
  return { backend, read, close() {} };
}

async function real() {
  const { url, close } = await startShareServer();
  const backend = createShareServer(`${url}/`);
  async function read({ slug }) {
    const response = await fetch(backend.pageUrl(slug));
    const page = await response.text();
    return response.status === 404 ? undefined : page;
  }
  return { backend, read, close };
}

function snapshot(revision, text, { byHash = false, cover, expiresAt } = {}) {
  const books = [{ title: 'Emma', cover, quotes: [{ text, kind: 'idea' }] }];
  const packed = runAtOnce(
    packLibrary({ libraryName: '', language: 'en', expiresAt, books }),
  );
  return runAtOnce(writeSnapshot(packed, revision, () => byHash));
}

const expectRefusal = (call, body) =>
  expect(call).rejects.toMatchObject({ body });

describe.each([
  ['the stand-in', standIn],
  ['the real client and server', real],
])('%s', (_, start) => {
  let backend, read, close, address;
  const publish = (...args) => backend.publish(address, snapshot(...args));
  const upload = image =>
    backend.uploadCover(address, hashOfBytes(image), image);

  beforeAll(async () => ({ backend, read, close } = await start()));
  beforeEach(() => {
    address = newAddress();
  });
  afterAll(() => close());

  test('takes revisions in order, and the same one twice', async () => {
    await publish(2, 'Badly done');
    await publish(2, 'Badly done', { byHash: true });
    for (const revision of [1, 2]) {
      await expectRefusal(publish(revision, 'Other'), {
        error: 'revision',
        revision: 2,
      });
    }
    expect(await read(address)).toContain('Badly done');
  });

  test('names the parts and covers that it lacks', async () => {
    const cover = hashOfBytes(anImage());
    await expectRefusal(publish(1, 'Text', { byHash: true }), {
      error: 'missing',
      hashes: [expect.any(String)],
    });
    await expectRefusal(publish(1, 'Text', { cover }), {
      error: 'missing',
      hashes: [cover],
    });
    await upload(anImage());
    await publish(1, 'Text', { cover });
    expect(await read(address)).toContain(cover);
  });

  test('refuses an unfit cover and a wrong secret', async () => {
    await expectRefusal(upload(Buffer.from('<html>')), { error: 'invalid' });
    await expectRefusal(upload(anImage('x'.repeat(SHARE_LIMITS.coverBytes))), {
      error: 'too-large',
    });
    await expectRefusal(
      backend.remove({ ...newAddress(), slug: address.slug }),
      { error: 'forbidden' },
    );
  });

  test('a past date closes the page, and a new one opens it', async () => {
    await publish(1, 'Badly done', { expiresAt: '2020-01-01T00:00:00.000Z' });
    expect(await read(address)).toBeUndefined();
    await publish(2, 'Badly done', { expiresAt: '2999-01-01T00:00:00.000Z' });
    expect(await read(address)).toContain('Badly done');
  });

  test('a delete can be repeated, and is final', async () => {
    await publish(1, 'Text');
    await backend.remove(address);
    await backend.remove(address);
    await expectRefusal(publish(2, 'Text'), { error: 'deleted' });
    await expectRefusal(upload(anImage()), { error: 'deleted' });
    expect(await read(address)).toBeUndefined();
  });

  test('the publisher takes a page through its life, whatever the text holds', async () => {
    const odd = '👩‍👧 e\u0301 שלום 漢字 \0 \ud83d.';
    const book = aBook({
      title: odd,
      seriesName: odd,
      seriesNumber: 1.5,
      review: odd,
      rating: 0,
    });
    const character = aCharacter({ name: odd, bookIds: [book.id] });
    const quote = aQuote({
      text: odd,
      comment: odd,
      bookId: book.id,
      characterIds: [character.id],
    });
    const phone = await startPhone(
      { books: [book], characters: [character], quotes: [quote, aQuote()] },
      { shareBackend: backend, clock: createMovableClock() },
    );
    await phone.setCover(book, anImage());
    const link = await phone.publish(ALL_TOGGLES);
    const status = wanted =>
      phone.until(() => phone.link(link.id)?.status === wanted);
    await status('published');
    expect(await read(link)).toContain('שלום 漢字');
    await phone.actions.saveQuote({ ...quote, text: 'Badly done' });
    await status('stale');
    await status('published');
    expect(await read(link)).toContain('Badly done');
    await phone.run(removeLink, link.id);
    await status(undefined);
    expect(await read(link)).toBeUndefined();
    phone.stop();
  });
});
