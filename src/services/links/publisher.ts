import { isDeleting } from '../../notebook/links/state';
import type { Id } from '../../types/model';
import type { ShareBackend } from '../../types/shareBackend';
import type { ShareLink } from '../../types/shareLink';
import { idsOf } from '../../utils/arrays';
import { createObservable, type Observable } from '../../utils/observable';
import { throwIfCancelled } from '../../utils/work';
import type { Core } from '../core';
import { createCoverImages } from './coverImages';
import { heldParts } from './heldParts';
import { followLink } from './liveLink';
import { createPacker } from './packer';
import { createRefresher } from './refresher';
import { createRetryingJob, type RetryingJob } from './retryingJob';
import { createSender } from './sender';

export type PublisherCore = Core<
  'clock' | 'documents' | 'keyValues' | 'lifecycle' | 'network' | 'shareBackend'
>;

/** From 0 to 1 for each link that is being published right now. */
export type PublishProgress = Readonly<Partial<Record<Id, number>>>;

export interface Publisher {
  progress: Observable<PublishProgress>;
  /** Tries a failed link at once, without waiting out its rest. */
  retry(link: ShareLink): void;
  stop(): void;
}

function jobMakers(
  core: PublisherCore,
  backend: ShareBackend,
  report: (id: Id, fraction?: number) => void,
) {
  const { store, platform } = core;
  const covers = createCoverImages(core);
  const packer = createPacker(core, covers);

  const publishing = ({ id, slug }: ShareLink) =>
    createRetryingJob(signal => {
      const link = followLink(store, packer, id, {
        signal,
        onProgress: fraction => report(id, fraction),
      });
      const held = heldParts(platform.keyValues, slug);
      const send = createSender(link, backend, covers, held);
      const refresh = createRefresher(core, link, send);
      return resting => refresh(resting).finally(() => report(id));
    });

  const deleting = (link: ShareLink) =>
    createRetryingJob(signal => async resting => {
      if (!resting && platform.network.isOnline()) {
        await backend.remove(link);
        await heldParts(platform.keyValues, link.slug).forget();
        throwIfCancelled(signal);
        // By address, since a backup may have taken over the row's id meanwhile.
        await store.commit(({ shareLinks }) => {
          const done = shareLinks
            .all()
            .filter(({ slug }) => slug === link.slug);
          return { shareLinks: { remove: idsOf(done) } };
        });
      }
    });

  return { publishing, deleting };
}

/** Keeps each live link's page equal to the notebook, and sees each delete through. With no server it does nothing. */
export function startPublisher(core: PublisherCore): Publisher {
  const { store, settings, platform } = core;
  const progress = createObservable<PublishProgress>({});
  if (!platform.shareBackend) {
    return { progress, retry() {}, stop() {} };
  }

  function report(id: Id, fraction?: number) {
    // Checking a page that is up to date is not worth a progress bar.
    const isQuiet = store.get().shareLinks.get(id)?.status === 'published';
    const shown = isQuiet
      ? undefined
      : fraction && Math.round(fraction * 100) / 100;
    if (shown !== progress.get()[id]) {
      progress.set({ ...progress.get(), [id]: shown });
    }
  }

  const makers = jobMakers(core, platform.shareBackend, report);
  let jobs = new Map<string, RetryingJob>();
  let links = store.get().shareLinks;

  /** A link that is deleted, paused or given a new address loses its job at once, even in the middle of a publish. */
  function assignJobs(start: 'runNow' | 'runSoon') {
    const old = jobs;
    jobs = new Map();
    for (const link of links.all().filter(({ status }) => status !== 'draft')) {
      const task = isDeleting(link) ? 'deleting' : 'publishing';
      const key = `${task} ${link.slug}`;
      jobs.set(key, old.get(key) ?? makers[task](link));
    }
    old.forEach((job, key) => jobs.has(key) || job.stop());
    jobs.forEach((job, key) => old.has(key) || job[start]());
  }

  const runSoon = () => jobs.forEach(job => job.runSoon());
  const runNow = () => jobs.forEach(job => job.runNow());

  const subscriptions = [
    store.subscribe(() => {
      if (links !== store.get().shareLinks) {
        links = store.get().shareLinks;
        assignJobs('runNow');
      }
      runSoon();
    }),
    settings.subscribe(runSoon),
    platform.network.onChange(online => online && runNow()),
    platform.lifecycle.onForeground(runNow),
  ];
  // The first screen paints first.
  assignJobs('runSoon');

  return {
    progress,
    retry: ({ slug }) => jobs.get(`publishing ${slug}`)?.runNow(),
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      jobs.forEach(job => job.stop());
    },
  };
}
