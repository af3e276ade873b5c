export const image = {
  title: 'Imagem da citação',
  preview: 'Prévia: {{text}}',
  style: 'Estilo',
  styles: {
    page: 'Página',
    gilt: 'Dourado',
    poster: 'Cartaz',
  },
  position: 'Imagem {{number}} de {{total}}',
  previous: 'Imagem anterior',
  next: 'Próxima imagem',
  share_one: 'Compartilhar imagem',
  share_other: 'Compartilhar {{count, number}} imagens',
  preparing_one: 'Preparando a imagem…',
  preparing_other: 'Preparando {{count, number}} imagens…',
};
