import { NAMES } from '../../../contract/names';
import type { en } from './en';

export const es: typeof en = {
  untitled: 'Una biblioteca de citas',
  dedication: 'Para ti',
  books_one: '{{count, number}} libro',
  books_other: '{{count, number}} libros',
  quotes_one: '{{count, number}} cita',
  quotes_other: '{{count, number}} citas',
  shelf: 'Estantería',
  backToShelf: 'Ver la estantería',
  noBook: 'Otras citas',
  continued: 'Continuación',
  volume: 'libro {{number, number}}',
  rating: 'Valoración: {{rating}} de 5',
  synopsis: 'Sinopsis',
  review: 'Reseña',
  characters: 'Personajes',
  quotesHeading: 'Citas',
  comment: 'Comentario',
  onPage: 'pág.',
  index: 'Índice de libros',
  pages: 'Páginas',
  page: 'Página {{page, number}}',
  pageOf: 'Página {{page, number}} de {{pageCount, number}}',
  previous: 'Anterior',
  next: 'Siguiente',
  firstPage: 'Empezar a leer',
  empty:
    'Todavía no hay nada aquí. Esta página se actualiza sola: vuelve más tarde.',
  colophon: 'Frasario, un cuaderno de citas',
  ...NAMES.es,
  notices: {
    notFound: {
      title: 'Página no encontrada',
      advice:
        'Puede que el enlace haya caducado, que lo hayan eliminado o que la dirección esté incompleta. Pídele uno nuevo a quien te lo envió.',
    },
    unavailable: {
      title: 'Volvemos enseguida',
      advice:
        'Ahora no se puede abrir esta página. Inténtalo de nuevo en un minuto.',
    },
  },
};
