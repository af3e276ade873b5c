export const SCOPE_ICONS = {
  all: 'bookshelf',
  lists: 'format-list-bulleted',
  books: 'book-open-page-variant-outline',
} as const;

export const TOGGLES = [
  { name: 'showComments', icon: 'comment-text-outline', tone: 'phrase' },
  { name: 'showReviews', icon: 'star-outline', tone: 'idea' },
  { name: 'showCharacters', icon: 'account-group-outline', tone: 'paragraph' },
] as const;
