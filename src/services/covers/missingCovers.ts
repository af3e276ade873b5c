import type { Change } from '../../notebook/change';
import type { Notebook } from '../../notebook/notebook';
import type { CoverSource } from '../../types/covers';
import type { Book, Id } from '../../types/model';
import type { WorkOptions } from '../../utils/work';
import type { Core } from '../core';
import { fetchDetails, type CoverDetails } from './details';
import { catalogueTitle, sureMatch } from './sureMatch';

/** One failed lookup is bad luck. This many in a row, and the catalogue is out of reach. */
const MAX_FAILURES_IN_A_ROW = 3;
const UNREACHABLE: CoverDetails = {
  fields: {},
  coverFailure: 'needsConnection',
};

export interface MissingCoversResult {
  /** Each cover is saved as it is found, so these stay however the job ended. */
  found: number;
  /** `needsConnection` also means that some lookups failed, and another run may find more. */
  ending: 'finished' | 'stopped' | 'needsConnection' | 'diskFull';
}

export const isWorthLookingUp = (book: Book | undefined): book is Book =>
  Boolean(book?.author && !book.coverLocalPath);

/**
 * Fills only what is empty. `updatedAt` stays, since this is not the reader's
 * edit: it must neither win a merge nor keep the book when its import is undone.
 */
function fillIn(
  { books }: Notebook,
  lookedUp: Book,
  found: CoverDetails['fields'],
): Change {
  const book = books.get(lookedUp.id);
  if (
    !isWorthLookingUp(book) ||
    book.title !== lookedUp.title ||
    book.author !== lookedUp.author
  ) {
    return {};
  }
  const own = {
    author: book.author,
    synopsis: book.synopsis || found.synopsis,
  };
  return { books: { put: [{ ...book, ...found, ...own }] } };
}

/** Rejects only when the notebook can't be saved. */
export async function findMissingCovers(
  { platform, store, settings }: Core<'documents' | 'network'>,
  source: CoverSource,
  bookIds: readonly Id[],
  { onProgress, signal }: WorkOptions = {},
): Promise<MissingCoversResult> {
  async function lookUp(book: Book) {
    const { language } = settings.get();
    const query = { title: catalogueTitle(book.title), language };
    const match = sureMatch(book, await source.search(query, signal));
    return match && fetchDetails(platform, source, match, signal);
  }

  const wanted = store.get().books.getMany(bookIds).filter(isWorthLookingUp);
  let found = 0;
  let failuresInARow = 0;
  let ending: MissingCoversResult['ending'] = 'finished';

  for (const [index, { id }] of wanted.entries()) {
    if (
      !platform.network.isOnline() ||
      failuresInARow === MAX_FAILURES_IN_A_ROW
    ) {
      return { found, ending: 'needsConnection' };
    }
    const book = store.get().books.get(id);
    const details = isWorthLookingUp(book)
      ? await lookUp(book).catch(() => UNREACHABLE)
      : undefined;
    if (signal?.aborted) {
      return { found, ending: 'stopped' };
    }
    if (details?.coverFailure === 'diskFull') {
      return { found, ending: 'diskFull' };
    }
    if (details?.coverFailure) {
      failuresInARow++;
      ending = 'needsConnection';
    } else {
      failuresInARow = 0;
    }
    if (book && details?.fields.coverLocalPath) {
      const { fields } = details;
      const saved = await store.commit(latest => fillIn(latest, book, fields));
      found += Number(saved.after !== saved.before);
    }
    onProgress?.((index + 1) / wanted.length);
  }
  return { found, ending };
}
