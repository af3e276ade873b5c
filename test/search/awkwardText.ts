import fc from 'fast-check';

const PIECES = [
  ...'aaabbbnnsei    ',
  ...'AÁñßİıΣςσﬁ…™´',
  ..."'’’“,-\n\0\u00a01",
  ...['\u0301', '\u00ad', '\ud83d', '月', '한', '하', 'ש', '❤️', '👩🏽‍🚀', '🇧🇷'],
];

/** Few different characters, so that random texts often match each other. */
export const awkwardText = maxLength =>
  fc.string({ unit: fc.constantFrom(...PIECES), maxLength, size: 'max' });
