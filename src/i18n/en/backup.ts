export const backup = {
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
    notABackup: 'This file isn’t a Frasario backup.',
    newerVersion:
      'This backup was made by a newer version of Frasario. Update the app to import it.',
    cutShort:
      'This backup is cut short. It may not have finished copying or downloading, so get the file again.',
    damaged: 'This backup is damaged: part of it isn’t valid JSON.',
    encoding:
      'This backup was saved again in another text encoding. Use the original file, or save it as UTF-8.',
    tooLarge:
      'This file is {{size, number}} MB. A backup can be up to {{limit, number}} MB.',
    tooMuchText:
      'There’s too much text for one backup. The limit is {{limit, number}} MB, not counting covers.',
    itemTooLarge:
      'An item in this backup is over the limit of {{limit, number}} MB.',
    badPart: 'The “{{field}}” part of this backup isn’t valid.',
    badField:
      '$t(backup.rows.{{section}}) in this backup can’t be read: its “{{field}}” field is missing, too long or not valid.',
    repeatedId:
      '$t(backup.rows.{{section}}) in this backup repeats an ID that’s already in use.',
    unknownId:
      '$t(backup.rows.{{section}}) in this backup points, in “{{field}}”, to an ID that isn’t in the file.',
    copyDamaged:
      'That earlier notebook is damaged or gone, so it can’t be brought back.',
  },
};
