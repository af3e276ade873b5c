export const trash = {
  title: 'Recently deleted',
  hint: 'What you delete waits here for 30 days',
  empty: 'Nothing has been deleted',
  daysLeft_one: '{{count, number}} day left',
  daysLeft_other: '{{count, number}} days left',
  restore: 'Restore',
  restored: 'Restored to your notebook',
  erase: 'Delete forever',
  eraseAll: 'Empty Recently deleted',
  eraseTitle_one: 'Delete this forever?',
  eraseTitle_other: 'Delete all {{count, number}} items forever?',
  eraseMessage: 'This can’t be undone.',
};
