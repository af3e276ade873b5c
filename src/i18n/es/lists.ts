export const lists = {
  title: 'Lista',
  new: 'Nueva lista',
  name: 'Nombre de la lista',
  rename: 'Renombrar lista',
  none: {
    title: 'Aún no hay listas',
    message:
      'Agrupa tus libros como quieras: un club de lectura, un año, los que piensas releer.',
  },
  empty: {
    title: 'Esta lista está vacía',
    message: 'Añade libros y ordénalos a tu gusto.',
  },
  addBooks: 'Añadir libros',
  bookActions: 'Mover o quitar {{title}}',
  dragHint: 'Mantén pulsado un libro para arrastrarlo.',
  moveUp: 'Subir',
  moveDown: 'Bajar',
  removeBook: 'Quitar de la lista',
  bookRemoved: 'Se quitó de la lista',
  delete: {
    title: '¿Eliminar «{{name}}»?',
    message: 'Sus libros seguirán en tu biblioteca.',
    done: 'Lista eliminada',
  },
};
