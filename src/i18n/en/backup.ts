export const backup = {
  nothing: 'No quotes and no books',
  export: {
    title: 'Export backup',
    last: 'Last backup: {{date}}',
    never: 'No backup yet',
    writing: 'Preparing your backup…',
    done: 'Backup exported',
    coversLeftOut_one:
      '{{count, number}} cover was unreadable or too large, so it was left out. Everything else is in the backup.',
    coversLeftOut_other:
      '{{count, number}} covers were unreadable or too large, so they were left out. Everything else is in the backup.',
  },
  import: {
    title: 'Import backup',
    hint: 'Merge it, or replace this notebook',
    reading: 'Reading the backup…',
    holds: 'In this backup',
    how: 'What to do with it',
    comparing: 'Comparing with your notebook…',
  },
  counts: {
    quotes_one: 'Quote',
    quotes_other: 'Quotes',
    books_one: 'Book',
    books_other: 'Books',
    covers_one: 'Cover',
    covers_other: 'Covers',
    characters_one: 'Character',
    characters_other: 'Characters',
    tags_one: 'Tag',
    tags_other: 'Tags',
    lists_one: 'List',
    lists_other: 'Lists',
    shareLinks_one: 'Link',
    shareLinks_other: 'Links',
  },
  merge: {
    title: 'Merge',
    hint: 'Keeps what you have and adds what’s missing. Where both have the same item, the newer one wins.',
    action: 'Merge into my notebook',
    saving: 'Merging…',
    done: 'Backup merged',
    added: 'Added',
    updated: 'Updated',
    nothingNew: 'Your notebook already had everything in this backup.',
  },
  replace: {
    title: 'Replace',
    hint: 'Your notebook and settings become those of the backup.',
    action: 'Replace my notebook',
    question: 'Replace your notebook?',
    kept: 'The notebook you have now is set aside, and you can bring it back from Settings.',
    saving: 'Restoring your notebook…',
    done: 'Notebook restored',
    settingsFailed:
      'Its settings couldn’t be saved. Check the theme, the language, the reminder and your library’s name.',
  },
  links: {
    takenDown_one:
      'This link will be taken down, and its page will stop opening: {{names}}.',
    takenDown_other:
      'These links will be taken down, and their pages will stop opening: {{names}}.',
    leftOnline_one:
      'This link came from a backup, and its page will stay online: {{names}}. If it is yours, delete it in Share links first.',
    leftOnline_other:
      'These links came from a backup, and their pages will stay online: {{names}}. If they are yours, delete them in Share links first.',
    waiting_one:
      '{{count, number}} link came with it. It publishes nothing until you confirm it in Share links.',
    waiting_other:
      '{{count, number}} links came with it. They publish nothing until you confirm them in Share links.',
    review: 'Review links',
  },
  bringBack: {
    title: 'Bring back a notebook',
    replacedOn: 'Replaced on {{date}}',
  },
  deleteAll: {
    title: 'Delete all data',
    question: 'Delete all data?',
    message:
      'Every quote, book and cover is erased from this phone, along with Recently deleted and any replaced notebook. This can’t be undone.',
    noBackup: 'You haven’t exported a backup.',
    action: 'Delete everything',
    deleting: 'Deleting everything…',
    done: 'All data deleted',
  },
  rows: {
    books: 'Book {{position, number}}',
    quotes: 'Quote {{position, number}}',
    characters: 'Character {{position, number}}',
    tags: 'Tag {{position, number}}',
    lists: 'List {{position, number}}',
    shareLinks: 'Link {{position, number}}',
    imports: 'Import record {{position, number}}',
    covers: 'Cover {{position, number}}',
  },
  errors: {
    notABackup:
      'This file isn’t a Frasario backup. Choose the file that Export backup made.',
    newerVersion:
      'This backup was made by a newer version of Frasario. Update the app to import it.',
    cutShort:
      'This backup is cut short. It may not have finished copying or downloading, so get the file again.',
    damaged:
      'This backup is damaged: part of it isn’t valid JSON. Use the original file, or export a new backup.',
    encoding:
      'This backup was saved again in another text encoding. Use the original file, or save it as UTF-8.',
    tooLarge:
      'This file is {{size, number}} MB. A backup can be up to {{limit, number}} MB. Check that it’s the right file.',
    tooMuchText:
      'There’s too much text for one backup. The limit is {{limit, number}} MB, not counting covers. Use Export quotes instead.',
    itemTooLarge:
      'An item in this backup is over the limit of {{limit, number}} MB. Use the original file, or export a new backup.',
    badPart:
      'The “{{field}}” part of this backup isn’t valid. Use the original file, or export a new backup.',
    badField:
      '$t(backup.rows.{{section}}) in this backup can’t be read: its “{{field}}” field is missing, too long or not valid. Use the original file, or export a new backup.',
    repeatedId:
      '$t(backup.rows.{{section}}) in this backup repeats an ID that’s already in use. Use the original file, or export a new backup.',
    unknownId:
      '$t(backup.rows.{{section}}) in this backup points, in “{{field}}”, to an ID that isn’t in the file. Use the original file, or export a new backup.',
    copyDamaged:
      'That earlier notebook is damaged or gone, so it can’t be brought back. If you have a backup, import it.',
  },
};
