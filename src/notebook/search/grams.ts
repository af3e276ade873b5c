/* eslint-disable no-bitwise */
import { isLetter, type Contraction } from './words';

// A gram is one to three characters of folded text, packed five bits each.
// Any run of what is not a letter counts as one character, a gap. The lowest
// bit says that the three characters follow a gap.
const STARTS_A_WORD = 1;
const GAP = 27;
const LAST_ONE = 0b11111_0;
const LAST_TWO = 0b11111_11111_0;
/** A gap, after two codes that no character has. */
const START_OF_TEXT = 0b11111_11111_00000_0 | (GAP << 1);
export const GRAM_COUNT = 1 << 16;
// Runs of four are too many to keep apart, so they share a few hundred grams,
// behind a code that no character has. They rule texts out and prove nothing.
const FIRST_OF_FOURS = (GAP + 3) << 11;
const GRAMS_OF_FOURS = 509;
const FOURS = Array.from(
  { length: GRAMS_OF_FOURS },
  (_, at) => FIRST_OF_FOURS + at,
);

export interface FoldedText {
  text: string;
  contractions: readonly Contraction[];
}

/** A text passes when it has a gram in this range. */
export interface Probe {
  from: number;
  to: number;
}

function gramOf(characters: string): number {
  let gram = 0;
  for (let at = 0; at < characters.length; at++) {
    const code = characters.charCodeAt(at);
    gram = (gram << 5) | (isLetter(code) ? code - 96 : GAP);
  }
  return gram << 1;
}

/** A contraction's first two pairs of letters, each behind a code that no character has. */
const contractionGrams = (word: string) =>
  [
    gramOf(word.slice(0, 2)) | ((GAP + 1) << 11),
    gramOf(word.slice(1, 3)) | ((GAP + 2) << 11),
  ].slice(0, word.length > 2 ? 2 : 1);

const plainOf = (text: string) => text.replace(/[^a-z]+/g, ' ');
const only = (gram: number): Probe => ({ from: gram, to: gram });

/**
 * Some of what a text must have in order to hold this one, from its end
 * backwards: phrases tend to open with a common word, which rules out little.
 */
export function probesFor(text: string, most: number): Probe[] {
  const plain = plainOf(text);
  const probes = [];
  const last = Math.max(0, plain.length - 3);
  for (let at = last; at >= 0 && at > last - most; at--) {
    const gram = gramOf(plain.slice(at, at + 3));
    if (at === 0) {
      probes.push({ from: gram, to: gram | STARTS_A_WORD });
    } else if (plain[at - 1] === ' ') {
      probes.push(only(gram | STARTS_A_WORD));
    } else {
      probes.push(only(gram));
      if (plain[at + 2] !== ' ') {
        const four = gramOf(plain.slice(at - 1, at + 3));
        probes.push(only(FIRST_OF_FOURS + (four % GRAMS_OF_FOURS)));
      }
    }
  }
  return probes;
}

/** What a text must have for this one to begin in the middle of one of its words. */
export const midWordProbe = (text: string) =>
  only(gramOf(plainOf(text).slice(0, 3)));

export const contractionProbes = (word: string) =>
  contractionGrams(word).map(only);

/** Whether one gram says all there is to say of this text. */
export const fitsOneGram = (text: string) => /^[a-z]{1,3}$/.test(text);

const scratch = new Int32Array(GRAM_COUNT);

/** Visits each gram of a few texts once, with a bit set for each text that has it. */
export function forEachGram(
  texts: readonly FoldedText[],
  visit: (gram: number, holders: number) => void,
): void {
  const grams: number[] = [];
  texts.forEach(({ text }, place) => addGramsOfThree(grams, text, 1 << place));
  addEndings(grams, addEndings(grams, 0, LAST_TWO), LAST_ONE);
  texts.forEach(({ contractions }, place) =>
    contractions
      .flatMap(({ letters }) => contractionGrams(letters))
      .forEach(gram => add(grams, gram, 1 << place)),
  );
  grams.push(...FOURS.filter(gram => scratch[gram]));
  for (let at = 0; at < grams.length; at++) {
    const gram = grams[at]!;
    visit(gram, scratch[gram]!);
    scratch[gram] = 0;
  }
}

function add(grams: number[], gram: number, holders: number) {
  const known = scratch[gram]!;
  if (known === 0) {
    grams.push(gram);
  }
  scratch[gram] = known | holders;
}

/** This loop runs for every character of the notebook, so it calls no helper. */
function addGramsOfThree(grams: number[], text: string, holder: number) {
  const holders = scratch;
  let gram = START_OF_TEXT;
  add(grams, gram, holder);
  for (let at = 0, end = text.length; at < end; at++) {
    let symbol = text.charCodeAt(at) - 96;
    if (symbol < 1 || symbol > 26) {
      if ((gram & LAST_ONE) >> 1 === GAP) {
        continue;
      }
      symbol = GAP;
    }
    const four = ((gram >> 1) << 6) | (symbol << 1);
    gram = four & 0xffff;
    if (four >> 16 === GAP) {
      gram |= STARTS_A_WORD;
    } else if (symbol !== GAP) {
      holders[FIRST_OF_FOURS + (four % GRAMS_OF_FOURS)]! |= holder;
    }
    const known = holders[gram]!;
    if (known === 0) {
      grams.push(gram);
    }
    holders[gram] = known | holder;
  }
}

/** Each shorter gram is the end of a longer one. Returns where the new ones begin. */
function addEndings(grams: number[], from: number, ending: number): number {
  const end = grams.length;
  for (let at = from; at < end; at++) {
    add(grams, grams[at]! & ending, scratch[grams[at]!]!);
  }
  return end;
}
