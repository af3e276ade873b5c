import { NAMES } from '../../../contract/names';

export const en = {
  untitled: 'A library of quotes',
  dedication: 'Shared with you',
  books_one: '{{count, number}} book',
  books_other: '{{count, number}} books',
  quotes_one: '{{count, number}} quote',
  quotes_other: '{{count, number}} quotes',
  shelf: 'Bookshelf',
  backToShelf: 'Back to the shelf',
  noBook: 'Other quotes',
  continued: 'Continued',
  volume: 'book {{number, number}}',
  rating: 'Rated {{rating}} out of 5',
  synopsis: 'Synopsis',
  review: 'Review',
  characters: 'Characters',
  quotesHeading: 'Quotes',
  comment: 'Comment',
  onPage: 'p.',
  index: 'Index of books',
  pages: 'Pages',
  page: 'Page {{page, number}}',
  pageOf: 'Page {{page, number}} of {{pageCount, number}}',
  previous: 'Previous',
  next: 'Next',
  firstPage: 'Start reading',
  empty: 'Nothing here yet. This page updates on its own, so come back later.',
  colophon: 'Frasario, a notebook for quotes',
  ...NAMES.en,
  notices: {
    notFound: {
      title: 'Page not found',
      advice:
        'The link may have expired or been deleted, or the address may be incomplete. Ask whoever sent it for a new one.',
    },
    unavailable: {
      title: 'Back in a moment',
      advice: 'This page can’t be opened right now. Try again in a minute.',
    },
  },
};

export type NoticeName = keyof typeof en.notices;
