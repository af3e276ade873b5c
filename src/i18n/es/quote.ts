export const quote = {
  title: 'Cita',
  savedOn: 'Guardada el {{date}}',
  shareImage: 'Compartir como imagen',
  copy: 'Copiar',
  copied: 'Cita copiada',
  skipDaily: 'Excluir de la cita del día',
  neverShare: 'No compartir nunca',
  neverShareHint: 'No aparecerá en ningún enlace',
  deleteTitle_one: '¿Eliminar esta cita?',
  deleteTitle_other: '¿Eliminar {{count, number}} citas?',
  deleteMessage_one:
    'Podrás recuperarla durante 30 días en Eliminados recientemente.',
  deleteMessage_other:
    'Podrás recuperarlas durante 30 días en Eliminados recientemente.',
  deleted_one: 'Cita eliminada',
  deleted_other: '{{count, number}} citas eliminadas',
};
