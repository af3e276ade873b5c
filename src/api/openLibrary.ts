import type { CoverCandidate, CoverSource } from '../types/covers';
import { uniqueBy } from '../utils/arrays';
import { throwIfCancelled } from '../utils/work';
import { createPacedGet } from './openLibraryRequests';
import { plainSynopsis, type Description } from './openLibrarySynopsis';

export interface OpenLibraryAddresses {
  api: string;
  covers: string;
}

export const OPEN_LIBRARY: OpenLibraryAddresses = {
  api: 'https://openlibrary.org',
  covers: 'https://covers.openlibrary.org',
};

const MAX_CANDIDATES = 5;
const MAX_REDIRECTS = 3;
const FIELDS = 'key,title,subtitle,author_name,cover_i';
/** Many results have no cover, or were found already. */
const FILL_UP_LIMIT = 20;
/** Covers in hand are not kept waiting for long. */
const FILL_UP_TIMEOUT_MS = 1500;

interface Edition {
  title?: string;
  subtitle?: string;
  cover_i?: number;
}

interface FoundWork extends Edition {
  key: string;
  author_name?: string[];
  /** Holds the one edition that fits the query and its language best. */
  editions?: { docs: Edition[] };
}

interface WorkRecord {
  type: { key: string };
  description?: Description;
  location?: string;
}

/** A cover that was removed leaves -1 behind. */
const hasCover = (edition?: Edition) => (edition?.cover_i ?? 0) > 0;

/** Queries are read as Lucene syntax, where " -word" or "NOT" would leave the book out. */
const searchWords = (title: string) =>
  title
    .normalize('NFC')
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+(?:['’.-][\p{L}\p{M}\p{N}]+)*/gu)
    ?.join(' ');

export function createOpenLibrary(addresses = OPEN_LIBRARY): CoverSource {
  const get = createPacedGet(addresses.api);

  function candidatesOf(work: FoundWork): CoverCandidate[] {
    const shown = [work.editions?.docs[0], work].find(hasCover);
    if (!shown?.title) {
      return [];
    }
    // By default a missing cover is a blank image with status 200.
    const image = (size: 'M' | 'L') =>
      `${addresses.covers}/b/id/${shown.cover_i}-${size}.jpg?default=false`;
    return [
      {
        externalId: work.key,
        title: shown.title,
        subtitle: shown.subtitle,
        authors: work.author_name ?? [],
        thumbnailUrl: image('M'),
        coverUrl: image('L'),
      },
    ];
  }

  async function find(params: object, signal?: AbortSignal, timeout?: number) {
    const found = await get<{ docs: FoundWork[] }>('/search.json', {
      params,
      signal,
      timeout,
      // The answer to a query that is too short, or only "the".
      emptyStatus: 422,
    });
    return found === undefined ? [] : found.docs.flatMap(candidatesOf);
  }

  return {
    async search({ title, language }, signal) {
      const words = searchWords(title);
      if (!words) {
        return [];
      }
      const byTitle = await find(
        { title: words, limit: MAX_CANDIDATES, fields: FIELDS },
        signal,
      );
      if (byTitle.length === MAX_CANDIDATES) {
        return byTitle;
      }

      // `title` misses most translations; `q` also looks among a work's editions.
      const anyEdition = {
        q: words,
        lang: language,
        limit: FILL_UP_LIMIT,
        fields: `${FIELDS},editions`,
      };
      const more = await (byTitle.length === 0
        ? find(anyEdition, signal)
        : find(anyEdition, signal, FILL_UP_TIMEOUT_MS).catch(() => []));
      throwIfCancelled(signal);
      const works = uniqueBy(byTitle.concat(more), work => work.externalId);
      return works.slice(0, MAX_CANDIDATES);
    },

    async synopsis(externalId, signal) {
      let key: string | undefined = externalId;
      for (let hops = 0; key && hops <= MAX_REDIRECTS; hops++) {
        const work: WorkRecord | undefined = await get(`${key}.json`, {
          signal,
          emptyStatus: 404,
        });
        if (work?.type.key !== '/type/redirect') {
          return plainSynopsis(work?.description);
        }
        key = work.location;
      }
      return undefined;
    },
  };
}
