export const books = {
  title: 'Book',
  new: 'New book',
  edit: 'Edit book',
  create: 'Create book',
  choose: 'Choose a book',
  saved: 'Book saved',
  fields: {
    title: 'Title',
    author: 'Author',
    seriesName: 'Series',
    seriesNumber: 'Number in the series',
    genre: 'Genre',
    rating: 'Rating',
    review: 'Review',
    synopsis: 'Synopsis',
  },
  stars_one: '{{count, number}} star',
  stars_other: '{{count, number}} stars',
  volume: 'Book {{number, number}}',
  readMore: 'Read more',
  readLess: 'Show less',
  quoteOrder: 'Order of the quotes',
  byKind: 'By kind',
  byPage: 'By page',
  noQuotes: {
    title: 'No quotes here yet',
    message: 'Tap + to save the first one.',
  },
  addToList: 'Add to list',
  skipDaily: 'Leave out of the daily quote',
  includeDaily: 'Include in the daily quote',
  skipped: 'Not in the daily quote',
  delete: {
    title: 'Delete “{{title}}”?',
    message_one:
      'It has {{count, number}} quote. You can keep it as “no book”, or delete it too.',
    message_other:
      'It has {{count, number}} quotes. You can keep them as “no book”, or delete them too.',
    keep: 'Delete book, keep quotes',
    all: 'Delete book and quotes',
    done: 'Book deleted',
  },
  leavingSeries: {
    title: 'Take this book out of its series?',
    message:
      'It gets its own copy of the characters that it shares ({{names}}), and its quotes follow the copies.',
    confirm: 'Leave the series',
  },
  series: {
    rename: 'Rename series',
    cast: 'Cast',
    noCast:
      'Name a character on a quote from these books, and they appear here.',
  },
};
