export const characters = {
  title: 'Character',
  new: 'New character',
  edit: 'Edit character',
  fields: {
    name: 'Name',
    otherNames: 'Other names',
    otherNamesHint: 'A nickname or a title',
    role: 'Role',
    notes: 'Notes',
  },
  alsoCalled: 'Also called {{names}}',
  appearsIn: 'Appears in',
  noQuotes:
    'Choose this character in a quote’s editor, and the quote appears here.',
  link: {
    action: 'Link to another book',
    none: 'No other book to link',
    how: 'A character is shared only within a series. Give another book the same series name, then link it here.',
  },
  unlink: {
    action: 'Remove from a book',
    title: 'Remove {{name}} from “{{title}}”?',
    message: 'That book’s quotes will no longer name this character.',
    confirm: 'Remove',
    done: 'Removed from the book',
  },
  merge: {
    action: 'Merge with another character',
    filter: 'Filter characters',
    none: 'No other character found.',
    title: 'Merge {{duplicate}} into {{kept}}?',
    message: '{{kept}} keeps the quotes, books, notes and names of both.',
    refused: 'These two can’t be merged yet',
    confirm: 'Merge',
    done: 'Characters merged',
  },
  delete: {
    title: 'Delete {{name}}?',
    message: 'Their quotes stay in your notebook.',
    done: 'Character deleted',
  },
};
