export const books = {
  title: 'Livro',
  new: 'Novo livro',
  edit: 'Editar livro',
  create: 'Criar livro',
  choose: 'Escolha um livro',
  saved: 'Livro salvo',
  fields: {
    title: 'Título',
    author: 'Autor',
    seriesName: 'Série',
    seriesNumber: 'Número na série',
    genre: 'Gênero',
    rating: 'Avaliação',
    review: 'Resenha',
    synopsis: 'Sinopse',
  },
  stars_one: '{{count, number}} estrela',
  stars_other: '{{count, number}} estrelas',
  volume: 'Livro {{number, number}}',
  readMore: 'Ler mais',
  readLess: 'Mostrar menos',
  quoteOrder: 'Ordem das citações',
  byKind: 'Por tipo',
  byPage: 'Por página',
  noQuotes: {
    title: 'Ainda não há citações',
    message: 'Toque em + para salvar a primeira.',
  },
  addToList: 'Adicionar a uma lista',
  skipDaily: 'Deixar fora da citação do dia',
  includeDaily: 'Incluir na citação do dia',
  skipped: 'Fora da citação do dia',
  delete: {
    title: 'Excluir “{{title}}”?',
    message_one:
      'Ele tem {{count, number}} citação. Você pode mantê-la “sem livro” ou excluí-la também.',
    message_other:
      'Ele tem {{count, number}} citações. Você pode mantê-las “sem livro” ou excluí-las também.',
    keep: 'Excluir só o livro',
    all: 'Excluir livro e citações',
    done: 'Livro excluído',
  },
  leavingSeries: {
    title: 'Tirar este livro da série?',
    message:
      'Ele terá sua própria cópia dos personagens que compartilha ({{names}}), e as citações dele passarão para as cópias.',
    confirm: 'Tirar da série',
  },
  series: {
    rename: 'Renomear série',
    cast: 'Personagens',
    noCast:
      'Adicione um personagem a uma citação destes livros, e ele aparecerá aqui.',
  },
};
