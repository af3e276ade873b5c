export const exportSheet = {
  everything: 'Everything, as Markdown or CSV',
  markdown: {
    title: 'Markdown',
    hint: 'To read, or to keep in a notes app',
  },
  csv: {
    title: 'CSV',
    hint: 'For a spreadsheet. Frasario can import it again',
  },
  writing: 'Preparing the file…',
};
