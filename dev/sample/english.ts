import {
  BOOK_CLUB,
  POETRY,
  READ_AGAIN,
  type SampleBook,
  type SampleCharacter,
} from './shapes';

const elizabeth: SampleCharacter = {
  name: 'Elizabeth Bennet',
  otherNames: ['Lizzy', 'Eliza'],
  role: 'protagonist',
  notes:
    'The second of five sisters. Quick to judge, and honest enough to own it.',
};
const darcy: SampleCharacter = {
  name: 'Fitzwilliam Darcy',
  otherNames: ['Mr. Darcy'],
  role: 'protagonist',
};
const mary: SampleCharacter = { name: 'Mary Bennet', role: 'secondary' };
const mrBennet: SampleCharacter = { name: 'Mr. Bennet', role: 'secondary' };

export const ENGLISH_BOOKS: SampleBook[] = [
  {
    title: 'Songs of Experience',
    author: 'William Blake',
    genre: 'Poetry',
    rating: 4,
    synopsis:
      'Short poems that answer the Songs of Innocence, and look at the same world with the trust gone out of it.',
    lists: [POETRY],
    quotes: [
      {
        kind: 'verse',
        text: 'Tyger Tyger, burning bright,\nIn the forests of the night;\nWhat immortal hand or eye,\nCould frame thy fearful symmetry?',
        tags: ['openings'],
      },
      {
        kind: 'verse',
        text: 'I was angry with my friend:\nI told my wrath, my wrath did end.\nI was angry with my foe:\nI told it not, my wrath did grow.',
        comment: 'From “A Poison Tree”. Say it early.',
        tags: ['friendship'],
      },
    ],
  },
  {
    title: 'Poems',
    author: 'Emily Dickinson',
    genre: 'Poetry',
    rating: 5,
    synopsis:
      'Brief poems on life, love, nature and eternity, first gathered into books after their author’s death.',
    review: 'One a night is the right pace.',
    lists: [POETRY, READ_AGAIN],
    quotes: [
      {
        kind: 'verse',
        text: 'Hope is the thing with feathers\nThat perches in the soul,\nAnd sings the tune without the words,\nAnd never stops at all',
        page: '27',
        tags: ['hope'],
        favorite: true,
      },
      {
        kind: 'verse',
        text: 'There is no frigate like a book\nTo take us lands away,\nNor any coursers like a page\nOf prancing poetry.',
        page: '53',
        comment: 'A courser is a swift horse.',
        tags: ['reading', 'sea'],
      },
      {
        kind: 'verse',
        text: 'Because I could not stop for Death,\nHe kindly stopped for me;\nThe carriage held but just ourselves\nAnd Immortality.',
        page: '138',
        tags: ['time'],
      },
    ],
  },
  {
    title: 'Pride and Prejudice',
    author: 'Jane Austen',
    genre: 'Novel',
    rating: 5,
    synopsis:
      'Elizabeth Bennet makes up her mind about Mr. Darcy in one evening, and needs most of a year to unmake it.',
    review:
      'Funnier each time. I came for the romance and now reread it for Mr. Bennet.',
    lists: [READ_AGAIN, BOOK_CLUB],
    quotes: [
      {
        kind: 'phrase',
        text: 'It is a truth universally acknowledged, that a single man in possession of a good fortune, must be in want of a wife.',
        page: '1',
        comment: 'The rest of the book shows that it is the other way round.',
        tags: ['openings', 'wit'],
        favorite: true,
      },
      {
        kind: 'phrase',
        text: 'I could easily forgive his pride, if he had not mortified mine.',
        page: '19',
        tags: ['wit'],
        about: [elizabeth, darcy],
      },
      {
        kind: 'vocabulary',
        text: 'Pride relates more to our opinion of ourselves, vanity to what we would have others think of us.',
        page: '20',
        about: [mary],
      },
      {
        kind: 'dialogue',
        text: '“In vain have I struggled. It will not do. My feelings will not be repressed. You must allow me to tell you how ardently I admire and love you.”',
        page: '185',
        comment: 'A fine start to a dreadful proposal.',
        tags: ['love'],
        about: [darcy, elizabeth],
        favorite: true,
      },
      {
        kind: 'idea',
        text: 'For what do we live, but to make sport for our neighbours, and laugh at them in our turn?',
        page: '344',
        tags: ['wit'],
        about: [mrBennet],
      },
    ],
  },
];
