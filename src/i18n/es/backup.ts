export const backup = {
  nothing: 'Sin citas ni libros',
  export: {
    title: 'Exportar copia de seguridad',
    last: 'Última copia: {{date}}',
    never: 'Aún no has hecho ninguna',
    writing: 'Preparando tu copia de seguridad…',
    done: 'Copia de seguridad exportada',
    coversLeftOut_one:
      'Quedó fuera {{count, number}} portada ilegible o demasiado grande. Todo lo demás está en la copia.',
    coversLeftOut_other:
      'Quedaron fuera {{count, number}} portadas ilegibles o demasiado grandes. Todo lo demás está en la copia.',
  },
  import: {
    title: 'Importar copia de seguridad',
    hint: 'Combínala o reemplaza este cuaderno',
    reading: 'Leyendo la copia de seguridad…',
    holds: 'En esta copia',
    how: 'Qué hacer con ella',
    comparing: 'Comparando con tu cuaderno…',
  },
  counts: {
    quotes_one: 'Cita',
    quotes_other: 'Citas',
    books_one: 'Libro',
    books_other: 'Libros',
    covers_one: 'Portada',
    covers_other: 'Portadas',
    characters_one: 'Personaje',
    characters_other: 'Personajes',
    tags_one: 'Etiqueta',
    tags_other: 'Etiquetas',
    lists_one: 'Lista',
    lists_other: 'Listas',
    shareLinks_one: 'Enlace',
    shareLinks_other: 'Enlaces',
  },
  merge: {
    title: 'Combinar',
    hint: 'Conserva lo que tienes y añade lo que falta. Si algo está en ambos, queda lo más reciente.',
    action: 'Combinar con mi cuaderno',
    saving: 'Combinando…',
    done: 'Copia de seguridad combinada',
    added: 'Añadido',
    updated: 'Actualizado',
    nothingNew: 'Tu cuaderno ya tenía todo lo de esta copia.',
  },
  replace: {
    title: 'Reemplazar',
    hint: 'Tu cuaderno y tus ajustes pasan a ser los de la copia.',
    action: 'Reemplazar mi cuaderno',
    question: '¿Reemplazar tu cuaderno?',
    kept: 'El cuaderno que tienes ahora se guarda aparte, y puedes recuperarlo desde Ajustes.',
    saving: 'Restaurando tu cuaderno…',
    done: 'Cuaderno restaurado',
    settingsFailed:
      'No se pudieron guardar los ajustes. Revisa el tema, el idioma, el recordatorio y el nombre de tu biblioteca.',
  },
  links: {
    takenDown_one:
      'Este enlace se retirará y su página dejará de abrirse: {{names}}.',
    takenDown_other:
      'Estos enlaces se retirarán y sus páginas dejarán de abrirse: {{names}}.',
    leftOnline_one:
      'Este enlace vino de una copia de seguridad y su página seguirá en línea: {{names}}. Si es tuyo, elimínalo antes en Enlaces compartidos.',
    leftOnline_other:
      'Estos enlaces vinieron de una copia de seguridad y sus páginas seguirán en línea: {{names}}. Si son tuyos, elimínalos antes en Enlaces compartidos.',
    waiting_one:
      'Incluye {{count, number}} enlace. No publicará nada hasta que lo confirmes en Enlaces compartidos.',
    waiting_other:
      'Incluye {{count, number}} enlaces. No publicarán nada hasta que los confirmes en Enlaces compartidos.',
    review: 'Revisar enlaces',
  },
  bringBack: {
    title: 'Recuperar un cuaderno',
    replacedOn: 'Reemplazado el {{date}}',
  },
  deleteAll: {
    title: 'Eliminar todos los datos',
    question: '¿Eliminar todos los datos?',
    message:
      'Se borrarán de este teléfono todas las citas, los libros y las portadas, junto con Eliminados recientemente y los cuadernos reemplazados. No se puede deshacer.',
    noBackup: 'No has exportado ninguna copia de seguridad.',
    action: 'Eliminar todo',
    deleting: 'Eliminando todo…',
    done: 'Se eliminaron todos los datos',
  },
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
    notABackup:
      'Este archivo no es una copia de seguridad de Frasario. Elige el que se creó al exportar la copia.',
    newerVersion:
      'Esta copia de seguridad se hizo con una versión más reciente de Frasario. Actualiza la app para importarla.',
    cutShort:
      'Esta copia de seguridad está incompleta. Quizá no terminó de copiarse o descargarse: vuelve a obtener el archivo.',
    damaged:
      'Esta copia de seguridad está dañada: una parte no es JSON válido. Usa el archivo original o exporta otra copia.',
    encoding:
      'Esta copia de seguridad se volvió a guardar con otra codificación de texto. Usa el archivo original o guárdalo como UTF-8.',
    tooLarge:
      'Este archivo ocupa {{size, number}} MB. Una copia de seguridad puede ocupar hasta {{limit, number}} MB. Comprueba que sea el archivo correcto.',
    tooMuchText:
      'Hay demasiado texto para una copia de seguridad. El límite es de {{limit, number}} MB, sin contar las portadas. Usa Exportar citas en su lugar.',
    itemTooLarge:
      'Un elemento de esta copia de seguridad supera el límite de {{limit, number}} MB. Usa el archivo original o exporta otra copia.',
    badPart:
      'La parte «{{field}}» de esta copia de seguridad no es válida. Usa el archivo original o exporta otra copia.',
    badField:
      '$t(backup.rows.{{section}}) de esta copia de seguridad tiene un problema: el campo «{{field}}» falta, es demasiado largo o no es válido. Usa el archivo original o exporta otra copia.',
    repeatedId:
      '$t(backup.rows.{{section}}) de esta copia de seguridad repite un identificador que ya está en uso. Usa el archivo original o exporta otra copia.',
    unknownId:
      '$t(backup.rows.{{section}}) de esta copia de seguridad apunta, en «{{field}}», a un identificador que no está en el archivo. Usa el archivo original o exporta otra copia.',
    copyDamaged:
      'Ese cuaderno anterior está dañado o ya no existe, así que no se puede recuperar. Si tienes una copia de seguridad, impórtala.',
  },
};
