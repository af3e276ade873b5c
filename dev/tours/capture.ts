import { starting, type Tour } from './tour';

const PASTED = `“I always deserve the best treatment, because I never put
up with any other.”

Austen, Jane. Emma (p. 412). Kindle Edition.`;

export const captureTours: Record<string, Tour> = {
  firstStart: {
    notebook: 'empty',
    async walk({ t, tap, stop }) {
      await stop('home');
      await tap(t('common.tabs.library'));
      await stop('books');
      await tap(t('library.lists'));
      await stop('lists');
      await tap(t('common.tabs.settings'), t('trash.title'));
      await stop('recently-deleted');
    },
  },

  firstQuote: {
    notebook: 'empty',
    async walk({ t, tap, fill, enter, see, control, page, restart, stop }) {
      await tap(t('common.addQuote'));
      await stop('editor');
      await tap(t('common.save'));
      await stop('editor-error');
      await tap(starting(`${t('editor.book')}:`));
      await stop('book-picker');
      await tap(t('books.new'));
      await fill(t('books.fields.title'), 'Dune');
      await tap(
        starting(t('covers.candidate', { number: 1, book: '' }).trim()),
      );
      await see(t('covers.pickOne'));
      await stop('new-book');
      await tap(t('books.create'));
      await fill(t('editor.text'), PASTED);
      await control(t('editor.tidy')).waitFor();
      await stop('pasted');
      await tap(t('editor.tidy'), t('dictation.start'));
      await stop('dictating');
      await page.evaluate(() => device.setPermission('dictation', 'refused'));
      await restart();
      await control(t('home.continueDraft')).waitFor();
      await stop('draft-on-home');
      await tap(t('home.continueDraft'));
      await stop('dictation-refused');
      await enter(t('editor.tags'), 'self-respect');
      await enter(t('editor.characters'), 'Emma Woodhouse');
      await stop('tags-and-characters');
      await tap(t('common.cancel'));
      await stop('unsaved-changes');
      await tap(t('common.unsaved.keep'), t('common.save'));
      await see(t('home.daily'));
      await stop('saved');
    },
  },

  quote: {
    notebook: 'sample',
    async walk({ t, tap, stop }) {
      await stop('home');
      await tap(starting(t('home.daily')));
      await stop('quote');
      await tap(t('common.edit'));
      await stop('editor');
      await tap(starting(`${t('editor.book')}:`));
      await stop('book-picker');
      await tap(t('common.close'), t('common.cancel'), t('common.delete'));
      await stop('delete');
      await tap(t('common.delete'));
      await stop('undo');
      await tap(t('common.tabs.settings'), t('trash.title'));
      await stop('recently-deleted');
      await tap(t('trash.eraseAll'));
      await stop('delete-forever');
    },
  },
};
