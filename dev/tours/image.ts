import { CARD_STYLES } from '../../src/notebook/cards/cards';
import { starting, type Tour } from './tour';

export const imageTours: Record<string, Tour> = {
  image: {
    notebook: 'sample',
    async walk({ t, tap, fill, stop }) {
      await tap(starting(t('home.daily')), t('quote.shareImage'));
      for (const style of CARD_STYLES) {
        await tap(t(`image.styles.${style}`));
        await stop(style);
      }
      await tap(t('common.back'), t('common.edit'));
      await fill(t('editor.text'), 'Words, words, words. '.repeat(70));
      await tap(t('common.save'), t('quote.shareImage'), t('image.next'));
      await stop('continued');
    },
  },
};
