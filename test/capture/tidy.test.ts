import fc from 'fast-check';
import { tidyPastedText } from '../../src/notebook/capture/tidy';

test.each([
  [
    'It is a truth universally acknowl-\r\nedged, that a single  man in \r\npossession of a ﬁne fortune',
    'It is a truth universally acknowledged, that a single man in possession of a fine fortune',
  ],
  [
    'En un lugar de la\nMancha, de cuyo nombre no\nquiero acordarme.\n\nTenía en su casa una\nama.',
    'En un lugar de la Mancha, de cuyo nombre no quiero acordarme.\n\nTenía en su casa una ama.',
  ],
  [
    '—¿Qué gigantes?\n—dijo Sancho Panza.\n—Aquellos que allí ves —respondió su amo— de los\nbrazos largos.',
    '—¿Qué gigantes? —dijo Sancho Panza.\n—Aquellos que allí ves —respondió su amo— de los brazos largos.',
  ],
  [
    'Marcela amou-\nme durante quin-\nze meses',
    'Marcela amou-me durante quinze meses',
  ],
  ['an Anglo-\nSaxon word', 'an Anglo-Saxon word'],
])('joins what a page broke in %j', (pasted, text) => {
  expect(tidyPastedText(pasted)).toEqual({ text });
});

test.each([
  'Tyger Tyger, burning bright,\nIn the forests of the night;\n\nWhat immortal hand or eye,\nCould frame thy fearful symmetry?',
  'Volverán las oscuras golondrinas\nen tu balcón sus nidos a colgar',
  `Words.\n\nExcerpt From\n${'Kindle Kobo Kindle\n'.repeat(30)}and more`,
  '—¿De quién es?\n—Es la casa de Bernarda Alba',
])('leaves the lines of %j', text => {
  expect(tidyPastedText(text)).toEqual({ text });
});

const emma = { title: 'Emma', author: 'Jane Austen' };
const niebla = { title: 'Niebla', author: 'Miguel de Unamuno' };
const casmurro = { title: 'Dom Casmurro', author: 'Machado de Assis' };

test.each([
  [
    'Words.\n\nAusten, Jane. Emma (p. 12). Penguin. Kindle Edition. ',
    { ...emma, page: '12' },
  ],
  [
    'Words.\n\nAusten, Jane (2012-05-12). Emma (Kindle Locations 12-13).  . Kindle Edition.',
    emma,
  ],
  ['Words.\n\nAusten, Jane. Emma . Penguin. Edición de Kindle.', emma],
  ['Words.\n\nAusten, Jane. Emma. Penguin Books. Kindle Edition.', emma],
  [
    'Words.\n\nWells, H. G.. The Time Machine (p. xi). Kindle Edition.',
    { title: 'The Time Machine', author: 'H. G. Wells', page: 'xi' },
  ],
  [
    'Words.\n\nUnamuno, Miguel de. Niebla (pp. 45-46). Cátedra. Edición de Kindle.',
    { ...niebla, page: '45-46' },
  ],
  [
    'Words.\n\nAssis, Machado de. Dom Casmurro (Locais do Kindle 10-11). Edição do Kindle.',
    casmurro,
  ],
  ['"Words."\n\n— Emma by Jane Austen\nhttps://a.co/abc', emma],
  ['"Words."\n\n— Niebla de Miguel de Unamuno\nhttps://a.co/abc', niebla],
  [
    '"Words." (from "Emma" by Jane Austen)\n\nStart reading it for free: https://a.co/abc',
    emma,
  ],
  [
    '“Words.”\n\nExcerpt From\nEmma\nJane Austen\nhttps://books.apple.com/x\nThis material may be protected by copyright.',
    emma,
  ],
  [
    '“Words.”\n\nFragmento de\nNiebla\nMiguel de Unamuno\nEs posible que este material esté protegido por derechos de autor.',
    niebla,
  ],
  [
    '“Words.”\n\nTrecho de: Machado de Assis. “Dom Casmurro”. Apple Books. ',
    casmurro,
  ],
  [
    '“Words.”\n\nExcerpt From: Austen, Jane. “Emma.” iBooks. https://itun.es/x',
    emma,
  ],
  ['Words.\n\nExcerpt from Emma by Jane Austen\nRead it on Kobo', emma],
  [
    '"Words." - de "Dom Casmurro" por Machado de Assis\nhttps://play.google.com/store/books/x',
    casmurro,
  ],
])('reads the citation of %j', (pasted, citation) => {
  expect(tidyPastedText(pasted)).toEqual({ text: 'Words.', ...citation });
});

test('loses no letter of a text with no citation', () => {
  const letters = text => text.replace(/[\s-]/g, '');
  const piece = fc.constantFrom(
    'word',
    'Él',
    ' ',
    '\n',
    '-\n',
    '.',
    '—',
    '猫',
    '😀',
    '\0',
    '\ud83d',
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 60 }), pasted => {
      expect(letters(tidyPastedText(pasted).text)).toBe(letters(pasted));
    }),
    { seed: 6 },
  );
});
