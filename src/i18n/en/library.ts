export const library = {
  view: 'Show',
  books: 'Books',
  lists: 'Lists',
  filter: 'Filter books',
  sort: 'Sort books',
  orders: {
    title: 'Title',
    author: 'Author',
    added: 'Date added',
  },
  empty: {
    title: 'Your shelf is empty',
    message: 'Add the book you are reading, and its quotes will gather here.',
    action: 'Add a book',
  },
  noMatch: {
    title: 'No book matches “{{text}}”',
    message: 'Try part of a title, an author or a series.',
  },
};
