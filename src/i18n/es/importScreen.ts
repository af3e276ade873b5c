export const importScreen = {
  title: 'Importar',
  row: 'Importar subrayados',
  rowHint: 'Kindle, Readwise, Goodreads y más',
  guide: {
    title: 'Trae tus subrayados',
    message:
      'Frasario reconoce el archivo y te muestra lo que contiene antes de guardar nada.',
    where: 'Dónde encontrar tu archivo',
    backup: 'Copia de seguridad de Frasario',
    whereBackup:
      'En tu otro teléfono, abre Ajustes y toca Exportar copia de seguridad.',
  },
  choose: 'Elegir un archivo',
  chooseAnother: 'Elegir otro archivo',
  reading: 'Leyendo el archivo…',
  checkingLinks: 'Revisando tus enlaces…',
  saving: 'Importando…',
  totals: {
    new: 'Citas nuevas',
    updated: 'Por actualizar',
    present: 'Ya guardadas',
    deleted: 'Eliminadas antes',
  },
  counts: {
    new_one: '{{count, number}} nueva',
    new_other: '{{count, number}} nuevas',
    updated_one: '{{count, number}} por actualizar',
    updated_other: '{{count, number}} por actualizar',
    present_one: '{{count, number}} ya guardada',
    present_other: '{{count, number}} ya guardadas',
    deleted_one: '{{count, number}} eliminada antes',
    deleted_other: '{{count, number}} eliminadas antes',
  },
  newBooks: 'Libros nuevos',
  book: {
    new: 'Libro nuevo',
    present: 'En tu biblioteca',
    deleted: 'Libro eliminado',
  },
  staysDeleted: 'Lo que eliminaste antes no vuelve.',
  nothingNew: 'Este archivo no trae nada nuevo para tu cuaderno.',
  links_one:
    'Un enlace activo mostraría lo que añade este archivo: {{names}}. Te preguntaremos antes.',
  links_other:
    '{{count, number}} enlaces activos mostrarían lo que añade este archivo: {{names}}. Te preguntaremos antes.',
  skipped_one: '{{count, number}} registro omitido',
  skipped_other: '{{count, number}} registros omitidos',
  skippedHint: 'Ver por qué',
  selectAll: 'Marcar todos',
  selectNone: 'Desmarcar todos',
  save: {
    quotes_one: 'Importar {{count, number}} cita',
    quotes_other: 'Importar {{count, number}} citas',
    books_one: 'Importar {{count, number}} libro',
    books_other: 'Importar {{count, number}} libros',
    none: 'Marca algún libro',
  },
  done: {
    title: 'Importación terminada',
    updated: 'Citas actualizadas',
    openLibrary: 'Abrir la biblioteca',
    undo: 'Deshacer la importación',
    undoing: 'Deshaciendo la importación…',
    undone: 'Importación deshecha',
  },
  covers: {
    title_one: '{{count, number}} libro no tiene portada',
    title_other: '{{count, number}} libros no tienen portada',
    message:
      'Para buscar portadas, los títulos se envían a Open Library. Solo se usan las coincidencias seguras.',
    found_one: 'Se encontró {{count, number}} portada.',
    found_other: 'Se encontraron {{count, number}} portadas.',
    finished: 'Para los demás, edita el libro y elige una portada o una foto.',
    stopped: 'Detuviste la búsqueda; puedes iniciarla de nuevo.',
    needsConnection:
      'Las portadas necesitan conexión. Vuelve a intentarlo cuando la tengas.',
    diskFull:
      'Tu teléfono se quedó sin espacio. Libera un poco y vuelve a intentarlo.',
  },
};
