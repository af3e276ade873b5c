import { Refusal } from '../../utils/refusal';

const BEYOND_ASCII = '\\x80-\\uffff';
/** What the bytes 0x80 to 0xBF are in Windows-1252. In UTF-8 they end a character. */
const TAIL = '[\\x80-\\xbf€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]';
/** The tails that also follow an accent in sound text: IRMÃ”, sí—¿no?, nížší. */
const CLOSING = '’”»…–—\\xa0';
const PUNCTUATION = `${CLOSING}‘“„«‹›•`;
const SOUND_TAIL = `[${PUNCTUATION}¿¡·´®™\\xadšž¹²³]`;

/** What no language writes: a lost character, a control code, or UTF-8 read as Windows-1252 (Ã©, â€™). */
export const GARBLED = new RegExp(
  [
    '[\\ufffd\\x80-\\x84\\x86-\\x9f]',
    `(?:Â|Ã(?!(?<=[A-ZÇ]Ã)[${CLOSING}]))${TAIL}`,
    `[ÄÅÎÏÐÑ×ØÙ](?!${SOUND_TAIL})${TAIL}`,
    `[à-ð](?!${SOUND_TAIL}{2})${TAIL}{2}`,
    'ï»¿',
  ].join('|'),
);

export const isGarbled = (text: string) => GARBLED.test(text);

/** What other encodings look like as Windows-1252. A sound word may too, but seldom. */
const UNNATURAL = new RegExp(
  [
    // Another script: Ïðèâåò, ÄãºÃ, ‚±‚ñ
    `(?:([^\\0-\\x7f\\u0100-\\uffff${PUNCTUATION}])(?!\\1)){4}`,
    '[‚ƒ].[‚ƒ]',
    // Mac Roman or DOS: est‡, cafŽ, n‹o, a¤o, canci—n, segœn, ÀQuŽ
    '[a-z][‡ˆÂÃÆÑÒÓÕŠŽŸŒ]|[‡ˆƒŸ][a-z]',
    '[A-Za-z][‚‹›‰™¢£¤§][a-z]',
    '[a-z](?:—n|–os?)$|œ[bmn]|[ÀÁÒ][A-Z][a-z]',
    // Polish, Czech or Turkish: by³o, mo¿e, pøíklad, baþka
    '[a-z](?:[¹³][a-z]|¿[en]|þ)|ø[áíì]',
  ].join('|'),
);
const LIKE_UTF8 = new RegExp(`${GARBLED.source}|[ÄÅÎÏÐØÙ]${TAIL}`);
const NEVER_FROM_UTF8 = new RegExp(`[À-ÿ]{2}|(?:^|[A-Za-z])${TAIL}`);

const isDamaged = (word: string) =>
  LIKE_UTF8.test(word) && !NEVER_FROM_UTF8.test(word);
const isForeign = (word: string) =>
  (UNNATURAL.test(word) || isGarbled(word)) && !isDamaged(word);

/** UTF-8 that ends in the middle of an accent or a curly quote. */
const CUT_OFF = /[ÂÃâ]€?$/;
/** UTF-16 without its mark, UTF-32, and Japanese mail's escapes. */
const CONTROLS_THROUGHOUT = /(?:[^\0]\0{1,3}){4}|(?!\s)\p{Cc}\$B/u;

/** The letters before the first accent are in group 1. Starting at the accent is quicker. */
const ACCENTED_WORD = `[${BEYOND_ASCII}](?<=(?:^|[^A-Za-z${BEYOND_ASCII}])([A-Za-z]*).)[A-Za-z${BEYOND_ASCII}]{0,20}`;
const SAMPLE_SIZE = 500;
const LONGEST_EXAMPLE = 30;

/** Words with a character beyond ASCII, from all over a text. */
function sampleWords(text: string): string[] {
  const pattern = new RegExp(ACCENTED_WORD, 'g');
  const words: string[] = [];
  for (let match; (match = pattern.exec(text)); ) {
    words.push(match[1] + match[0]);
    pattern.lastIndex += Math.floor(text.length / SAMPLE_SIZE);
  }
  return words;
}

/** A few garbled words cost only their records. When many are, the whole file is at fault. */
export function refuseIfGarbled(text: string): void {
  if (CONTROLS_THROUGHOUT.test(text.slice(0, SAMPLE_SIZE))) {
    throw new Refusal('importing.errors.controlCodes');
  }
  const words = sampleWords(text);
  const damaged = words.filter(isDamaged);
  const foreign = words.filter(isForeign);
  const example = ([word = '']: string[]) => ({
    word: word.slice(-LONGEST_EXAMPLE).replace(/\p{C}/gu, '\ufffd'),
  });
  if (words.length === 1 && CUT_OFF.test(text.slice(-2))) {
    throw new Refusal('importing.errors.damaged', example(words));
  }
  if (words.length > 1 && damaged.length >= words.length / 2) {
    throw new Refusal('importing.errors.damaged', example(damaged));
  }
  if (foreign.length > words.length / 10) {
    throw new Refusal('importing.errors.encoding', example(foreign));
  }
}
