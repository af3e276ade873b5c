export const lists = {
  title: 'List',
  new: 'New list',
  name: 'List name',
  rename: 'Rename list',
  none: {
    title: 'No lists yet',
    message:
      'Group your books any way you like: a book club, a year, the ones to reread.',
  },
  empty: {
    title: 'This list is empty',
    message: 'Add books, then put them in any order.',
  },
  addBooks: 'Add books',
  bookActions: 'Move or remove {{title}}',
  dragHint: 'Hold a book to drag it.',
  moveUp: 'Move up',
  moveDown: 'Move down',
  removeBook: 'Remove from list',
  bookRemoved: 'Removed from the list',
  delete: {
    title: 'Delete “{{name}}”?',
    message: 'Its books stay in your library.',
    done: 'List deleted',
  },
};
