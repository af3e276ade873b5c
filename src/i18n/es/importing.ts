export const importing = {
  formats: {
    'kindle-clippings': 'Recortes de Kindle',
    'kindle-notebook': 'Cuaderno de la app Kindle',
    readwise: 'Readwise',
    koreader: 'KOReader',
    goodreads: 'Biblioteca de Goodreads',
    spreadsheet: 'Hoja de cálculo',
  },
  whereToFind: {
    'kindle-clippings':
      'Conecta tu Kindle a una computadora y copia My Clippings.txt (o Mis recortes.txt) de la carpeta «documents».',
    'kindle-notebook':
      'En la app Kindle, abre las anotaciones de un libro y expórtalas. Recibirás un archivo HTML.',
    readwise: 'En readwise.io/export, elige CSV.',
    koreader:
      'En Herramientas, abre la exportación de subrayados y elige JSON.',
    goodreads:
      'En el sitio web, ve a My Books, Import and export, Export Library.',
    spreadsheet:
      'Llama a las columnas Cita, Libro, Autor, Página, Etiquetas o Comentario y guárdala como «CSV UTF-8».',
  },
  lostToLimit_one:
    'El límite de recortes de la editorial dejó fuera {{count, number}} subrayado.',
  lostToLimit_other:
    'El límite de recortes de la editorial dejó fuera {{count, number}} subrayados.',
  skipped: {
    bookmark: 'Es un marcador, no una cita',
    empty: 'No tiene texto, como al subrayar una imagen',
    clippingLimit: 'Bloqueado por el límite de recortes de la editorial',
    leftover: 'Ya forma parte de otro subrayado del mismo pasaje',
    noteDraft: 'Es un borrador anterior de una nota',
    heading: 'Es el título de un capítulo, no una cita',
    discarded: 'Lo descartaste en Readwise',
    privateNote:
      'Es una nota privada: queda fuera de la reseña para que ningún enlace la muestre',
    noTitle: 'Es una fila sin título',
    extraCells:
      'La fila tiene más celdas que el encabezado. Pon entre comillas el texto que contenga el separador',
    unreadable: 'El registro está dañado o incompleto',
    garbled: 'Algunos de sus caracteres están dañados en el archivo',
    badDate: 'No es una fecha. El resto de la fila sí se importa',
    badRating:
      'No es una valoración de 0 a 5. El resto de la fila sí se importa',
    badNumber: 'No es un número. El resto de la fila sí se importa',
    badKind:
      'No es uno de los seis tipos, así que el tipo se dedujo de la cita',
    tooLong: 'No cabe en su campo. Solo se importa lo que cabe',
    otherReview: 'Es otra reseña de un libro que ya reseñaste',
  },
  notices: {
    dayFirst:
      'Las fechas como {{example}} se leyeron con el día primero. Si no es así, escríbelas como año-mes-día.',
    monthFirst:
      'Las fechas como {{example}} se leyeron con el mes primero. Si no es así, escríbelas como año-mes-día.',
    unknownColumns: 'Estas columnas no se importan: {{names}}.',
  },
  errors: {
    tooLarge:
      'Este archivo ocupa más de {{max, number}} MB. Divídelo e importa cada parte.',
    unreadable:
      'No se pudo abrir este archivo. Guárdalo en tu teléfono y vuelve a elegirlo.',
    encoding:
      'Este archivo usa una codificación que Frasario no puede leer, y su texto saldría así: «{{word}}». Vuelve a guardarlo como UTF-8 (en Excel: Guardar como, «CSV UTF-8»).',
    damaged:
      'Este archivo está dañado o incompleto, y sus acentos saldrían así: «{{word}}». Vuelve a copiarlo o exportarlo, o ábrelo en un editor de texto y guárdalo como UTF-8.',
    controlCodes:
      'Este archivo está lleno de caracteres de control: no es texto, o usa una codificación que Frasario no puede leer. Vuelve a guardarlo como UTF-8 (en Excel: Guardar como, «CSV UTF-8»).',
    workbook:
      'Esto es un libro de Excel o un archivo ZIP. Guarda la hoja como «CSV UTF-8», o descomprime el ZIP, e importa ese archivo.',
    unknownKind:
      'Frasario no reconoce este tipo de archivo. Lee exportaciones de Kindle, Readwise, KOReader y Goodreads, y hojas «CSV UTF-8» con una columna llamada Cita.',
    empty:
      'Este archivo está vacío: no tiene citas ni libros. Prueba a exportarlo de nuevo.',
    brokenJson:
      'Este archivo no es un JSON válido: está incompleto o se editó. Vuelve a exportarlo desde KOReader.',
    noQuoteColumn:
      'Ninguna columna se llama Cita. Ponle ese nombre a la que tiene tus citas. No se reconocen: {{names}}.',
  },
};
