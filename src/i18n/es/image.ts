export const image = {
  title: 'Imagen de la cita',
  preview: 'Vista previa: {{text}}',
  style: 'Estilo',
  styles: {
    page: 'Página',
    gilt: 'Dorado',
    poster: 'Cartel',
  },
  position: 'Imagen {{number}} de {{total}}',
  previous: 'Imagen anterior',
  next: 'Imagen siguiente',
  share_one: 'Compartir imagen',
  share_other: 'Compartir {{count, number}} imágenes',
  preparing_one: 'Preparando la imagen…',
  preparing_other: 'Preparando {{count, number}} imágenes…',
};
