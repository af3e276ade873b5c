import type { ShareLink } from '../../src/types/shareLink';
import { plantLink } from '../plantLink';
import { starting, type Guide, type Tour } from './tour';

const openLinks = ({ tap, t }: Guide) =>
  tap(t('common.tabs.library'), t('common.pages.links'));

async function fillEditor({ t, tap, fill, stop, page }: Guide) {
  const firstChoice = page.getByRole('dialog').getByRole('checkbox').first();
  await fill(t('links.recipient'), 'Book club');
  await stop('link-editor');
  for (const scope of ['lists', 'books'] as const) {
    await tap(starting(t(`links.scopes.${scope}`)));
    await firstChoice.click();
    await stop(`link-${scope}`);
    await tap(t('common.done'));
  }
  await tap(
    starting(t('links.scopes.all')),
    t('links.showComments'),
    t('links.showCharacters'),
    starting(t('links.limits.title')),
    starting(t('links.stop.title')),
  );
  await stop('link-stop-book');
  await fill(t('library.filter'), 'Scarlet');
  await tap(/^A Study in Scarlet/);
  await fill(t('links.stop.page'), '40');
  await tap(starting(t('links.tags.title')));
  await stop('link-tags');
  await tap(t('common.done'), starting(t('links.expiry.title')));
  await stop('link-expiry');
  await tap(t('links.expiry.inDays', { count: 30 }));
  await stop('link-limits');
}

async function openWith(guide: Guide, fields: Partial<ShareLink>) {
  await plantLink(guide, fields);
  await openLinks(guide);
}

export const linksTours: Record<string, Tour> = {
  links: {
    notebook: 'sample',
    publishes: true,
    async walk(guide) {
      const { t, tap, see, stop, page } = guide;
      await openLinks(guide);
      await stop('links-empty');
      await tap(starting(t('links.libraryName.untitled')));
      await stop('library-name');
      await tap(t('common.close'), t('links.new'));
      await fillEditor(guide);
      await tap(t('links.preview.action'));
      await see(t('links.preview.kept'));
      await stop('link-preview');
      await tap(t('links.publish'));
      await see(new RegExp(`^${t('links.status.published')}$`));
      await stop('link-ready');
      const address = await guide.text(/\/shares\//).innerText();
      await tap(t('common.close'));
      await stop('links');

      const tab = await page.context().newPage();
      await tab.goto(address);
      await stop('shared-page', tab);
      await page.evaluate(() => device.setOnline(false));
      await tap(t('links.delete.action'));
      await stop('link-delete');
      await tap(t('common.delete'));
      await see(t('links.stillOnline', { count: 1 }));
      await stop('links-delete-pending');
      await page.evaluate(() => device.setOnline(true));
      await guide.seeNo(t('links.stillOnline', { count: 1 }));
      await tab.reload();
      await stop('shared-page-not-found', tab);
      await tab.close();
    },
  },

  linkStates: {
    notebook: 'empty',
    async walk(guide) {
      const { t, tap, see, stop, page } = guide;
      // With no connection, each link stays in the state that it is given.
      await page.evaluate(() => device.setOnline(false));
      await openWith(guide, { status: 'stale' });
      await stop('link-waiting');
      await openWith(guide, {
        status: 'error',
        problem: { key: 'links.errors.tooLarge' },
      });
      await stop('link-refused');
      await openWith(guide, {
        expiresOn: '2025-03-01',
        expiresAt: '2025-03-02T00:00:00.000Z',
      });
      await stop('link-expired');
      await openWith(guide, { status: 'draft', unconfirmed: true });
      await stop('link-from-backup');
      await tap(t('links.review'));
      await see(t('links.preview.nothing'));
      await stop('link-preview-empty');
      await tap(t('common.close'), t('links.delete.action'));
      await stop('link-delete-from-backup');
    },
  },

  linksWithoutServer: {
    notebook: 'empty',
    query: '?no-share-server',
    async walk(guide) {
      await openLinks(guide);
      await guide.stop('links-no-server');
    },
  },
};
