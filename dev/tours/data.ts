import { plantLink } from '../plantLink';
import { starting, type Guide, type Tour } from './tour';

const aFile = (name: string, text: string) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
});

const CLIPPINGS = aFile(
  'My Clippings.txt',
  [
    [
      'Walden (Thoreau, Henry David)',
      'Highlight',
      'The sun is but a morning star.',
    ],
    ['Walden (Thoreau, Henry David)', 'Highlight', 'Simplify, simplify.'],
    ['Walden (Thoreau, Henry David)', 'Bookmark', ''],
    [
      'A Study in Scarlet (Doyle, Arthur Conan)',
      'Highlight',
      'There is nothing new under the sun.',
    ],
    [
      'Frankenstein; or, The Modern Prometheus (Shelley, Mary)',
      'Highlight',
      'Beware; for I am fearless, and therefore powerful.',
    ],
    ['Candide (Voltaire)', 'Highlight', 'Il faut cultiver notre jardin.'],
    [
      'Candide (Voltaire)',
      'Highlight',
      '<You have reached the clipping limit for this item>',
    ],
  ]
    .map(
      ([book, kind, text], index) =>
        `${book}\n- Your ${kind} on Location ${
          index + 1
        }00 | Added on Monday, March 4, 2024 9:15:02 PM\n\n${text}\n==========\n`,
    )
    .join(''),
);

async function importHighlights({ t, tap, pick, see, seeNo, stop }: Guide) {
  const choose = t('importScreen.choose');
  await tap(t('common.tabs.settings'), starting(t('importScreen.row')));
  await stop('import-guide');
  await pick(choose, aFile('letter.txt', 'Dear reader'));
  await see(t('common.failed'));
  await stop('import-refused');
  await tap(t('common.ok'));

  await pick(choose, CLIPPINGS);
  await see(t('importScreen.selectNone'));
  await stop('import-preview');
  await tap(starting(t('importScreen.skipped', { count: 2 })));
  await stop('import-skipped');
  await tap(t('common.close'), t('importScreen.save.quotes', { count: 5 }));
  await see(t('importScreen.done.title'));
  await stop('import-done');
  await tap(t('covers.find'));
  await stop('import-finding-covers');
  await seeNo(t('covers.searching'));
  await stop('import-covers-found');

  await tap(t('common.back'), starting(t('importScreen.row')));
  await pick(choose, CLIPPINGS);
  await see(t('importScreen.nothingNew'));
  await stop('import-nothing-new');
}

async function exportBackup({ t, page, tap }: Guide) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(t('common.tabs.settings'), starting(t('backup.export.title'))),
  ]);
  return download.path();
}

async function startReplace({ t, tap, pick, see }: Guide, backup: string) {
  await pick(starting(t('backup.import.title')), backup);
  await tap(
    starting(`${t('backup.replace.title')}, `),
    t('backup.replace.action'),
  );
  await see(t('backup.replace.question'));
}

async function backUp(guide: Guide) {
  const { t, tap, pick, see, seeNo, stop } = guide;
  const backup = await exportBackup(guide);
  await stop('backup-exported');
  await tap(starting(t('common.exportQuotes')));
  await seeNo(t('backup.export.done'));
  await stop('export-formats');
  await tap(t('common.close'));

  await pick(starting(t('backup.import.title')), backup);
  await see(t('backup.import.holds'));
  await stop('backup-contents');
  await tap(t('backup.merge.action'));
  await see(t('backup.merge.done'));
  await stop('backup-merged');
  await tap(t('common.done'));

  await startReplace(guide, backup);
  await stop('backup-replace');
  await tap(t('backup.replace.title'));
  await see(t('backup.replace.done'));
  await stop('backup-restored');
  await tap(t('common.done'), starting(t('backup.bringBack.title')));
  await stop('backup-bring-back');
  await tap(t('common.close'), t('backup.deleteAll.title'));
  await stop('delete-all');
}

/** Offline, so that the link stays live and nothing is sent. */
async function withLiveLink(guide: Guide) {
  const { t, page, tap, pick, see, stop } = guide;
  const backup = await exportBackup(guide);
  await page.evaluate(() => device.setOnline(false));
  await plantLink(guide, {});
  const backupWithLink = await exportBackup(guide);

  await tap(starting(t('importScreen.row')));
  await pick(t('importScreen.choose'), CLIPPINGS);
  await see(t('importScreen.selectNone'));
  await stop('import-names-link');
  await tap(t('importScreen.save.quotes', { count: 5 }));
  await see(t('common.linkGains.confirm'));
  await stop('import-asks-about-link');
  await tap(t('common.cancel'), t('common.back'));

  await startReplace(guide, backup);
  await stop('replace-takes-link-down');
  await tap(t('common.cancel'));
  await startReplace(guide, backupWithLink);
  await tap(t('backup.replace.title'));
  await see(t('backup.links.review'));
  await stop('link-waits');
}

export const dataTours: Record<string, Tour> = {
  import: { notebook: 'sample', walk: importHighlights },
  backup: { notebook: 'sample', walk: backUp },
  dataWithLink: { notebook: 'sample', walk: withLiveLink },
  nothingToExport: {
    notebook: 'empty',
    async walk({ t, tap, stop }) {
      await tap(t('common.tabs.settings'), starting(t('common.exportQuotes')));
      await stop('export-nothing');
    },
  },
};
