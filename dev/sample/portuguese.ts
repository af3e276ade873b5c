import {
  BOOK_CLUB,
  POETRY,
  READ_AGAIN,
  type SampleBook,
  type SampleCharacter,
} from './shapes';

const bento: SampleCharacter = {
  name: 'Bento Santiago',
  otherNames: ['Bentinho', 'Dom Casmurro'],
  role: 'protagonist',
  notes: 'Narrador, advogado e parte interessada.',
};
const capitu: SampleCharacter = {
  name: 'Capitu',
  otherNames: ['Capitolina'],
  role: 'protagonist',
};
const joseDias: SampleCharacter = { name: 'José Dias', role: 'secondary' };
const bras: SampleCharacter = { name: 'Brás Cubas', role: 'protagonist' };
const marcela: SampleCharacter = { name: 'Marcela', role: 'secondary' };

export const PORTUGUESE_BOOKS: SampleBook[] = [
  {
    title: 'Sonetos',
    author: 'Luís de Camões',
    genre: 'Poesia',
    synopsis:
      'O amor, a mudança e o desconcerto do mundo, catorze versos de cada vez.',
    lists: [POETRY],
    quotes: [
      {
        kind: 'verse',
        text: 'Amor é fogo que arde sem se ver;\nÉ ferida que dói e não se sente;\nÉ um contentamento descontente;\nÉ dor que desatina sem doer.',
        tags: ['love'],
        favorite: true,
      },
      {
        kind: 'verse',
        text: 'Mudam-se os tempos, mudam-se as vontades,\nMuda-se o ser, muda-se a confiança;\nTodo o mundo é composto de mudança,\nTomando sempre novas qualidades.',
        tags: ['time'],
      },
    ],
  },
  {
    title: 'Memórias Póstumas de Brás Cubas',
    author: 'Machado de Assis',
    genre: 'Romance',
    rating: 5,
    synopsis:
      'Já morto, e sem ninguém a quem agradar, um homem rico conta a vida em que não fez quase nada.',
    lists: [READ_AGAIN],
    quotes: [
      {
        kind: 'phrase',
        text: 'Ao verme que primeiro roeu as frias carnes do meu cadáver dedico como saudosa lembrança estas memórias póstumas.',
        page: '5',
        comment: 'E isto é só a dedicatória.',
        tags: ['openings', 'wit'],
        about: [bras],
      },
      {
        kind: 'phrase',
        text: 'Marcela amou-me durante quinze meses e onze contos de réis; nada menos.',
        page: '48',
        tags: ['love', 'wit'],
        about: [bras, marcela],
        favorite: true,
      },
      {
        kind: 'idea',
        text: 'Matamos o tempo; o tempo nos enterra.',
        page: '171',
        tags: ['time'],
        about: [bras],
      },
    ],
  },
  {
    title: 'Mensagem',
    author: 'Fernando Pessoa',
    genre: 'Poesia',
    rating: 4,
    synopsis:
      'Quarenta e quatro poemas sobre os reis, os navegadores e os mitos de Portugal.',
    lists: [POETRY],
    quotes: [
      {
        kind: 'phrase',
        text: 'O mito é o nada que é tudo.',
        page: '19',
        tags: ['truth'],
      },
      {
        kind: 'phrase',
        text: 'Deus quer, o homem sonha, a obra nasce.',
        page: '49',
        tags: ['dreams'],
      },
      {
        kind: 'verse',
        text: 'Valeu a pena? Tudo vale a pena\nSe a alma não é pequena.\nQuem quer passar além do Bojador\nTem que passar além da dor.',
        page: '60',
        tags: ['hope', 'sea'],
        favorite: true,
      },
    ],
  },
  {
    title: 'Dom Casmurro',
    author: 'Machado de Assis',
    genre: 'Romance',
    rating: 5,
    synopsis:
      'Velho e só, Bento reconstrói a casa da infância e a história do seu ciúme por Capitu. Só ouvimos a versão dele.',
    review: 'Na primeira leitura, desconfiei dela. Na segunda, dele.',
    lists: [BOOK_CLUB],
    quotes: [
      {
        kind: 'paragraph',
        text: 'O meu fim evidente era atar as duas pontas da vida, e restaurar na velhice a adolescência. Pois, senhor, não consegui recompor o que foi nem o que fui.',
        page: '9',
        tags: ['memory', 'time'],
        about: [bento],
      },
      {
        kind: 'phrase',
        text: 'José Dias amava os superlativos. Era um modo de dar feição monumental às ideias; não as havendo, servia a prolongar as frases.',
        page: '14',
        tags: ['wit'],
        about: [joseDias],
      },
      {
        kind: 'vocabulary',
        text: 'Olhos de ressaca? Vá, de ressaca.',
        page: '62',
        comment: 'Ressaca: o mar bravo, cuja onda arrasta tudo ao recuar.',
        tags: ['sea', 'love'],
        about: [capitu, bento],
      },
    ],
  },
];
