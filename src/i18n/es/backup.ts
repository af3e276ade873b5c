export const backup = {
  rows: {
    books: 'El libro {{position, number}}',
    quotes: 'La cita {{position, number}}',
    characters: 'El personaje {{position, number}}',
    tags: 'La etiqueta {{position, number}}',
    lists: 'La lista {{position, number}}',
    shareLinks: 'El enlace {{position, number}}',
    imports: 'El registro de importación {{position, number}}',
    covers: 'La portada {{position, number}}',
  },
  errors: {
    notABackup: 'Este archivo no es una copia de seguridad de Frasario.',
    newerVersion:
      'Esta copia de seguridad se hizo con una versión más reciente de Frasario. Actualiza la app para importarla.',
    cutShort:
      'Esta copia de seguridad está incompleta. Quizá no terminó de copiarse o descargarse: vuelve a obtener el archivo.',
    damaged:
      'Esta copia de seguridad está dañada: una parte no es JSON válido.',
    encoding:
      'Esta copia de seguridad se volvió a guardar con otra codificación de texto. Usa el archivo original o guárdalo como UTF-8.',
    tooLarge:
      'Este archivo ocupa {{size, number}} MB. Una copia de seguridad puede ocupar hasta {{limit, number}} MB.',
    tooMuchText:
      'Hay demasiado texto para una copia de seguridad. El límite es de {{limit, number}} MB, sin contar las portadas.',
    itemTooLarge:
      'Un elemento de esta copia de seguridad supera el límite de {{limit, number}} MB.',
    badPart: 'La parte «{{field}}» de esta copia de seguridad no es válida.',
    badField:
      '$t(backup.rows.{{section}}) de esta copia de seguridad no se puede leer: su campo «{{field}}» falta, es demasiado largo o no es válido.',
    repeatedId:
      '$t(backup.rows.{{section}}) de esta copia de seguridad repite un identificador que ya está en uso.',
    unknownId:
      '$t(backup.rows.{{section}}) de esta copia de seguridad apunta, en «{{field}}», a un identificador que no está en el archivo.',
    copyDamaged:
      'Ese cuaderno anterior está dañado o ya no existe, así que no se puede recuperar.',
  },
};
