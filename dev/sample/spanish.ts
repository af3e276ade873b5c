import {
  BOOK_CLUB,
  POETRY,
  READ_AGAIN,
  type SampleBook,
  type SampleCharacter,
} from './shapes';

const quijote: SampleCharacter = {
  name: 'Don Quijote',
  otherNames: ['Alonso Quijano', 'El Caballero de la Triste Figura'],
  role: 'protagonist',
  notes: 'Loco en lo que toca a la caballería y muy cuerdo en todo lo demás.',
};
const sancho: SampleCharacter = { name: 'Sancho Panza', role: 'secondary' };
const dulcinea: SampleCharacter = {
  name: 'Dulcinea del Toboso',
  otherNames: ['Aldonza Lorenzo'],
  role: 'mentioned',
};
const segismundo: SampleCharacter = { name: 'Segismundo', role: 'protagonist' };

export const SPANISH_BOOKS: SampleBook[] = [
  {
    title: 'La vida es sueño',
    author: 'Pedro Calderón de la Barca',
    genre: 'Teatro',
    rating: 4,
    synopsis:
      'Un príncipe criado en una torre reina por un día y despierta otra vez encadenado, sin saber qué parte soñó.',
    lists: [BOOK_CLUB],
    quotes: [
      {
        kind: 'verse',
        text: '¿y teniendo yo más alma,\ntengo menos libertad?',
        page: '12',
        comment: 'Se compara con un ave.',
        tags: ['freedom'],
        about: [segismundo],
      },
      {
        kind: 'verse',
        text: 'Sueña el rey que es rey, y vive\ncon este engaño mandando,\ndisponiendo y gobernando',
        page: '84',
        tags: ['dreams'],
        about: [segismundo],
      },
      {
        kind: 'verse',
        text: '¿Qué es la vida? Un frenesí.\n¿Qué es la vida? Una ilusión,\nuna sombra, una ficción,\ny el mayor bien es pequeño;\nque toda la vida es sueño,\ny los sueños, sueños son.',
        page: '85',
        tags: ['dreams'],
        about: [segismundo],
        favorite: true,
      },
    ],
  },
  {
    title: 'Rimas',
    author: 'Gustavo Adolfo Bécquer',
    genre: 'Poesía',
    rating: 4,
    synopsis:
      'Poemas breves que van del enamoramiento al desengaño, publicados por los amigos del poeta tras su muerte.',
    lists: [POETRY],
    quotes: [
      {
        kind: 'verse',
        text: '¿Qué es poesía?, dices mientras clavas\nen mi pupila tu pupila azul.\n¿Qué es poesía? ¿Y tú me lo preguntas?\nPoesía... eres tú.',
        comment: 'Rima XXI.',
        tags: ['love'],
      },
      {
        kind: 'verse',
        text: 'Los suspiros son aire y van al aire.\nLas lágrimas son agua y van al mar.\nDime, mujer: cuando el amor se olvida,\n¿sabes tú adónde va?',
        tags: ['love', 'memory', 'sea'],
      },
      {
        kind: 'verse',
        text: 'Volverán las oscuras golondrinas\nen tu balcón sus nidos a colgar,\ny otra vez con el ala a sus cristales\njugando llamarán.',
        tags: ['time'],
      },
    ],
  },
  {
    title: 'Don Quijote de la Mancha',
    author: 'Miguel de Cervantes',
    genre: 'Novela',
    rating: 5,
    synopsis:
      'Un hidalgo lee tantos libros de caballerías que sale a vivir uno, con un labrador vecino por escudero.',
    review:
      'Empecé riéndome de él y terminé de su parte. La segunda mitad es todavía mejor.',
    lists: [READ_AGAIN],
    quotes: [
      {
        kind: 'phrase',
        text: 'En un lugar de la Mancha, de cuyo nombre no quiero acordarme, no ha mucho tiempo que vivía un hidalgo de los de lanza en astillero, adarga antigua, rocín flaco y galgo corredor.',
        page: '27',
        tags: ['openings'],
        about: [quijote],
      },
      {
        kind: 'vocabulary',
        text: 'duelos y quebrantos los sábados, lantejas los viernes',
        page: '27',
        comment: 'Duelos y quebrantos: al parecer, huevos con tocino.',
      },
      {
        kind: 'dialogue',
        text: '—¿Qué gigantes? —dijo Sancho Panza.\n—Aquellos que allí ves —respondió su amo— de los brazos largos, que los suelen tener algunos de casi dos leguas.',
        page: '75',
        tags: ['dreams', 'friendship'],
        about: [sancho, quijote],
      },
      {
        kind: 'idea',
        text: 'El que lee mucho y anda mucho, ve mucho y sabe mucho.',
        page: '747',
        tags: ['reading'],
        about: [quijote],
      },
      {
        kind: 'paragraph',
        text: 'La libertad, Sancho, es uno de los más preciosos dones que a los hombres dieron los cielos; con ella no pueden igualarse los tesoros que encierra la tierra ni el mar encubre; por la libertad, así como por la honra, se puede y debe aventurar la vida.',
        page: '984',
        comment: 'Lo escribe alguien que pasó cinco años cautivo.',
        tags: ['freedom'],
        about: [quijote, sancho],
        favorite: true,
      },
      {
        kind: 'phrase',
        text: 'Dulcinea del Toboso es la más hermosa mujer del mundo, y yo el más desdichado caballero de la tierra, y no es bien que mi flaqueza defraude esta verdad.',
        page: '1047',
        tags: ['love', 'truth'],
        about: [quijote, dulcinea],
      },
    ],
  },
];
