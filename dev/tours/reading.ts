import type { Tour } from './tour';

/** A month’s label ends with its count. */
const WITH_QUOTES = /, [1-9]/;

export const readingTours: Record<string, Tour> = {
  reading: {
    notebook: 'sample',
    async walk({ t, tap, control, heading, stop }) {
      await tap(t('common.pages.reading'));
      await heading(t('reading.books')).waitFor();
      await stop('year');
      await control(WITH_QUOTES).first().click();
      await stop('month');
      await tap(t('common.close'));
      await heading(t('reading.books')).scrollIntoViewIfNeeded();
      await stop('rankings');
    },
  },
};
