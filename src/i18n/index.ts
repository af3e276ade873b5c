import { createInstance, type i18n, type TFunction } from 'i18next';
import type { Language } from '../types/model';
import type { Message } from '../utils/refusal';
import { en } from './en';
import { es } from './es';
import { pt } from './pt';

interface Texts {
  [key: string]: string | Texts;
}

const TEXTS: Record<Language, Texts> = { en, es, pt };
const instances: Partial<Record<Language, i18n>> = {};

/** CLDR makes Portuguese zero singular and gives millions a form of their own; here both read as the plural. */
function withAllPluralForms(texts: Texts): Texts {
  const complete: Texts = {};
  for (const [key, value] of Object.entries(texts)) {
    complete[key] =
      typeof value === 'string' ? value : withAllPluralForms(value);
    if (key.endsWith('_other')) {
      complete[key.replace(/other$/, 'zero')] ??= value;
      complete[key.replace(/other$/, 'many')] ??= value;
    }
  }
  return complete;
}

export function i18nFor(language: Language): i18n {
  let instance = instances[language];
  if (!instance) {
    instance = instances[language] = createInstance();
    instance.init({
      lng: language,
      resources: {
        [language]: { translation: withAllPluralForms(TEXTS[language]) },
      },
      initAsync: false,
      // Texts go to native views, never into HTML.
      interpolation: { escapeValue: false },
    });
    // The built-in one makes and keeps a formatter for each set of a text's other values.
    const numbers = new Intl.NumberFormat(language);
    instance.services.formatter?.add('number', value => numbers.format(value));
  }
  return instance;
}

export const translator = (language: Language): TFunction =>
  i18nFor(language).t;

export const translateMessage = (
  t: TFunction,
  { key, values }: Message,
): string => t(key, { ...values });
