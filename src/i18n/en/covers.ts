export const covers = {
  label: 'Cover',
  hint: 'Covers appear as you type the title.',
  searching: 'Looking for covers…',
  fetching: 'Getting the cover…',
  pickOne: 'Tap a cover to use it.',
  noMatch: 'No covers found for this title. You can use a photo instead.',
  needsConnection: 'Covers need a connection',
  candidate: 'Cover {{number}}: {{book}}',
  find: 'Find covers',
  none: 'No cover',
  photo: 'Choose a photo',
  unreadablePhoto: 'That photo couldn’t be read. Try another one.',
};
