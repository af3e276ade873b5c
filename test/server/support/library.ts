import type { SharedLibrary } from '../../../contract/snapshot';

/** A small library of public-domain books that uses every field but the cover. */
export const classics: SharedLibrary = {
  libraryName: 'Books for a long winter',
  language: 'en',
  books: [
    {
      title: 'Emma',
      author: 'Jane Austen',
      genre: 'Novel',
      rating: 4,
      synopsis:
        'A young woman with too little to do arranges the marriages of her village, and misreads every heart in it, her own most of all.',
      review: 'Better the second time, when you can see all that she can’t.',
      characters: [
        { name: 'Emma Woodhouse', role: 'protagonist' },
        { name: 'Mr. Knightley', role: 'secondary' },
        { name: 'Miss Bates' },
      ],
      quotes: [
        {
          text: 'If I loved you less, I might be able to talk about it more.',
          kind: 'dialogue',
          page: '412',
          comment: 'Four hundred pages of waiting for this.',
          characters: ['Mr. Knightley'],
        },
        {
          text: 'Seldom, very seldom, does complete truth belong to any human disclosure; seldom can it happen that something is not a little disguised, or a little mistaken.',
          kind: 'idea',
          page: 'Ch. 49',
        },
      ],
    },
    {
      title: 'Campos de Castilla',
      author: 'Antonio Machado',
      quotes: [
        {
          text: 'Caminante, son tus huellas\nel camino, y nada más;\ncaminante, no hay camino,\nse hace camino al andar.',
          kind: 'verse',
        },
      ],
    },
    {
      title: 'Memórias Póstumas de Brás Cubas',
      author: 'Machado de Assis',
      rating: 5,
      quotes: [
        {
          text: 'Não tive filhos, não transmiti a nenhuma criatura o legado da nossa miséria.',
          kind: 'paragraph',
        },
      ],
    },
    {
      title: 'Through the Looking-Glass',
      author: 'Lewis Carroll',
      seriesName: 'Alice',
      seriesNumber: 2,
      quotes: [{ text: 'frabjous', kind: 'vocabulary', page: '23' }],
    },
    { title: 'Middlemarch', author: 'George Eliot' },
  ],
  quotes: [{ text: 'Brevity is the soul of wit.', kind: 'phrase' }],
};

export const numberedQuotes = (count: number, of = '') =>
  Array.from({ length: count }, (_, index) => ({
    text: `${index} (quote ${of}${index}) ${'and so the long sentence goes on '.repeat(
      6,
    )}`,
    kind: 'phrase' as const,
  }));

export const numberedBooks = (count: number, quotesEach: number) =>
  Array.from({ length: count }, (_, index) => ({
    title: `Book ${index}`,
    quotes: numberedQuotes(quotesEach, `${index}.`),
  }));
