import {
  adoptLinks,
  linksTakenDown,
  takeDownAllLinks,
} from '../../src/notebook/links/restore';
import { publishLink, saveLink } from '../../src/notebook/links/save';
import { linkState, listedLinks } from '../../src/notebook/links/state';
import { forgetLink, removeLink } from '../../src/notebook/links/takeDown';
import { aQuote, NOW } from '../support/rows';
import { pass, startPhone } from './phone';
import { someChoices, textsOn } from './rows';

let oldPhone;
let newPhone;
let backend;
let link;

const restore = (phone, links, mode) =>
  phone.store.commit((notebook, context) =>
    adoptLinks(notebook, links, mode, context),
  );
const texts = slug => textsOn(backend.page(slug));

beforeEach(async () => {
  jest.useFakeTimers();
  oldPhone = await startPhone({ quotes: [aQuote({ text: 'old phone' })] });
  backend = oldPhone.backend;
  newPhone = await startPhone(
    { quotes: [aQuote({ text: 'new phone' })] },
    { shareBackend: backend },
  );
  const { id } = await oldPhone.publish();
  await pass();
  link = oldPhone.link(id);
  backend.calls.length = 0;
});
afterEach(() => [oldPhone, newPhone].forEach(phone => phone.stop()));

describe.each(['merge', 'replace'])('on a %s', mode => {
  test('links neither publish nor delete until they are confirmed', async () => {
    for (const drop of [
      () => newPhone.run(takeDownAllLinks),
      () => restore(newPhone, [], 'replace'),
      () => newPhone.run(forgetLink, link.id),
    ]) {
      await restore(newPhone, [link], mode);
      await restore(newPhone, [{ ...link, status: 'deleting' }], mode);
      await pass();
      expect(linkState(newPhone.link(link.id), NOW)).toBe('paused');
      await drop();
      await pass();
      expect(newPhone.store.get().shareLinks.size).toBe(0);
    }
    expect(backend.calls).toEqual([]);
  });

  test.each([undefined, 1, Number.MAX_SAFE_INTEGER])(
    'a confirmed link updates the same page, from revision %s',
    async revision => {
      await restore(newPhone, [{ ...link, revision }], mode);
      await newPhone.run(publishLink, link.id);
      await pass();
      expect(texts(link.slug)).toEqual(['new phone']);
      expect(Number.isSafeInteger(newPhone.link(link.id).revision)).toBe(true);
    },
  );

  test('a new phone can delete the page', async () => {
    await restore(newPhone, [link], mode);
    await newPhone.run(removeLink, link.id);
    await pass();
    expect(backend.page(link.slug)).toBeUndefined();
  });

  test('a missing, mismatched or repeated secret gives a draft with a new address', async () => {
    const others = [
      { ...link, id: 'none', secret: undefined },
      { ...link, id: 'wrong', secret: 'a'.repeat(43) },
      { ...link, id: 'twin' },
    ];
    await restore(newPhone, [link, ...others], mode);
    const links = listedLinks(newPhone.store.get());
    expect(new Set(links.map(({ slug }) => slug)).size).toBe(4);
    expect(others.map(({ id }) => linkState(newPhone.link(id), NOW))).toEqual([
      'draft',
      'draft',
      'draft',
    ]);
  });

  test.each([true, false])(
    'a link deleted since comes back as a draft with a new address (online: %s)',
    async online => {
      oldPhone.network.setOnline(online);
      await oldPhone.run(removeLink, link.id);
      await pass();
      await restore(oldPhone, [link], mode);
      oldPhone.network.setOnline(true);
      if (online) {
        // Only the server still knows of that delete.
        await oldPhone.run(publishLink, link.id);
      }
      await pass();
      const draft = oldPhone.link(link.id);
      expect(linkState(draft, NOW)).toBe('draft');
      await oldPhone.run(publishLink, link.id);
      await pass();
      expect(texts(draft.slug)).toEqual(['old phone']);
      expect(backend.page(link.slug)).toBeUndefined();
    },
  );

  test('a link whose stop book is missing cannot be confirmed as it is', async () => {
    await restore(
      newPhone,
      [{ ...link, stopAt: { bookId: 'gone', page: 1 } }],
      mode,
    );
    await expect(newPhone.run(publishLink, link.id)).rejects.toThrow(
      'links.errors.stopBookGone',
    );
  });
});

test("this phone's links win a merge", async () => {
  await restore(
    oldPhone,
    [
      { ...link, showComments: true },
      { ...link, id: 'twin' },
    ],
    'merge',
  );
  expect(listedLinks(oldPhone.store.get())).toEqual([link]);
});

test('a replace takes down the links that the file lacks, and still answers for the rest', async () => {
  const other = await oldPhone.publish();
  await pass();
  expect(linksTakenDown(oldPhone.store.get(), [link])).toEqual([
    oldPhone.link(other.id),
  ]);
  await restore(oldPhone, [link], 'replace');
  await pass();
  expect(backend.page(other.slug)).toBeUndefined();
  expect(texts(link.slug)).toEqual(['old phone']);
  await oldPhone.run(takeDownAllLinks);
  await pass();
  expect(backend.page(link.slug)).toBeUndefined();
});

test('pending deletes outlive a wipe, and keep no label', async () => {
  await oldPhone.run(saveLink, someChoices());
  oldPhone.network.setOnline(false);
  await oldPhone.run(takeDownAllLinks);
  await oldPhone.run(takeDownAllLinks);
  await oldPhone.restart();
  expect(oldPhone.store.get().shareLinks.all()).toMatchObject([
    { status: 'deleting', recipientLabel: '' },
  ]);
  oldPhone.network.setOnline(true);
  await pass();
  expect(backend.page(link.slug)).toBeUndefined();
});
