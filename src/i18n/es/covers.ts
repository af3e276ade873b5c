export const covers = {
  label: 'Portada',
  hint: 'Las portadas aparecen al escribir el título.',
  searching: 'Buscando portadas…',
  fetching: 'Descargando la portada…',
  pickOne: 'Toca una portada para usarla.',
  noMatch: 'No se encontraron portadas para este título. Puedes usar una foto.',
  needsConnection: 'Las portadas necesitan conexión',
  candidate: 'Portada {{number}}: {{book}}',
  find: 'Buscar portadas',
  none: 'Sin portada',
  photo: 'Elegir una foto',
  unreadablePhoto: 'No se pudo leer esa foto. Prueba con otra.',
};
