import { NAMES } from '../../../contract/names';

export const common = {
  shareAsLink: 'Share as link',
  exportQuotes: 'Export quotes',
  pages: {
    links: 'Share links',
    reading: 'Your reading',
  },
  linkGains: {
    title_one: 'Show more on a live link?',
    title_other: 'Show more on {{count, number}} live links?',
    message_one:
      'This adds to the page of this link: {{names}}. Whoever has the link will see it.',
    message_other:
      'This adds to the pages of these links: {{names}}. Whoever has them will see it.',
    confirm: 'Continue and share',
  },
  recovered: 'Your notebook needed a repair',
  notOpened: 'Your notebook couldn’t be opened',
  stop: 'Stop',
  saving: 'Saving…',
  failed: 'That couldn’t be done',
  rename: 'Rename',
  recoverable: 'You can bring it back from Recently deleted for 30 days.',
  appName: 'Frasario',
  save: 'Save',
  cancel: 'Cancel',
  back: 'Back',
  close: 'Close',
  done: 'Done',
  ok: 'OK',
  edit: 'Edit',
  delete: 'Delete',
  undo: 'Undo',
  undone: 'Undone',
  retry: 'Try again',
  more: 'More actions',
  clear: 'Clear',
  remove: 'Remove {{name}}',
  openSettings: 'Open system settings',
  addQuote: 'Add quote',
  noBook: 'No book',
  page: 'p. {{page}}',
  favorite: 'Favorite',
  loading: 'Opening your notebook',
  quoteCount_one: '{{count, number}} quote',
  quoteCount_other: '{{count, number}} quotes',
  bookCount_one: '{{count, number}} book',
  bookCount_other: '{{count, number}} books',
  characterCount_one: '{{count, number}} character',
  characterCount_other: '{{count, number}} characters',
  tabs: {
    home: 'Home',
    library: 'Library',
    search: 'Search',
    settings: 'Settings',
  },
  ...NAMES.en,
  unsaved: {
    title: 'Discard your changes?',
    message: 'What you changed here has not been saved.',
    discard: 'Discard',
    keep: 'Keep editing',
  },
  gone: {
    title: 'This is no longer in your notebook',
    message:
      'It was merged or deleted. What you delete waits 30 days under Recently deleted, in Settings.',
  },
  crash: {
    title: 'This screen ran into a problem',
    message: 'Your notebook is safe. Go back and try again.',
  },
  errors: {
    tagExists: 'There is already a tag named “{{name}}”.',
    needSameSeries:
      'A character can only be in several books when they share a series. Give the books the same series name first.',
    badNumber: 'Use a number, such as 2 or 2.5.',
    badRating: 'A rating goes from 0 to 5 stars.',
    required: 'This can’t be empty.',
    tooLong_one:
      '{{count, number}} character too long. The limit is {{max, number}}.',
    tooLong_other:
      '{{count, number}} characters too long. The limit is {{max, number}}.',
    diskFull:
      'Your phone is out of space, so this was not saved. Free some up and try again.',
    unexpected: 'That didn’t work. Please try again.',
  },
};
