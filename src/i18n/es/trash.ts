export const trash = {
  title: 'Eliminados recientemente',
  hint: 'Lo que eliminas queda aquí 30 días',
  empty: 'Aquí no hay nada',
  daysLeft_one: 'Queda {{count, number}} día',
  daysLeft_other: 'Quedan {{count, number}} días',
  restore: 'Recuperar',
  restored: 'De vuelta en tu cuaderno',
  erase: 'Eliminar para siempre',
  eraseAll: 'Vaciar Eliminados recientemente',
  eraseTitle_one: '¿Eliminar para siempre?',
  eraseTitle_other: '¿Eliminar los {{count, number}} elementos para siempre?',
  eraseMessage: 'No se puede deshacer.',
};
