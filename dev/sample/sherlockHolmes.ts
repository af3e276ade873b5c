import {
  BOOK_CLUB,
  READ_AGAIN,
  type SampleBook,
  type SampleCharacter,
} from './shapes';

const holmes: SampleCharacter = {
  name: 'Sherlock Holmes',
  otherNames: ['Mr. Holmes'],
  role: 'protagonist',
  notes:
    'Consulting detective, of 221B Baker Street. Plays the violin to think.',
};
const watson: SampleCharacter = {
  name: 'John Watson',
  otherNames: ['Dr. Watson'],
  role: 'secondary',
  notes: 'An army surgeon, sent home wounded. He tells the stories.',
};
const morstan: SampleCharacter = { name: 'Mary Morstan', role: 'secondary' };
const mortimer: SampleCharacter = {
  name: 'James Mortimer',
  otherNames: ['Dr. Mortimer'],
  role: 'secondary',
};
const stapleton: SampleCharacter = {
  name: 'Jack Stapleton',
  otherNames: ['Vandeleur'],
  role: 'antagonist',
};

const series = {
  author: 'Arthur Conan Doyle',
  seriesName: 'Sherlock Holmes',
  genre: 'Mystery',
};

export const SHERLOCK_HOLMES: SampleBook[] = [
  {
    ...series,
    title: 'A Study in Scarlet',
    seriesNumber: 1,
    rating: 4,
    synopsis:
      'A doctor in need of cheap rooms gains an odd fellow lodger, and follows him to a body in an empty house.',
    quotes: [
      {
        kind: 'dialogue',
        text: '“You have been in Afghanistan, I perceive.”\n“How on earth did you know that?” I asked in astonishment.',
        page: '7',
        comment: 'Their first meeting.',
        tags: ['friendship'],
        about: [holmes, watson],
      },
      {
        kind: 'idea',
        text: 'I consider that a man’s brain originally is like a little empty attic, and you have to stock it with such furniture as you choose.',
        page: '15',
        tags: ['memory'],
        about: [holmes],
        favorite: true,
      },
      {
        kind: 'vocabulary',
        text: 'There’s the scarlet thread of murder running through the colourless skein of life, and our duty is to unravel it, and isolate it, and expose every inch of it.',
        page: '40',
        comment: 'Skein: a loose coil of yarn.',
        about: [holmes],
      },
    ],
  },
  {
    ...series,
    title: 'The Sign of the Four',
    seriesNumber: 2,
    rating: 3,
    synopsis:
      'Each year Mary Morstan is sent a pearl by a stranger. The trail leads to a stolen treasure and a chase down the Thames.',
    quotes: [
      {
        kind: 'phrase',
        text: 'I never make exceptions. An exception disproves the rule.',
        page: '16',
        tags: ['wit'],
        about: [holmes],
      },
      {
        kind: 'idea',
        text: 'How often have I said to you that when you have eliminated the impossible, whatever remains, however improbable, must be the truth?',
        page: '42',
        tags: ['truth'],
        about: [holmes],
        favorite: true,
      },
      {
        kind: 'paragraph',
        text: 'A wondrous subtle thing is love, for here were we two who had never seen each other before that day, between whom no word or even look of affection had ever passed, and yet now in an hour of trouble our hands instinctively sought for each other.',
        page: '35',
        tags: ['love'],
        about: [watson, morstan],
      },
    ],
  },
  {
    ...series,
    title: 'The Hound of the Baskervilles',
    seriesNumber: 3,
    rating: 5,
    synopsis:
      'An heir comes home to Dartmoor, where his uncle has died of fright and a family legend has begun to leave tracks.',
    review:
      'The best of the three, though Holmes is away for half of it. The moor does the work.',
    lists: [READ_AGAIN, BOOK_CLUB],
    quotes: [
      {
        kind: 'phrase',
        text: 'It may be that you are not yourself luminous, but you are a conductor of light.',
        page: '4',
        comment: 'Watson takes this as praise.',
        tags: ['friendship', 'wit'],
        about: [holmes, watson],
      },
      {
        kind: 'dialogue',
        text: '“Mr. Holmes, they were the footprints of a gigantic hound!”',
        page: '20',
        about: [mortimer, holmes],
      },
      {
        kind: 'idea',
        text: 'The world is full of obvious things which nobody by any chance ever observes.',
        page: '28',
        tags: ['truth'],
        about: [holmes],
      },
      {
        kind: 'dialogue',
        text: '“You never tire of the moor. You cannot think the wonderful secrets which it contains. It is so vast, and so barren, and so mysterious.”',
        page: '67',
        about: [stapleton],
      },
    ],
  },
];
