export const library = {
  view: 'Mostrar',
  books: 'Livros',
  lists: 'Listas',
  filter: 'Filtrar livros',
  sort: 'Ordenar livros',
  orders: {
    title: 'Título',
    author: 'Autor',
    added: 'Data de adição',
  },
  empty: {
    title: 'Sua estante está vazia',
    message:
      'Adicione o livro que você está lendo, e as citações dele ficarão reunidas aqui.',
    action: 'Adicionar um livro',
  },
  noMatch: {
    title: 'Nenhum livro corresponde a “{{text}}”',
    message: 'Tente parte de um título, autor ou série.',
  },
};
