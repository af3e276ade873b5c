export const lists = {
  title: 'Lista',
  new: 'Nova lista',
  name: 'Nome da lista',
  rename: 'Renomear lista',
  none: {
    title: 'Ainda não há listas',
    message:
      'Agrupe seus livros como quiser: um clube de leitura, um ano, os que você quer reler.',
  },
  empty: {
    title: 'Esta lista está vazia',
    message: 'Adicione livros e coloque-os na ordem que quiser.',
  },
  addBooks: 'Adicionar livros',
  bookActions: 'Mover ou remover {{title}}',
  dragHint: 'Segure um livro para arrastá-lo.',
  moveUp: 'Mover para cima',
  moveDown: 'Mover para baixo',
  removeBook: 'Remover da lista',
  bookRemoved: 'Removido da lista',
  delete: {
    title: 'Excluir “{{name}}”?',
    message: 'Os livros continuam na sua biblioteca.',
    done: 'Lista excluída',
  },
};
