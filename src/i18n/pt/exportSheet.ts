export const exportSheet = {
  everything: 'Todas, em Markdown ou CSV',
  markdown: {
    title: 'Markdown',
    hint: 'Para ler ou guardar em um app de notas',
  },
  csv: {
    title: 'CSV',
    hint: 'Para uma planilha. O Frasario pode importá-lo de volta',
  },
  writing: 'Preparando o arquivo…',
};
