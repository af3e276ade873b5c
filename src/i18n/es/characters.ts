export const characters = {
  title: 'Personaje',
  new: 'Nuevo personaje',
  edit: 'Editar personaje',
  fields: {
    name: 'Nombre',
    otherNames: 'Otros nombres',
    otherNamesHint: 'Un apodo o un título',
    role: 'Papel',
    notes: 'Notas',
  },
  alsoCalled: 'También: {{names}}',
  appearsIn: 'Aparece en',
  noQuotes: 'Elige este personaje al editar una cita y la verás aquí.',
  link: {
    action: 'Vincular a otro libro',
    none: 'No hay otro libro que vincular',
    how: 'Un personaje solo se comparte dentro de una serie. Ponle a otro libro el mismo nombre de serie y vincúlalo aquí.',
  },
  unlink: {
    action: 'Quitar de un libro',
    title: '¿Quitar a {{name}} de «{{title}}»?',
    message: 'Este personaje se quitará de las citas de ese libro.',
    confirm: 'Quitar',
    done: 'Se quitó del libro',
  },
  merge: {
    action: 'Combinar con otro personaje',
    filter: 'Filtrar personajes',
    none: 'No se encontró otro personaje.',
    title: '¿Combinar a {{duplicate}} con {{kept}}?',
    message:
      '{{kept}} conservará las citas, los libros, las notas y los nombres de ambos.',
    refused: 'Todavía no se pueden combinar',
    confirm: 'Combinar',
    done: 'Personajes combinados',
  },
  delete: {
    title: '¿Eliminar a {{name}}?',
    message: 'Sus citas seguirán en tu cuaderno.',
    done: 'Personaje eliminado',
  },
};
