export const quote = {
  title: 'Citação',
  savedOn: 'Salva em {{date}}',
  shareImage: 'Compartilhar como imagem',
  copy: 'Copiar',
  copied: 'Citação copiada',
  skipDaily: 'Deixar fora da citação do dia',
  neverShare: 'Nunca compartilhar',
  neverShareHint: 'Não aparece em nenhum link',
  deleteTitle_one: 'Excluir esta citação?',
  deleteTitle_other: 'Excluir {{count, number}} citações?',
  deleteMessage_one:
    'Você pode recuperá-la por 30 dias em Excluídos recentemente.',
  deleteMessage_other:
    'Você pode recuperá-las por 30 dias em Excluídos recentemente.',
  deleted_one: 'Citação excluída',
  deleted_other: '{{count, number}} citações excluídas',
};
