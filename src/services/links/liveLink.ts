import { existing } from '../../notebook/edit';
import type { Id } from '../../types/model';
import type { ShareLink } from '../../types/shareLink';
import { stage } from '../../utils/pace';
import { throwIfCancelled, type WorkOptions } from '../../utils/work';
import type { Store } from '../store';
import type { Packer, Parcel } from './packer';

/** Where each stage of a publish ends on its progress bar. */
export const PACKED = 0.4;
export const COVERS_SENT = 0.8;

export type LiveLink = ReturnType<typeof followLink>;

/** One link as it is right now. Once its job has been stopped, every call throws `Cancelled`. */
export function followLink(
  store: Store,
  packer: Packer,
  id: Id,
  options: WorkOptions,
) {
  let parcel: Parcel | undefined;

  function get(): ShareLink {
    throwIfCancelled(options.signal);
    return existing(store.get().shareLinks, id);
  }

  const isCurrent = (made: Parcel) => packer.isCurrent(made, get());

  return {
    options,
    get,
    isCurrent,
    snapshotOf: ({ library }: Parcel, isHeld: (hash: string) => boolean) =>
      packer.write(library, get().revision, isHeld),
    hasExpired: () => packer.hasExpired(get()),

    /** Writes nothing when the fields hold these values already. */
    update: (fieldsFor: (link: ShareLink) => Partial<ShareLink>) =>
      store.commit(() => {
        const link = get();
        const next = { ...link, ...fieldsFor(link) };
        const isSame = JSON.stringify(next) === JSON.stringify(link);
        return isSame ? {} : { shareLinks: { put: [next] } };
      }),

    async currentParcel(): Promise<Parcel> {
      while (!parcel || !isCurrent(parcel)) {
        parcel = await packer.pack(get(), stage(options, 0, PACKED));
      }
      return parcel;
    },
  };
}
