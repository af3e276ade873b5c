import { NAMES } from '../../../contract/names';
import type { en } from './en';

export const pt: typeof en = {
  untitled: 'Uma biblioteca de citações',
  dedication: 'Para você',
  books_one: '{{count, number}} livro',
  books_other: '{{count, number}} livros',
  quotes_one: '{{count, number}} citação',
  quotes_other: '{{count, number}} citações',
  shelf: 'Estante',
  backToShelf: 'Voltar à estante',
  noBook: 'Outras citações',
  continued: 'Continuação',
  volume: 'livro {{number, number}}',
  rating: 'Avaliação: {{rating}} de 5',
  synopsis: 'Sinopse',
  review: 'Resenha',
  characters: 'Personagens',
  quotesHeading: 'Citações',
  comment: 'Comentário',
  onPage: 'p.',
  index: 'Índice de livros',
  pages: 'Páginas',
  page: 'Página {{page, number}}',
  pageOf: 'Página {{page, number}} de {{pageCount, number}}',
  previous: 'Anterior',
  next: 'Próxima',
  firstPage: 'Começar a ler',
  empty:
    'Ainda não há nada aqui. Esta página se atualiza sozinha: volte mais tarde.',
  colophon: 'Frasario, um caderno de citações',
  ...NAMES.pt,
  notices: {
    notFound: {
      title: 'Página não encontrada',
      advice:
        'O link pode ter expirado ou sido excluído, ou o endereço pode estar incompleto. Peça um novo a quem o enviou.',
    },
    unavailable: {
      title: 'Voltamos já',
      advice:
        'Não foi possível abrir esta página agora. Tente de novo em um minuto.',
    },
  },
};
