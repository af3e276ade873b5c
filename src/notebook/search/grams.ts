/* eslint-disable no-bitwise */
import { isLetter, type Contraction } from './words';

// A gram is one to three characters of folded text, packed five bits each.
// All that is not a letter counts as the same character, a gap.
const GAP = 27;
const LAST_ONE = 0b11111;
const LAST_TWO = 0b11111_11111;
const LAST_THREE = 0b11111_11111_11111;
const STARTS_A_WORD = 1 << 15;
export const GRAM_COUNT = 1 << 16;
/** No characters make this gram, so it is free to stand for something else. */
export const HAS_A_CONTRACTION = 0;

export interface FoldedText {
  text: string;
  contractions: readonly Contraction[];
}

function gramOf(characters: string): number {
  let gram = 0;
  for (let at = 0; at < characters.length; at++) {
    const code = characters.charCodeAt(at);
    gram = (gram << 5) | (isLetter(code) ? code - 96 : GAP);
  }
  return gram;
}

/** The grams that a text must have in order to hold this one. */
export const gramsIn = (text: string): number[] =>
  Array.from({ length: Math.max(1, text.length - 2) }, (_, at) =>
    gramOf(text.slice(at, at + 3)),
  );

export const openingGram = (word: string): number =>
  gramOf(word.slice(0, 3)) | (isLetter(word.charCodeAt(0)) ? STARTS_A_WORD : 0);

/** Whether one gram says all there is to say of this text. */
export const fitsOneGram = (text: string) => /^[a-z]{1,3}$/.test(text);

const holders = new Int32Array(GRAM_COUNT);

/** Visits each gram of these texts once, with a bit set for each text that has it. */
export function forEachGram(
  texts: readonly FoldedText[],
  visit: (gram: number, holders: number) => void,
): void {
  const grams: number[] = [];
  function add(gram: number, bits: number) {
    if (holders[gram] === 0) {
      grams.push(gram);
    }
    holders[gram]! |= bits;
  }

  texts.forEach(({ text }, place) => {
    const bit = 1 << place;
    let gram = gramOf('   ');
    // This runs for every character of the notebook, so it calls no helper.
    for (let at = 0; at < text.length; at++) {
      const code = text.charCodeAt(at);
      gram =
        ((gram & LAST_THREE) >> 10 === GAP ? STARTS_A_WORD : 0) |
        ((gram & LAST_TWO) << 5) |
        (code >= 97 && code <= 122 ? code - 96 : GAP);
      const bits = holders[gram]!;
      if (bits === 0) {
        grams.push(gram);
      }
      holders[gram] = bits | bit;
    }
  });

  // Each shorter gram is the end of one of three characters.
  for (let at = 0, count = grams.length; at < count; at++) {
    const gram = grams[at]!;
    const bits = holders[gram]!;
    add(gram & LAST_THREE, bits);
    add(gram & LAST_TWO, bits);
    add(gram & LAST_ONE, bits);
    if ((gram & LAST_TWO) >> 5 === GAP) {
      add((gram & LAST_ONE) | STARTS_A_WORD, bits);
    } else if ((gram & LAST_THREE) >> 10 === GAP) {
      add((gram & LAST_TWO) | STARTS_A_WORD, bits);
    }
  }

  texts.forEach(({ contractions }, place) =>
    contractions.forEach(({ letters }) => {
      add(openingGram(letters.slice(0, 2)), 1 << place);
      add(openingGram(letters), 1 << place);
      add(HAS_A_CONTRACTION, 1 << place);
    }),
  );

  grams.forEach(gram => {
    visit(gram, holders[gram]!);
    holders[gram] = 0;
  });
}
