export const links = {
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
