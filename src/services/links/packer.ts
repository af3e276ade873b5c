import {
  packLibrary,
  writeSnapshot,
  type PackedLibrary,
} from '../../../contract/packing';
import type { SharedBook } from '../../../contract/snapshot';
import {
  linkContent,
  type ContentCache,
  type LinkContent,
} from '../../notebook/links/content';
import { isExpired } from '../../notebook/links/state';
import { termsOf } from '../../notebook/links/terms';
import type { ShareLink } from '../../types/shareLink';
import { stage } from '../../utils/pace';
import { createQueue } from '../../utils/queue';
import {
  breathe,
  runInSlices,
  type Work,
  type WorkOptions,
} from '../../utils/work';
import type { Core } from '../core';
import type { CoverImages } from './coverImages';

/** What a link would publish at one moment. */
export interface Parcel {
  library: PackedLibrary;
  /** The file of each cover that it shows, by hash. */
  coverPaths: Map<string, string>;
  madeFrom: unknown[];
}

export type Packer = ReturnType<typeof createPacker>;

const NOTHING: LinkContent = { books: [], looseQuotes: [] };

/** Without the breath, several short jobs in a row would run as one long one. */
const inOwnSlices = <Result>(work: Work<Result>, options?: WorkOptions) =>
  breathe().then(() => runInSlices(work, options));

/** One for all links, so that a book which several show alike is built and hashed once. */
export function createPacker(
  { platform: { clock }, store, settings }: Core<'clock'>,
  covers: CoverImages,
) {
  const cache: ContentCache = new WeakMap();
  const coveredBooks = new WeakMap<SharedBook, SharedBook>();
  // Links take turns, or their slices would add up to a frozen screen.
  const enqueue = createQueue();

  const hasExpired = (link: ShareLink) =>
    isExpired(link, clock.now().toISOString());

  function inputsOf(link: ShareLink): unknown[] {
    const { books, quotes, characters, lists } = store.get();
    const { libraryName, language } = settings.get();
    return [
      ...[books, quotes, characters, lists, libraryName, language],
      JSON.stringify(termsOf(link, link)),
      hasExpired(link),
      covers.corrections(),
    ];
  }

  function withCover(book: SharedBook, cover: string | undefined) {
    const last = coveredBooks.get(book) ?? book;
    const covered = last.cover === cover ? last : { ...book, cover };
    coveredBooks.set(book, covered);
    return covered;
  }

  async function pack(link: ShareLink, options: WorkOptions): Promise<Parcel> {
    const madeFrom = inputsOf(link);
    const { libraryName = '', language } = settings.get();
    // An expired link sends only its date, which the server may never have had.
    const content = hasExpired(link)
      ? NOTHING
      : await inOwnSlices(
          linkContent(store.get(), link, language, cache),
          stage(options, 0, 0.1),
        );
    const hashOf = await covers.hashAll(
      content.books.flatMap(book => book.coverPath ?? []),
      stage(options, 0.1, 0.6),
    );
    const coverPaths = new Map<string, string>();
    const books = content.books.map(({ shown, coverPath }) => {
      const hash = hashOf(coverPath);
      if (hash && coverPath) {
        coverPaths.set(hash, coverPath);
      }
      return withCover(shown, hash);
    });
    const library = await inOwnSlices(
      packLibrary({
        libraryName,
        language,
        expiresAt: link.expiresAt,
        books,
        quotes: content.looseQuotes,
      }),
      stage(options, 0.6, 1),
    );
    return { library, coverPaths, madeFrom };
  }

  return {
    hasExpired,
    pack: (link: ShareLink, options: WorkOptions) =>
      enqueue(() => pack(link, options)),
    write: (...args: Parameters<typeof writeSnapshot>) =>
      enqueue(() => inOwnSlices(writeSnapshot(...args))),
    isCurrent: (parcel: Parcel, link: ShareLink) =>
      inputsOf(link).every((input, index) => input === parcel.madeFrom[index]),
  };
}
