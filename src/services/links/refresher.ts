import { currentGuard } from '../../notebook/links/stop';
import { withNewAddress } from '../../notebook/links/takeDown';
import { ShareError } from '../../types/shareBackend';
import type { ShareLink } from '../../types/shareLink';
import type { Message } from '../../utils/refusal';
import type { Core } from '../core';
import type { LiveLink } from './liveLink';
import type { Parcel } from './packer';

/** The reason, for a refusal that no retry mends. */
function lastingProblem({ body }: ShareError): Message | undefined {
  switch (body.error) {
    case 'too-large':
      return { key: 'links.errors.tooLarge' };
    case 'invalid':
      return { key: 'links.errors.refused', values: { field: body.field } };
    case 'unauthorized':
    case 'forbidden':
      return { key: 'links.errors.notOwner' };
    default:
      return undefined;
  }
}

/** Returns one turn at keeping a link's page and status up to date. It rejects when a retry may help. */
export function createRefresher(
  { platform: { clock, network }, store }: Core<'clock' | 'network'>,
  link: LiveLink,
  send: () => Promise<Parcel>,
) {
  let refusedDigest: string | undefined;

  const settled = (parcel: Parcel): Partial<ShareLink> => ({
    status: link.isCurrent(parcel) ? 'published' : 'stale',
    problem: undefined,
  });

  async function recordFailure(error: unknown, digest: string) {
    if (error instanceof ShareError && error.body.error === 'deleted') {
      await link.update(withNewAddress);
      return;
    }
    const lasting = error instanceof ShareError && lastingProblem(error);
    await link.update(() => ({
      status: 'error',
      problem: lasting || { key: 'links.errors.unreachable' },
    }));
    if (!lasting) {
      throw error;
    }
    refusedDigest = digest;
  }

  async function publish(digest: string) {
    refusedDigest = undefined;
    try {
      const sent = await send();
      await link.update(() => ({
        ...settled(sent),
        publishedDigest: sent.library.hash,
        lastPublishedAt: clock.now().toISOString(),
      }));
    } catch (error) {
      await recordFailure(error, digest);
    }
  }

  return async function refresh(resting: boolean) {
    await link.update(row => ({ stopGuard: currentGuard(store.get(), row) }));
    // The server has the date, and closes the page by its own clock.
    if (link.hasExpired() && link.get().status === 'published') {
      return;
    }
    const parcel = await link.currentParcel();
    const digest = parcel.library.hash;
    const { status, publishedDigest } = link.get();
    if (digest === publishedDigest) {
      if (status !== 'published') {
        await link.update(() => settled(parcel));
      }
      return;
    }
    if (status === 'published') {
      await link.update(() => ({ status: 'stale' }));
    }
    const mustWait =
      status === 'error' && (resting || digest === refusedDigest);
    if (network.isOnline() && !mustWait) {
      await publish(digest);
    }
  };
}
