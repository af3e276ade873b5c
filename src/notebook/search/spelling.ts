import type { Work } from '../../utils/work';
import { foldWord, writtenWords } from './words';

/** A longer search was pasted, not mistyped. */
const MOST_WORDS = 12;
const TRIES_PER_WORD = 12;

interface Speller {
  near(folded: string): Work<string[]>;
  /** The text of each of a search's first results. */
  textsFound(typed: string): Work<string[]>;
}

/** A folded word as these texts write it, with its accents. */
function asWritten(folded: string, texts: string[]): string {
  for (const text of texts) {
    const written = writtenWords(text).find(word => foldWord(word) === folded);
    if (written) {
      return written;
    }
  }
  return folded;
}

function* nearestBeside(
  trusted: string[],
  suspect: string,
  { near, textsFound }: Speller,
): Work<string | undefined> {
  const candidates = yield* near(foldWord(suspect));
  for (const candidate of candidates.slice(0, TRIES_PER_WORD)) {
    const texts = yield* textsFound([candidate, ...trusted].join(' '));
    if (texts.length > 0) {
      const written = asWritten(candidate, texts);
      return suspect === suspect.toLowerCase()
        ? written.toLowerCase()
        : written;
    }
  }
  return undefined;
}

function* replaceSuspects(
  words: string[],
  suspects: string[],
  speller: Speller,
): Work<string | undefined> {
  const trusted = words.filter(word => !suspects.includes(word));
  const replacements = new Map<string, string>();
  for (const suspect of suspects) {
    const replacement = yield* nearestBeside(trusted, suspect, speller);
    if (!replacement) {
      return undefined;
    }
    replacements.set(suspect, replacement);
    trusted.push(replacement);
  }
  return words.map(word => replacements.get(word) ?? word).join(' ');
}

/** For a search that finds nothing, the nearest one that finds something. */
export function* respell(
  typed: string,
  speller: Speller,
): Work<string | undefined> {
  const words = writtenWords(typed);
  if (
    words.length > MOST_WORDS ||
    (yield* speller.textsFound(typed)).length > 0
  ) {
    return undefined;
  }
  const unknown = [];
  for (const word of words) {
    if ((yield* speller.textsFound(word)).length === 0) {
      unknown.push(word);
    }
  }
  if (unknown.length > 0) {
    return yield* replaceSuspects(words, unknown, speller);
  }
  // A slip can make another real word, as in "brave new word".
  for (const word of [...words].reverse()) {
    const respelled = yield* replaceSuspects(words, [word], speller);
    if (respelled) {
      return respelled;
    }
  }
  return undefined;
}
