import { starting, type Tour } from './tour';

export const searchTours: Record<string, Tour> = {
  'search-empty': {
    notebook: 'empty',
    async walk({ t, tap, see, stop }) {
      await tap(t('common.tabs.search'));
      await see(t('search.empty.title'));
      await stop('search');
      await tap(t('common.tabs.settings'), starting(t('tags.title')));
      await stop('tags');
    },
  },

  search: {
    notebook: 'sample',
    async walk({ t, tap, fill, see, stop }) {
      await tap(t('common.tabs.search'));
      await see(t('search.allTags'));
      await stop('blank');
      await fill(t('search.field'), 'holmes');
      await stop('groups');
      await fill(t('search.field'), 'watson');
      await stop('comment');
      await tap(t('selection.start'), t('selection.all'));
      await stop('selecting');
      await tap(t('selection.stop'), t('search.filterBy.kind'));
      await stop('kinds');
      await tap(t('common.kinds.idea'), t('search.filterBy.tagId'));
      await stop('tags');
      await fill(t('tags.filter'), 'truth');
      await tap(starting('truth'), t('search.filterBy.bookId'));
      await stop('books');
      await fill(t('library.filter'), 'four');
      await tap(starting('The Sign of the Four'), t('common.clear'));
      await stop('filtered');
      await fill(t('search.field'), 'imposibble');
      await see(t('search.nothing.suggestion', { text: 'impossible' }));
      await stop('nothing-found');
    },
  },

  tags: {
    notebook: 'sample',
    async walk({ t, tap, fill, stop }) {
      const menu = t('tags.actions', { name: 'dreams' });
      await tap(t('common.tabs.search'), t('search.allTags'));
      await stop('all');
      await tap(starting('dreams,'));
      await stop('quotes');
      await tap(t('common.back'), menu);
      await stop('menu');
      await tap(t('common.rename'));
      await stop('rename');
      await tap(t('common.close'), menu, t('tags.merge.action'));
      await stop('merge-into');
      await tap(starting('love,'));
      await stop('merge');
      await tap(t('common.cancel'));
      await fill(t('tags.filter'), 'zzz');
      await stop('no-match');
    },
  },
};
