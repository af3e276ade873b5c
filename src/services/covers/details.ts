import type { CoverCandidate, CoverSource } from '../../types/covers';
import { DiskFullError } from '../../types/files';
import type { Book } from '../../types/model';
import type { Platform } from '../../types/platform';
import { throwIfCancelled } from '../../utils/work';
import { downloadCoverFile } from './coverFiles';

export interface CoverDetails {
  /** What could be fetched. `author` is meant only for a book that has none. */
  fields: Pick<
    Book,
    'externalId' | 'author' | 'synopsis' | 'coverUrl' | 'coverLocalPath'
  >;
  /** Why `fields` has no cover, when it has none. */
  coverFailure?: 'needsConnection' | 'diskFull';
}

/** The synopsis and the image can each fail alone. Rejects only with `Cancelled`. */
export async function fetchDetails(
  { documents, network }: Pick<Platform, 'documents' | 'network'>,
  source: CoverSource,
  { externalId, authors, coverUrl }: CoverCandidate,
  signal?: AbortSignal,
): Promise<CoverDetails> {
  const known = { externalId, author: authors[0] };
  if (!network.isOnline()) {
    return { fields: known, coverFailure: 'needsConnection' };
  }
  const [synopsis, image] = await Promise.allSettled([
    source.synopsis(externalId, signal),
    downloadCoverFile(documents, coverUrl),
  ]);
  throwIfCancelled(signal);
  const fields = {
    ...known,
    synopsis: synopsis.status === 'fulfilled' ? synopsis.value : undefined,
  };
  if (image.status === 'fulfilled') {
    return { fields: { ...fields, coverUrl, coverLocalPath: image.value } };
  }
  const diskFull = image.reason instanceof DiskFullError;
  return { fields, coverFailure: diskFull ? 'diskFull' : 'needsConnection' };
}
