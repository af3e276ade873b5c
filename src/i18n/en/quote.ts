export const quote = {
  title: 'Quote',
  savedOn: 'Saved {{date}}',
  shareImage: 'Share as image',
  copy: 'Copy',
  copied: 'Quote copied',
  skipDaily: 'Leave out of the daily quote',
  neverShare: 'Never share',
  neverShareHint: 'Keeps it off every link',
  deleteTitle_one: 'Delete this quote?',
  deleteTitle_other: 'Delete {{count, number}} quotes?',
  deleteMessage_one: 'You can bring it back from Recently deleted for 30 days.',
  deleteMessage_other:
    'You can bring them back from Recently deleted for 30 days.',
  deleted_one: 'Quote deleted',
  deleted_other: '{{count, number}} quotes deleted',
};
