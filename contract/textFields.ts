/** Each text field's rule, for the forms, the notebook, imports, backups and the server alike. Lengths are in code points. */
export const TEXT_FIELDS = {
  quoteText: { required: true, max: 5000 },
  page: { required: false, max: 40 },
  comment: { required: false, max: 20000 },
  bookTitle: { required: true, max: 300 },
  author: { required: false, max: 1000 },
  seriesName: { required: false, max: 300 },
  genre: { required: false, max: 120 },
  review: { required: false, max: 50000 },
  synopsis: { required: false, max: 20000 },
  characterName: { required: true, max: 120 },
  characterNotes: { required: false, max: 50000 },
  tagName: { required: true, max: 40 },
  listName: { required: true, max: 60 },
  recipientLabel: { required: true, max: 60 },
  libraryName: { required: false, max: 80 },
} as const;

export type TextField = keyof typeof TEXT_FIELDS;
