export const library = {
  view: 'Mostrar',
  books: 'Libros',
  lists: 'Listas',
  filter: 'Filtrar libros',
  sort: 'Ordenar libros',
  orders: {
    title: 'Título',
    author: 'Autor',
    added: 'Últimos añadidos',
  },
  empty: {
    title: 'Tu estantería está vacía',
    message: 'Añade el libro que estás leyendo y sus citas se reunirán aquí.',
    action: 'Añadir un libro',
  },
  noMatch: {
    title: 'Ningún libro coincide con «{{text}}»',
    message: 'Prueba con parte de un título, un autor o una serie.',
  },
};
