import { hashOfBytes, hashOfJson } from '../../contract/hash';
import { SHARE_LIMITS } from '../../contract/limits';
import { slugFromSecret } from '../../contract/slug';
import { ShareError } from '../../src/types/shareBackend';

const IMAGE_SIGNATURE = /^(ffd8ff|89504e47|52494646)/;

const wait = ms => ms && new Promise(resolve => setTimeout(resolve, ms));

/** Writes a snapshot out in full from the parts that the link holds. */
function unpack({ books, quotes = [], ...header }, held) {
  const parts = new Map();
  const missing = [];

  function open(entry) {
    if (entry.text) {
      return { hashed: entry, items: [entry] };
    }
    const part = entry.hash ? held.get(entry.hash) : entry;
    if (!part) {
      missing.push(entry.hash);
      return { hashed: entry, items: [] };
    }
    const list = part.group ? 'group' : 'quotes';
    const inner = part[list]?.map(open);
    const items = inner?.flatMap(opened => opened.items);
    const stored = { ...part, [list]: inner?.map(opened => opened.hashed) };
    const hash = hashOfJson(stored);
    parts.set(hash, stored);
    return {
      hashed: { hash },
      items: part.group ? items : [{ ...part, quotes: items }],
    };
  }

  const { libraryName, language, expiresAt } = header;
  const all = entries => entries.flatMap(entry => open(entry).items);
  const page = {
    libraryName,
    language,
    expiresAt,
    books: all(books),
    quotes: all(quotes),
  };
  return { page, parts, missing };
}

/**
 * The share server as a map from slug to snapshot. `setFate` decides what
 * befalls each call: `{ refuse, retryAfterMs }`, `{ lose: 'request' | 'answer' }`,
 * `{ delayMs }`, or `{ lateMs }` for one that fails and then arrives after all.
 */
export function createMemoryShareBackend(now = () => new Date()) {
  const links = new Map();
  const calls = [];
  let fateOf = () => undefined;

  function ownedLink({ slug, secret }) {
    if (slugFromSecret(secret) !== slug) {
      throw new ShareError({ error: 'forbidden' });
    }
    if (!links.has(slug)) {
      links.set(slug, { revision: 0, parts: new Map(), covers: new Set() });
    }
    return withoutExpired(links.get(slug));
  }

  function writableLink(address) {
    const link = ownedLink(address);
    if (link.deleted) {
      throw new ShareError({ error: 'deleted' });
    }
    return link;
  }

  const erased = link =>
    Object.assign(link, {
      page: undefined,
      parts: new Map(),
      covers: new Set(),
    });

  const withoutExpired = link =>
    new Date(link?.page?.expiresAt) <= now() ? erased(link) : link;

  function publish(address, text) {
    const link = writableLink(address);
    const { revision, ...snapshot } = JSON.parse(text);
    const { page, parts, missing } = unpack(snapshot, link.parts);
    const digest = hashOfJson(page);
    if (revision === link.revision && digest === link.digest) {
      return;
    }
    if (revision <= link.revision) {
      throw new ShareError({ error: 'revision', revision: link.revision });
    }
    const covers = page.books.flatMap(book => book.cover ?? []);
    missing.push(...new Set(covers.filter(hash => !link.covers.has(hash))));
    if (missing.length > 0) {
      throw new ShareError({ error: 'missing', hashes: missing });
    }
    Object.assign(link, { revision, digest, page, parts });
  }

  function uploadCover(address, hash, image) {
    const link = writableLink(address);
    if (image.length > SHARE_LIMITS.coverBytes) {
      throw new ShareError({ error: 'too-large' });
    }
    const start = Buffer.from(image.slice(0, 4)).toString('hex');
    if (!IMAGE_SIGNATURE.test(start) || hashOfBytes(image) !== hash) {
      throw new ShareError({ error: 'invalid', field: 'cover', message: '' });
    }
    link.covers.add(hash);
  }

  async function travel(call, arrive) {
    calls.push(call);
    const { refuse, retryAfterMs, lose, delayMs, lateMs } = fateOf(call) ?? {};
    await wait(delayMs);
    if (refuse) {
      throw new ShareError(refuse, retryAfterMs);
    }
    if (lateMs || lose === 'answer') {
      Promise.resolve(wait(lateMs))
        .then(arrive)
        .catch(() => {});
    }
    if (lateMs || lose) {
      throw new Error('Network Error');
    }
    arrive();
  }

  return {
    pageUrl: slug => `https://share.test/shares/${slug}`,
    publish: ({ slug, secret }, body) =>
      travel({ kind: 'publish', slug, body }, () =>
        publish({ slug, secret }, body),
      ),
    uploadCover: ({ slug, secret }, hash, body) =>
      travel({ kind: 'cover', slug, hash, body }, () =>
        uploadCover({ slug, secret }, hash, body),
      ),
    remove: ({ slug, secret }) =>
      travel({ kind: 'remove', slug }, () => {
        erased(ownedLink({ slug, secret })).deleted = true;
      }),

    calls,
    /** The library that a recipient would see, if any. */
    page: slug => withoutExpired(links.get(slug))?.page,
    setFate(next = () => undefined) {
      fateOf = next;
    },
  };
}
