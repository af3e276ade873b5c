import type { Guide, Tour } from './tour';

async function openBook({ t, tap }: Guide) {
  await tap(t('common.tabs.library'), /^A Study in Scarlet/);
}

export const libraryTours: Record<string, Tour> = {
  book: {
    notebook: 'sample',
    async walk(guide) {
      const { t, tap, fill, page, see, stop } = guide;
      const peek = async (
        control: string,
        name: string,
        way = t('common.close'),
      ) => {
        await tap(control);
        await stop(name);
        await tap(way);
      };
      await tap(t('common.tabs.library'));
      await stop('books');
      await peek(t('library.sort'), 'sort');
      await openBook(guide);
      await stop('book');
      await peek(t('books.addToList'), 'add-to-list');
      await tap(t('common.more'));
      await stop('menu');
      await peek(t('common.delete'), 'delete', t('common.cancel'));
      await tap(t('books.byKind'), t('selection.start'), t('selection.all'));
      await page.mouse.move(100, 200);
      await page.mouse.wheel(0, 3000);
      await stop('selecting');
      await peek(t('selection.tag'), 'add-tags');
      await peek(t('selection.kind'), 'set-kind');
      await tap(t('selection.stop'), t('common.edit'));
      await page.evaluate(() => device.setOnline(false));
      await tap(t('covers.find'));
      await see(t('covers.needsConnection'));
      await stop('editor');
      await fill(t('books.fields.seriesName'), '');
      await fill(
        t('books.fields.review'),
        'Quick, though the second half drags.',
      );
      await stop('editor-details');
      await tap(t('common.save'));
      await stop('leaving-series');
    },
  },

  cast: {
    notebook: 'sample',
    async walk(guide) {
      const { t, tap, stop } = guide;
      await openBook(guide);
      await tap(/^Sherlock Holmes ·/);
      await stop('series');
      await tap(t('common.back'), 'Sherlock Holmes');
      await stop('character');
      await tap(t('characters.link.action'));
      await stop('nothing-to-link');
      await tap(t('common.ok'), t('common.edit'));
      await stop('editor');
      await tap(t('common.cancel'), t('common.more'));
      await stop('menu');
      await tap(t('characters.unlink.action'));
      await stop('choose-book');
      await tap(
        t('common.close'),
        t('common.more'),
        t('characters.merge.action'),
      );
      await stop('choose-duplicate');
      await guide.fill(t('characters.merge.filter'), 'Watson');
      await tap(/^John Watson/);
      await stop('merge');
    },
  },

  list: {
    notebook: 'sample',
    async walk({ t, tap, fill, stop }) {
      await tap(t('common.tabs.library'), t('library.lists'));
      await stop('lists');
      await tap(t('lists.new'));
      await fill(t('lists.name'), 'A long winter');
      await stop('new-list');
      await tap(t('common.save'), /^A long winter/);
      await stop('empty-list');
      await tap(t('lists.addBooks'), /^A Study in Scarlet/, /^Dom Casmurro/);
      await stop('add-books');
      await tap(t('common.done'));
      await stop('list');
      await tap(t('lists.bookActions', { title: 'Dom Casmurro' }));
      await stop('move-book');
      await tap(t('common.close'), t('common.more'));
      await stop('menu');
    },
  },
};
