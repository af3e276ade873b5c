import { NAMES } from '../../../contract/names';

export const common = {
  shareAsLink: 'Compartir por enlace',
  exportQuotes: 'Exportar citas',
  pages: {
    links: 'Enlaces compartidos',
    reading: 'Tus lecturas',
  },
  linkGains: {
    title_one: '¿Mostrar más en un enlace publicado?',
    title_other: '¿Mostrar más en {{count, number}} enlaces publicados?',
    message_one:
      'Esto añade contenido a la página de este enlace: {{names}}. Lo verá quien tenga el enlace.',
    message_other:
      'Esto añade contenido a las páginas de estos enlaces: {{names}}. Lo verá quien los tenga.',
    confirm: 'Continuar y compartir',
  },
  recovered: 'Hubo que reparar tu cuaderno',
  notOpened: 'No se pudo abrir tu cuaderno',
  stop: 'Detener',
  saving: 'Guardando…',
  failed: 'No se pudo completar',
  rename: 'Renombrar',
  recoverable:
    'Podrás recuperarlo durante 30 días en Eliminados recientemente.',
  appName: 'Frasario',
  save: 'Guardar',
  cancel: 'Cancelar',
  back: 'Atrás',
  close: 'Cerrar',
  done: 'Listo',
  ok: 'Entendido',
  edit: 'Editar',
  delete: 'Eliminar',
  undo: 'Deshacer',
  undone: 'Cambio deshecho',
  retry: 'Reintentar',
  more: 'Más acciones',
  clear: 'Borrar',
  remove: 'Quitar {{name}}',
  openSettings: 'Abrir los ajustes del sistema',
  addQuote: 'Añadir cita',
  noBook: 'Sin libro',
  page: 'pág. {{page}}',
  favorite: 'Favorita',
  loading: 'Abriendo tu cuaderno',
  quoteCount_one: '{{count, number}} cita',
  quoteCount_other: '{{count, number}} citas',
  bookCount_one: '{{count, number}} libro',
  bookCount_other: '{{count, number}} libros',
  characterCount_one: '{{count, number}} personaje',
  characterCount_other: '{{count, number}} personajes',
  tabs: {
    home: 'Inicio',
    library: 'Biblioteca',
    search: 'Buscar',
    settings: 'Ajustes',
  },
  ...NAMES.es,
  unsaved: {
    title: '¿Descartar los cambios?',
    message: 'Lo que cambiaste aquí no se ha guardado.',
    discard: 'Descartar',
    keep: 'Seguir editando',
  },
  gone: {
    title: 'Esto ya no está en tu cuaderno',
    message:
      'Se combinó o se eliminó. Lo que eliminas espera 30 días en Eliminados recientemente, en Ajustes.',
  },
  crash: {
    title: 'Algo falló en esta pantalla',
    message: 'Tu cuaderno está a salvo. Vuelve atrás e inténtalo de nuevo.',
  },
  errors: {
    tagExists: 'Ya hay una etiqueta llamada «{{name}}».',
    needSameSeries:
      'Un personaje solo puede estar en varios libros si son de la misma serie. Primero ponles el mismo nombre de serie.',
    badNumber: 'Escribe un número, como 2 o 2,5.',
    badRating: 'La valoración va de 0 a 5 estrellas.',
    required: 'Completa este campo.',
    tooLong_one:
      'Sobra {{count, number}} carácter. El límite es {{max, number}}.',
    tooLong_other:
      'Sobran {{count, number}} caracteres. El límite es {{max, number}}.',
    diskFull:
      'No se guardó porque el teléfono no tiene espacio. Libera un poco e inténtalo de nuevo.',
    unexpected: 'No se pudo completar. Inténtalo de nuevo.',
  },
};
