import { plainWords } from '../../src/notebook/capture/authors';
import type { CoverDesign } from './drawCover';
import { RECORDS } from './records';

const WORKS = RECORDS.map((record, index) => {
  const number = 1001 + index;
  const key = `/works/OL${number}W`;
  return {
    ...record,
    key,
    listedKey: record.oddity === 'merged' ? `/works/OL9${number}W` : key,
    editions: record.editions.map((edition, place) => ({
      ...edition,
      id: number * 10 + place,
    })),
  };
});

type Work = (typeof WORKS)[number];
type Edition = Work['editions'][number];

const fullTitle = ({ title, subtitle = '' }: Edition) => `${title} ${subtitle}`;

/** Whole words only: the real search has no prefix matching. */
function holdsAllWords(text: string, query: string): boolean {
  const words = plainWords(text);
  return query !== '' && plainWords(query).every(word => words.includes(word));
}

const editionDoc = ({ id, title, subtitle, cover }: Edition) => ({
  key: `/books/OL${id}M`,
  title,
  subtitle,
  cover_i: cover && (cover === 'removed' ? -1 : id),
});

const page = <Doc>(docs: Doc[], limit: number) => ({
  numFound: docs.length,
  start: 0,
  numFoundExact: true,
  docs: docs.slice(0, limit),
});

export function searchAnswer(params: URLSearchParams) {
  const q = params.get('q') ?? '';
  const withEditions = params.get('fields')?.split(',').includes('editions');
  const docs = WORKS.flatMap(({ listedKey, author, editions }) => {
    const matching = editions.filter((edition, place) =>
      q
        ? holdsAllWords(`${fullTitle(edition)} ${author ?? ''}`, q)
        : place === 0 &&
          holdsAllWords(fullTitle(edition), params.get('title') ?? ''),
    );
    const best =
      matching.find(({ language }) => language === params.get('lang')) ??
      matching[0];
    if (!best) {
      return [];
    }
    return {
      ...editionDoc(editions[0]!),
      key: listedKey,
      author_name: author && [author],
      editions: withEditions ? page([editionDoc(best)], 1) : undefined,
    };
  });
  const limit = Number(params.get('limit') ?? 100);
  return { num_found: docs.length, q, offset: null, ...page(docs, limit) };
}

export function workAnswer(key: string) {
  const work = WORKS.find(one => one.key === key || one.listedKey === key);
  if (!work) {
    return undefined;
  }
  const { description, editions } = work;
  return key === work.key
    ? {
        key,
        type: { key: '/type/work' },
        title: editions[0]!.title,
        description,
      }
    : { key, type: { key: '/type/redirect' }, location: work.key };
}

export function coverDesign(coverId: number): CoverDesign | undefined {
  for (const { author, editions, oddity } of WORKS) {
    for (const { id, title, cover } of editions) {
      if (id === coverId && Array.isArray(cover) && oddity !== 'imageLost') {
        return { title, author, artwork: cover };
      }
    }
  }
  return undefined;
}
