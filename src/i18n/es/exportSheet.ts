export const exportSheet = {
  everything: 'Todas, en Markdown o CSV',
  markdown: {
    title: 'Markdown',
    hint: 'Para leerlas o guardarlas en una app de notas',
  },
  csv: {
    title: 'CSV',
    hint: 'Para una hoja de cálculo. Frasario puede volver a importarlo',
  },
  writing: 'Preparando el archivo…',
};
