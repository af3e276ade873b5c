export const storage = {
  recovered:
    'No se pudo leer uno de los archivos de tu cuaderno. Se recuperó todo a partir de una copia anterior.',
  partlyRecovered:
    'Una parte de tu cuaderno estaba dañada o faltaba. Se recuperó todo lo legible, pero pueden faltar citas o cambios. Los archivos dañados se conservan en este teléfono. Si tienes una copia de seguridad, combínala para completar lo que falte.',
  linksPaused:
    'Tus páginas compartidas siguen como estaban. No se actualizarán hasta que revises cada enlace, por si volvió algo que habías ocultado o eliminado.',
  unreadable:
    'El teléfono no pudo leer los archivos de tu cuaderno. No se cambió nada. Inténtalo de nuevo o reinicia el teléfono.',
  newerVersion:
    'Este cuaderno se guardó con una versión más reciente de Frasario. Actualiza la app para abrirlo. No se cambió nada.',
  nothingRecovered:
    'Los archivos de tu cuaderno están dañados y no se pudo leer nada. Se conservan en este teléfono. Puedes seguir sin ellos e importar una copia de seguridad.',
  salvage: {
    action: 'Abrir lo que se pueda leer',
    title: '¿Seguir sin esos archivos?',
    message:
      'Se conservan en este teléfono, pero su contenido faltará en tu cuaderno.',
  },
};
