export const links = {
  new: 'New link',
  edit: 'Edit link',
  publish: 'Publish',
  update: 'Update the page',
  review: 'Review and publish',
  saved: 'Link saved',
  copy: 'Copy link',
  copied: 'Link copied',
  send: 'Send',
  qrCode: 'QR code',
  linkFor: 'Link for {{name}}',
  anyoneCanOpen:
    'Anyone with this link can open it in a browser, with nothing to install.',
  createdOn: 'Created {{date}}',
  publishedOn: 'Last published {{date}}',
  neverPublished: 'Not published yet',
  lastDay: 'Last day: {{date}}',
  andMore_one: '{{names}} and {{count, number}} more',
  andMore_other: '{{names}} and {{count, number}} more',
  stillOnline_one:
    'A deleted link’s page is still online. It comes down as soon as the server can be reached.',
  stillOnline_other:
    'The pages of {{count, number}} deleted links are still online. They come down as soon as the server can be reached.',
  empty: {
    title: 'Share what you read',
    message:
      'Make a link for each person and choose what it shows. It keeps itself up to date, and you can delete it anytime.',
  },
  noServer: {
    title: 'Links are off in this version',
    message:
      'This copy of Frasario was built without a share server’s address. You can still send a quote as an image, or export your quotes.',
  },
  libraryName: {
    title: 'Name your library',
    label: 'Library name',
    hint: 'The title of your shared pages',
    untitled: 'A library of quotes',
  },
  status: {
    published: 'Published',
    publishing: 'Publishing…',
    waiting: 'Waiting for a connection',
    error: 'Couldn’t publish',
    expired: 'Expired',
    paused: 'Needs your confirmation',
    draft: 'Draft',
  },
  notes: {
    behind: 'Until you’re back online, the page shows what it did before.',
    notOpenYet:
      'You can send the link now. Its page opens once you’re back online.',
    expired:
      'The page no longer opens. To reopen it, edit the link and choose a later date.',
    paused:
      'This link came from a backup or a recovery. Its page may still be online, and nothing is sent to it until you review it.',
  },
  delete: {
    action: 'Delete link',
    title: 'Delete the link for {{name}}?',
    message:
      'Its page is erased and the address never opens again. This can’t be undone.',
    fromBackup:
      'It came from a backup. If it’s someone else’s, remove it only from this phone. Deleting its page can’t be undone.',
    withPage: 'Delete link and page',
    onlyHere: 'Remove only from this phone',
    done: 'Link deleted',
  },
  recipient: 'Who is it for?',
  recipientHint: 'Only you see this name',
  scopes: {
    title: 'What to share',
    all: 'Whole library',
    lists: 'Some lists',
    books: 'Some books',
  },
  scopeHints: {
    all: 'Also what you add later',
    lists: 'Follows them as they change',
    books: 'Only the ones you choose',
  },
  choose: {
    lists: 'Choose lists',
    books: 'Choose books',
    noLists:
      'You have no lists yet. Make one in Library, or share some books instead.',
  },
  gone: {
    lists: 'Its lists are gone, so it shows nothing',
    books: 'Its books are gone, so it shows nothing',
    tags: 'Its tags are gone, so it shows nothing',
    stopBook: 'A deleted book',
  },
  alsoShow: 'Also show',
  showComments: 'Comments',
  showReviews: 'Reviews',
  showCharacters: 'Characters',
  favoritesOnly: 'Favorites only',
  limits: {
    title: 'Limits',
    hint: 'Spoilers, favorites, tags, expiration',
  },
  stop: {
    title: 'Stop at a page',
    hint: 'No spoilers for someone still reading',
    whichBook: 'Which book are they reading?',
    none: 'Don’t stop at a page',
    page: 'Last page they have read',
    explained:
      'Later quotes, quotes with no page or no book, your review, later volumes, roles and characters not yet quoted stay on your phone.',
    summary: '{{title}}, up to p. {{page}}',
  },
  tags: {
    title: 'Tags',
    any: 'Any tag or none',
    filter: 'Filter tags',
    none: 'Tag some quotes, and you can share just those.',
    noMatch: 'No tag matches. Try part of its name.',
  },
  expiry: {
    title: 'Expires',
    never: 'Never',
    inDays_one: 'In {{count, number}} day',
    inDays_other: 'In {{count, number}} days',
    explained:
      'Choose the last day the page opens. After that, the server erases it.',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
  },
  preview: {
    action: 'Preview',
    title: 'What leaves your phone',
    loading: 'Preparing the preview',
    sent: 'On the page',
    kept: 'Stays on your phone',
    heldBack: '{{heldBack}}, by this link’s limits or “Never share”',
    alwaysKept:
      'Who the link is for, your tags and dates, and all that isn’t shown below',
    nothing:
      'The page would be empty for now. Go back to choose more, or publish it and it fills as you save quotes that fit.',
    checkSeries:
      'This link came from a backup and stops at a page. If that book’s series has changed, it may show a volume that it used to hold back. Check the books below.',
    covers_one: '{{count, number}} cover',
    covers_other: '{{count, number}} covers',
    comments_one: '{{count, number}} comment',
    comments_other: '{{count, number}} comments',
    reviews_one: '{{count, number}} review',
    reviews_other: '{{count, number}} reviews',
  },
  errors: {
    noBooks: 'Choose at least one book.',
    noLists: 'Choose at least one list.',
    badPage: 'Enter the page as a whole number.',
    pastDate: 'That date has passed. Choose today or a later day.',
    stopBookGone:
      'The book where this link stops is no longer in your notebook. Choose another book, or remove the stop.',
    unreachable:
      'The page couldn’t be updated. Frasario will keep trying on its own.',
    tooLarge:
      'This is more than one page can hold. Share fewer books, or split them among several links.',
    refused:
      'The server didn’t accept this page ({{field}}). Update Frasario and try again.',
    notOwner:
      'The server doesn’t recognize this link as yours. Delete it and create a new one.',
    takenDown:
      'This page was taken down, and its address no longer opens. Publish again to get a new address.',
  },
};
