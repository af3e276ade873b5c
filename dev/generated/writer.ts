import type { Language, QuoteKind } from '../../src/types/model';
import { times, type Chance } from './chance';
import { WORD_LISTS } from './wordLists';

const VOCABULARY_SIZE = 25000;

export type Writer = ReturnType<typeof createWriter>;

const capitalized = (text: string) => text[0]!.toUpperCase() + text.slice(1);

/** Makes up text that has a language's letters, word frequencies and lengths. */
export function createWriter(language: Language, chance: Chance) {
  const { around, below, happens, pick, pickCommon } = chance;
  const { common, onsets, vowels, endings, firstNames, genres } =
    WORD_LISTS[language];

  const syllable = () => pick(onsets) + pick(vowels);
  const rareWord = () =>
    syllable() +
    (happens(0.3) ? syllable() : '') +
    pick(onsets) +
    pick(endings);
  const vocabulary = [...common, ...times(VOCABULARY_SIZE, rareWord)];

  function words(count: number): string {
    const picked = [];
    for (let left = count; left > 0; left--) {
      const word = pickCommon(vocabulary);
      picked.push(left > 2 && happens(0.08) ? `${word},` : word);
    }
    return capitalized(picked.join(' '));
  }

  const sentence = () => words(around(12)) + (happens(0.9) ? '.' : '?');
  const prose = (sentences: number) =>
    times(around(sentences), sentence).join(' ');
  const speech = () =>
    language === 'en' ? `“${sentence()}”` : `—${sentence()}`;

  const quote: Record<QuoteKind, () => string> = {
    phrase: () => prose(1.2),
    paragraph: () => prose(4),
    dialogue: () => times(2 + below(3), speech).join('\n'),
    idea: () => prose(1.7),
    vocabulary: () => `${capitalized(rareWord())}: ${words(around(6))}`,
    verse: () => times(1 + around(3), () => words(4 + below(4))).join('\n'),
  };

  return {
    prose,
    quote: (kind: QuoteKind) => quote[kind](),
    title: () => `${words(1 + below(3))} ${rareWord()}`,
    person: () => `${pick(firstNames)} ${capitalized(rareWord())}`,
    genre: () => pick(genres),
    topic: () => (happens(0.7) ? pick(common.slice(-60)) : rareWord()),
  };
}
