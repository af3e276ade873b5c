import type { CoverCandidate, CoverSource } from '../../types/covers';
import type { Id } from '../../types/model';
import { throwIfCancelled, type WorkOptions } from '../../utils/work';
import type { Core } from '../core';
import { saveCoverFile } from './coverFiles';
import { fetchDetails, type CoverDetails } from './details';
import {
  findMissingCovers,
  isWorthLookingUp,
  type MissingCoversResult,
} from './missingCovers';
import { withoutMetadata } from './photoMetadata';

export const COVER_SEARCH_DELAY_MS = 600;
const MIN_TITLE_LENGTH = 3;

export const isSearchableTitle = (title: string) =>
  Array.from(title.trim().normalize('NFC')).length >= MIN_TITLE_LENGTH;

export type CoverSearch =
  | { status: 'found'; candidates: CoverCandidate[] }
  | { status: 'none' | 'needsConnection' };

export type PhotoPick =
  | { status: 'picked'; coverLocalPath: string }
  | { status: 'cancelled' | 'unreadable' };

export interface Covers {
  /** Rejects only with `Cancelled`, and always once aborted, so a late answer never replaces a newer one. */
  search(title: string, signal?: AbortSignal): Promise<CoverSearch>;
  /** Caches the image and fetches the synopsis. Rejects as `search` does. */
  details(
    candidate: CoverCandidate,
    signal?: AbortSignal,
  ): Promise<CoverDetails>;
  /** Rejects when the picker fails or the file can't be written. */
  pickPhoto(): Promise<PhotoPick>;
  /** How many of these books `findMissing` would look up. */
  countMissing(bookIds: readonly Id[]): number;
  findMissing(
    bookIds: readonly Id[],
    options?: WorkOptions,
  ): Promise<MissingCoversResult>;
}

export function createCovers(
  core: Core<'documents' | 'network' | 'photoPicker'>,
  source: CoverSource,
): Covers {
  const { store, settings } = core;
  const { documents, network, photoPicker } = core.platform;
  return {
    async search(title, signal) {
      if (!isSearchableTitle(title)) {
        return { status: 'none' };
      }
      const query = { title, language: settings.get().language };
      const candidates = network.isOnline()
        ? await source.search(query, signal).catch(() => undefined)
        : undefined;
      throwIfCancelled(signal);
      if (!candidates) {
        return { status: 'needsConnection' };
      }
      return candidates.length > 0
        ? { status: 'found', candidates }
        : { status: 'none' };
    },

    details: (candidate, signal) =>
      fetchDetails(core.platform, source, candidate, signal),

    async pickPhoto() {
      const photo = await photoPicker.pick();
      if (!photo) {
        return { status: 'cancelled' };
      }
      const clean = withoutMetadata(photo.content);
      if (!clean) {
        return { status: 'unreadable' };
      }
      const coverLocalPath = await saveCoverFile(documents, clean);
      return { status: 'picked', coverLocalPath };
    },

    countMissing: bookIds =>
      store.get().books.getMany(bookIds).filter(isWorthLookingUp).length,

    findMissing: (bookIds, options) =>
      findMissingCovers(core, source, bookIds, options),
  };
}
