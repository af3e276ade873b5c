import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import type { Language } from '../../contract/vocabulary';
import type { PageName } from '../library/view';
import type { Assets } from '../page/assets';
import { renderLibrary } from '../page/render';
import { liveRevisions } from '../store/links';
import { readPage } from '../store/reading';
import type { Db } from '../store/tables';
import { prepareText, type Prepared } from './prepared';

interface PageRequest {
  slug: string;
  page: PageName;
  /** The recipient's, if it is one of ours. */
  language?: Language;
}

const CACHE_BYTES = 32 * 1024 * 1024;
/** A deleted page is never served again, and after this long it has left memory too. */
const KEEP_MS = 10 * 60 * 1000;

/** Keeps rendered pages, and asks the database on every request which revision is live. */
export function createPageCache(db: Db, assets: Assets) {
  // Requests that arrive together share one query, sent after they all arrived.
  const revisions = new DataLoader(
    (slugs: readonly string[]) => liveRevisions(db, slugs),
    { cache: false, batchScheduleFn: send => setImmediate(send) },
  );
  // So that all the numbers past the end share the last page's entry.
  const pageCounts = new LRUCache<string, number>({ max: 10_000 });

  async function render({ slug, page, language }: PageRequest) {
    const view = await readPage(db, slug, page);
    if (!view) {
      return undefined;
    }
    pageCounts.set(`${slug}/${view.revision}`, view.pageCount);
    const setting = { language: language ?? view.language, assets };
    return prepareText('text/html', renderLibrary(slug, view, setting));
  }

  const pages = new LRUCache<string, Prepared, PageRequest>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ bodies }) =>
      Object.values(bodies).reduce(
        (sum, body) => sum + body.buffer.byteLength,
        0,
      ),
    ttl: KEEP_MS,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => render(context),
  });

  return async function findPage(request: PageRequest) {
    const { slug, page, language } = request;
    const revision = await revisions.load(slug);
    if (!revision) {
      return undefined;
    }
    const last = pageCounts.get(`${slug}/${revision}`) ?? Infinity;
    const shown = page === 'index' ? page : Math.min(page, last);
    const key = `${slug}/${revision}/${shown}/${language}`;
    return pages.get(key) ?? pages.fetch(key, { context: request });
  };
}
