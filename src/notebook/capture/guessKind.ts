import type { QuoteKind } from '../../types/model';
import { isVerse, linesOf, OPENS_SPEECH, UNSPACED_SCRIPT } from './lines';

const LONGEST_WORD = 40;
const LONGEST_PHRASE = 280;
const LONGEST_UNSPACED_PHRASE = 100;

const WORD = /^[^\p{L}\d\s]*\p{L}[\p{L}\p{M}'’·-]*[^\p{L}\d\s]*$/u;
const UNSPACED_WORD =
  /^[「『“]?(?:[\u3041-\u30ff\u3400-\u9fff々]{1,4}|[\u0e00-\u0e7f\u30a0-\u30ff]{1,10})[」』”、，。]?$/;

const OPENS_WITH_DASH = /^(?:[—―–]|--?)\s?[¿¡.…]*\p{Lu}/u;
const SPEECH_VERB =
  '(?:said|says|asked|replied|answered|cried|whispered|shouted|exclaimed|muttered|' +
  'dij[oe]|dice|pregunt[óé]|respondió|contestó|gritó|exclamó|susurró|replicó|' +
  'disse|diz|pergunt(?:ou|ei)|respondeu|gritou|exclamou|sussurrou|replicou)';
/** As in `"Who are you?" said the Caterpillar`, or `Vamos —dijo ella`. */
const ATTRIBUTED_SPEECH = new RegExp(
  `(?:[,!?…]["”»’']|["”»],|[—―–]) ?(?:\\S{1,20} ){0,2}${SPEECH_VERB}(?![a-z])`,
);
const ONE_SPEECH_AFTER_ANOTHER = /[.!?…。！？]["”»」]\s*["“«「]/;

const BLANK_LINE = /\n\s*\n/;
const LIST_ITEM = /^ *(?:[•*·]|\d+[.)]) /m;

function isWord(text: string): boolean {
  return (
    text.length <= LONGEST_WORD &&
    (UNSPACED_SCRIPT.test(text) ? UNSPACED_WORD : WORD).test(text)
  );
}

/** A first kind for a text. Never "idea": only the reader can say that. */
export function guessKind(typed: string): QuoteKind {
  const text = typed.trim();
  if (isWord(text)) {
    return 'vocabulary';
  }
  const lines = linesOf(text);
  if (
    OPENS_WITH_DASH.test(text) ||
    lines.filter(line => OPENS_SPEECH.test(line)).length > 1
  ) {
    return 'dialogue';
  }
  // A stanza has several lines, where a short paragraph has one.
  if (
    isVerse(lines) &&
    lines.length >= 2 * text.split(BLANK_LINE).length &&
    !LIST_ITEM.test(text)
  ) {
    return 'verse';
  }
  if (ATTRIBUTED_SPEECH.test(text) || ONE_SPEECH_AFTER_ANOTHER.test(text)) {
    return 'dialogue';
  }
  const isLong =
    text.length > LONGEST_PHRASE ||
    (text.length > LONGEST_UNSPACED_PHRASE && UNSPACED_SCRIPT.test(text));
  return isLong ? 'paragraph' : 'phrase';
}
