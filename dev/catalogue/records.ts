import type { Description } from '../../src/api/openLibrarySynopsis';
import type { Language } from '../../src/types/model';
import type { Artwork } from './artwork';

export interface Edition {
  title: string;
  subtitle?: string;
  language: Language;
  /** A cover that was removed is listed with the id -1. */
  cover?: Artwork | 'removed';
}

export interface WorkRecord {
  author?: string;
  /** The first gives the work its title and cover. Only `q` finds the others. */
  editions: [Edition, ...Edition[]];
  description?: Description;
  /** `merged`: search lists a key that now redirects. `imageLost`: its cover is listed but gone. */
  oddity?: 'merged' | 'imageLost';
}

const edition =
  (language: Language) =>
  (title: string, cover?: Edition['cover'], subtitle?: string): Edition => ({
    title,
    subtitle,
    language,
    cover,
  });
const [en, es, pt] = [edition('en'), edition('es'), edition('pt')];
const typed = (value: string) => ({ type: '/type/text', value });

/** In the order that search ranks them. */
export const RECORDS: WorkRecord[] = [
  {
    author: 'Frank Herbert',
    editions: [en('Dune', ['dunes', 'ember']), pt('Duna', ['dunes', 'sand'])],
    description:
      'When his family is sent to govern the desert planet **Arrakis**, young Paul Atreides is drawn into a war over the spice that holds an empire together.\r\n\r\nBetrayed and hunted, he finds shelter among the [Fremen](https://openlibrary.org/subjects/fremen). ([source][1])\r\n\r\n----------\r\nAlso contained in:\r\n\r\n - [The Great Dune Trilogy][2]\r\n\r\n  [1]: https://example.org/dune\r\n  [2]: https://example.org/trilogy',
  },
  {
    author: 'Frank Herbert',
    editions: [en('Dune Messiah', ['dunes', 'night'])],
    description: typed(
      'Twelve years into his reign, Paul can see the plot against him and no way out of the war fought in his name.',
    ),
  },
  {
    author: 'Frank Herbert',
    editions: [en('Children of Dune', ['dunes', 'sand'])],
    description:
      'As Arrakis turns green, Paul’s twins must choose what to do with the future that he refused.',
  },
  {
    author: 'Frank Herbert',
    editions: [en('God Emperor of Dune', ['sunburst', 'wine'])],
    description:
      'Leto II has kept the peace for thirty-five centuries, and is breeding the rebel who can end it.',
  },
  {
    author: 'Frank Herbert',
    editions: [en('Heretics of Dune', ['dunes', 'forest'])],
    description:
      'The scattered peoples return, and a girl who commands the sandworms appears in the desert.',
  },
  {
    author: 'Frank Herbert',
    editions: [en('Chapterhouse: Dune', ['moon', 'sea'])],
  },
  {
    author: 'Jane Austen',
    editions: [en('Emma', ['sprig', 'rose'])],
    description: typed(
      'Sure of her gift for matchmaking, Emma Woodhouse misreads every heart in Highbury, her own most of all.',
    ),
  },
  { author: 'Charlotte Brontë', editions: [en('Emma')] },
  { editions: [en('Memoirs of Emma, Lady Hamilton', ['sunburst', 'sea'])] },
  { author: 'Edna Ferber', editions: [en('Emma McChesney & Co.', 'removed')] },
  {
    author: 'Jane Austen',
    editions: [
      en('Pride and Prejudice', ['sprig', 'forest']),
      es('Orgullo y prejuicio', ['sprig', 'wine']),
      pt('Orgulho e preconceito', ['sprig', 'sea']),
    ],
    description:
      'Elizabeth Bennet dislikes Mr. Darcy at first sight, and takes a year to learn how wrong two clever people can be.',
  },
  {
    author: 'Arthur Conan Doyle',
    editions: [
      en('The Adventures of Sherlock Holmes', ['moon', 'night']),
      es('Las aventuras de Sherlock Holmes', ['moon', 'wine']),
      pt('As aventuras de Sherlock Holmes', ['moon', 'forest']),
    ],
    description:
      'Twelve cases from Baker Street, told by Dr. Watson and first printed in *The Strand Magazine*.',
  },
  {
    author: 'Arthur Conan Doyle',
    editions: [en('The Return of Sherlock Holmes', ['waves', 'night'])],
    description:
      'Three years after the Reichenbach Falls, an old bookseller calls on Dr. Watson.',
  },
  {
    author: 'Miguel de Cervantes Saavedra',
    editions: [
      es('Don Quijote de la Mancha', ['windmill', 'sand']),
      en('Don Quixote', ['windmill', 'ember']),
      pt('Dom Quixote', ['windmill', 'sea']),
    ],
    description: typed(
      'Un hidalgo que ha leído demasiado sale a los caminos como caballero andante, con un labrador por escudero.',
    ),
  },
  {
    author: 'Gabriel García Márquez',
    editions: [
      es('Cien años de soledad', ['sunburst', 'forest']),
      en('One Hundred Years of Solitude', ['sunburst', 'ember']),
      pt('Cem anos de solidão', ['sunburst', 'sand']),
    ],
    description:
      'Siete generaciones de los Buendía repiten nombres, amores y guerras mientras Macondo nace, prospera y se borra.',
  },
  {
    author: 'Machado de Assis',
    editions: [pt('Dom Casmurro', ['waves', 'wine'])],
    description:
      'Já velho, Bento Santiago reconta seu amor por Capitu e tenta provar uma traição que talvez só exista no seu ciúme.',
  },
  {
    author: 'Henry David Thoreau',
    editions: [en('Walden', ['waves', 'forest'], 'or, Life in the Woods')],
    description:
      'Two years in a cabin beside a pond, spent finding out how little a full life needs.',
    oddity: 'merged',
  },
  {
    author: 'Herman Melville',
    editions: [en('Moby-Dick', ['waves', 'sea'], 'or, The Whale')],
    description:
      'Ishmael signs on to a whaler whose captain is hunting one whale only.',
  },
  {
    author: 'Mary Shelley',
    editions: [en('Frankenstein', ['moon', 'forest'])],
    description:
      'A student gives life to a creature, runs from it, and is followed to the ends of the earth.',
  },
  {
    author: 'George Eliot',
    editions: [en('Middlemarch', ['sprig', 'sand'])],
    description:
      'In a town on the eve of reform, two idealists each marry the wrong person.',
    oddity: 'imageLost',
  },
];
