export const editor = {
  namesakeHere: {
    title: '{{name}} is already in this book',
    message:
      'If it is the same character, what you wrote is added to their page.',
    link: 'It’s the same one',
  },
  newTitle: 'New quote',
  editTitle: 'Edit quote',
  text: 'Quote',
  textHint: 'The words you want to keep',
  book: 'Book',
  kind: 'Kind',
  page: 'Page',
  comment: 'Comment',
  commentHint: 'What it means to you',
  tags: 'Tags',
  tagsHint: 'Type a tag',
  characters: 'Characters',
  charactersHint: 'Type a name',
  add: 'Add {{name}}',
  addNamed: 'Add {{name}}, named in the text',
  create: 'Create “{{name}}”',
  saveAndAdd: 'Save and add another',
  saved: 'Quote saved',
  tidy: 'Tidy text',
  undoTidy: 'Undo tidying',
  draftRestored: 'Your unsaved draft is back',
  namesake: {
    title: '{{name}} is already in this series',
    message:
      'Link that character to this book, and their quotes stay together on one page.',
    link: 'Link {{name}}',
    another: 'Create another',
  },
  moving: {
    title: 'Change the book?',
    message_one: '{{names}} isn’t in that book, and will be taken off.',
    message_other:
      'These characters aren’t in that book, and will be taken off: {{names}}.',
    confirm: 'Change book',
  },
};
