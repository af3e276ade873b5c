import type { Language } from '../types/model';

type Compare = (a: string, b: string) => number;

const comparers: Partial<Record<Language, Compare>> = {};

/** Alphabetical order in a language. Collators are slow to make on Hermes, so each is kept. */
export function alphabetical(language: Language): Compare {
  return (comparers[language] ??= new Intl.Collator(language, {
    numeric: true,
  }).compare);
}
