import { plainWords } from '../../capture/authors';

/** The headers that mean each column, without case, accents or spaces. An earlier one wins over a later one. */
export const COLUMN_NAMES = {
  text: 'highlight quote cita citacao quotetext quotation quotes citas citacoes text texto highlights subrayado destaque passage pasaje passagem excerpt fragmento extracto trecho frase frases phrase content contenido conteudo',
  title:
    'booktitle titulodellibro titulodolivro book libro livro title titulo obra source fuente fonte',
  author:
    'bookauthor author autor autora autoria authors autores writer escritor authorlf',
  page: 'page pagina pages paginas pagenumber numerodepagina numerodapagina pag pg p',
  kind: 'kind tipo type tipodecita tipodecitacao clase',
  tags: 'tags etiquetas tag etiqueta topics temas tema keywords palabrasclave palavraschave',
  characters:
    'characters personajes personagens character personaje personagem',
  roles: 'roles papeles papeis role papel rol',
  comment: 'comment comentario comments comentarios',
  note: 'note nota notes notas anotacao anotacoes observaciones observacao observacoes',
  favorite:
    'favorite favourite favorita favorito favorites favourites favoritas favoritos fav',
  date: 'highlightedat date fecha data dateadded added created createdat',
  location: 'location posicion posicao ubicacion localizacao loc',
  neverShare: 'nevershare nocompartirnunca nuncacompartilhar',
  skipDaily: 'notindailyquote fueradelacitadeldia foradacitacaododia',
  seriesName: 'series serie seriesname saga',
  seriesNumber:
    'numberinseries numeroenlaserie numeronaserie seriesnumber volume volumen',
  genre: 'genre genero',
  rating:
    'myrating rating valoracion avaliacao calificacion puntuacion stars estrellas estrelas',
  review: 'myreview review resena resenha',
  synopsis: 'synopsis sinopsis sinopse',
  lists: 'bookshelves lists listas list lista shelves documenttags',
  bookSkipDaily:
    'booknotindailyquote librofueradelacitadeldia livroforadacitacaododia',
  bookDate: 'bookadded libroanadido livroadicionado',
  locationType: 'locationtype',
  exclusiveShelf: 'exclusiveshelf',
  privateNotes: 'privatenotes',
};

export type Column = keyof typeof COLUMN_NAMES;

/** A header or a keyword, however it was typed. */
export const keyword = (typed: string) =>
  plainWords(typed.normalize('NFKC')).join('');
