export const links = {
  new: 'Nuevo enlace',
  edit: 'Editar enlace',
  publish: 'Publicar',
  update: 'Actualizar la página',
  review: 'Revisar y publicar',
  saved: 'Enlace guardado',
  copy: 'Copiar enlace',
  copied: 'Enlace copiado',
  send: 'Enviar',
  qrCode: 'Código QR',
  linkFor: 'Enlace para {{name}}',
  anyoneCanOpen:
    'Cualquiera que tenga este enlace puede abrirlo en un navegador, sin instalar nada.',
  createdOn: 'Creado el {{date}}',
  publishedOn: 'Última publicación: {{date}}',
  neverPublished: 'Aún sin publicar',
  lastDay: 'Último día: {{date}}',
  andMore_one: '{{names}} y {{count, number}} más',
  andMore_other: '{{names}} y {{count, number}} más',
  stillOnline_one:
    'La página de un enlace eliminado sigue en línea. Se retirará en cuanto haya conexión con el servidor.',
  stillOnline_other:
    'Las páginas de {{count, number}} enlaces eliminados siguen en línea. Se retirarán en cuanto haya conexión con el servidor.',
  empty: {
    title: 'Comparte lo que lees',
    message:
      'Crea un enlace para cada persona y elige qué muestra. Se actualiza solo y puedes eliminarlo cuando quieras.',
  },
  noServer: {
    title: 'Esta versión no tiene enlaces',
    message:
      'Esta copia de Frasario se creó sin la dirección de un servidor de enlaces. Aún puedes enviar una cita como imagen o exportar tus citas.',
  },
  libraryName: {
    title: 'Ponle nombre a tu biblioteca',
    label: 'Nombre de la biblioteca',
    hint: 'El título de tus páginas',
    untitled: 'Una biblioteca de citas',
  },
  status: {
    published: 'Publicado',
    publishing: 'Publicando…',
    waiting: 'Esperando conexión',
    error: 'No se pudo publicar',
    expired: 'Caducado',
    paused: 'Falta tu confirmación',
    draft: 'Borrador',
  },
  notes: {
    behind:
      'Hasta que vuelvas a tener conexión, la página muestra lo mismo que antes.',
    notOpenYet:
      'Ya puedes enviar el enlace. La página se abrirá cuando vuelvas a tener conexión.',
    expired:
      'La página ya no se abre. Para reabrirla, edita el enlace y elige una fecha posterior.',
    paused:
      'Este enlace viene de una copia de seguridad o de una recuperación. Su página puede seguir en línea, y no se le envía nada hasta que lo revises.',
  },
  delete: {
    action: 'Eliminar enlace',
    title: '¿Eliminar el enlace para {{name}}?',
    message:
      'Su página se borrará y la dirección no volverá a funcionar. No se puede deshacer.',
    fromBackup:
      'Viene de una copia de seguridad. Si es de otra persona, quítalo solo de este teléfono. Eliminar su página no se puede deshacer.',
    withPage: 'Eliminar enlace y página',
    onlyHere: 'Quitar solo de este teléfono',
    done: 'Enlace eliminado',
  },
  recipient: '¿Para quién es?',
  recipientHint: 'Solo tú ves este nombre',
  scopes: {
    title: 'Qué compartir',
    all: 'Toda la biblioteca',
    lists: 'Algunas listas',
    books: 'Algunos libros',
  },
  scopeHints: {
    all: 'También lo que añadas después',
    lists: 'Se actualiza con ellas',
    books: 'Solo los que elijas',
  },
  choose: {
    lists: 'Elegir listas',
    books: 'Elegir libros',
    noLists:
      'Aún no tienes listas. Crea una en Biblioteca o comparte algunos libros.',
  },
  gone: {
    lists: 'Sus listas ya no existen, así que no muestra nada',
    books: 'Sus libros ya no existen, así que no muestra nada',
    tags: 'Sus etiquetas ya no existen, así que no muestra nada',
    stopBook: 'Un libro eliminado',
  },
  alsoShow: 'Mostrar también',
  showComments: 'Comentarios',
  showReviews: 'Reseñas',
  showCharacters: 'Personajes',
  favoritesOnly: 'Solo favoritas',
  limits: {
    title: 'Límites',
    hint: 'Spoilers, favoritas, etiquetas, caducidad',
  },
  stop: {
    title: 'Hasta una página',
    hint: 'Sin spoilers para quien sigue leyendo',
    whichBook: '¿Qué libro está leyendo?',
    none: 'Sin límite de página',
    page: 'Última página que leyó',
    explained:
      'Se quedan en tu teléfono las citas posteriores, las que no tienen página o libro, tu reseña, los tomos siguientes, los papeles y los personajes aún no citados.',
    summary: '{{title}}, hasta la pág. {{page}}',
  },
  tags: {
    title: 'Etiquetas',
    any: 'Con o sin etiquetas',
    filter: 'Filtrar etiquetas',
    none: 'Etiqueta algunas citas y podrás compartir solo esas.',
    noMatch: 'Ninguna etiqueta coincide. Prueba con parte del nombre.',
  },
  expiry: {
    title: 'Caduca',
    never: 'Nunca',
    inDays_one: 'En {{count, number}} día',
    inDays_other: 'En {{count, number}} días',
    explained:
      'Elige hasta qué día se podrá abrir la página. Después, el servidor la borrará.',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
  },
  preview: {
    action: 'Revisar',
    title: 'Lo que sale de tu teléfono',
    loading: 'Preparando la vista previa',
    sent: 'En la página',
    kept: 'Se queda en tu teléfono',
    heldBack:
      '{{heldBack}}, por los límites del enlace o por «No compartir nunca»',
    alwaysKept:
      'Para quién es el enlace, tus etiquetas y fechas, y todo lo que no aparece abajo',
    nothing:
      'Por ahora la página quedaría vacía. Vuelve para elegir más, o publícala y se llenará cuando guardes citas que encajen.',
    checkSeries:
      'Este enlace viene de una copia de seguridad y solo llega hasta cierta página de un libro. Si la serie de ese libro cambió, puede mostrar un tomo que antes ocultaba. Revisa los libros de abajo.',
    covers_one: '{{count, number}} portada',
    covers_other: '{{count, number}} portadas',
    comments_one: '{{count, number}} comentario',
    comments_other: '{{count, number}} comentarios',
    reviews_one: '{{count, number}} reseña',
    reviews_other: '{{count, number}} reseñas',
  },
  errors: {
    noBooks: 'Elige al menos un libro.',
    noLists: 'Elige al menos una lista.',
    badPage: 'Escribe solo el número de la página.',
    pastDate: 'Esa fecha ya pasó. Elige hoy o un día posterior.',
    stopBookGone:
      'El libro que marca el límite de este enlace ya no está en tu cuaderno. Elige otro libro o quita el límite.',
    unreachable:
      'No se pudo actualizar la página. Frasario lo seguirá intentando por su cuenta.',
    tooLarge:
      'Es más de lo que cabe en una página. Comparte menos libros o repártelos en varios enlaces.',
    refused:
      'El servidor no aceptó esta página ({{field}}). Actualiza Frasario e inténtalo de nuevo.',
    notOwner:
      'El servidor no reconoce este enlace como tuyo. Elimínalo y crea uno nuevo.',
    takenDown:
      'Esta página se retiró y su dirección ya no funciona. Publícala de nuevo para obtener otra dirección.',
  },
};
