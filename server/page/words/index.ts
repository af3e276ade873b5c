import { createInstance } from 'i18next';
import type {
  CharacterRole,
  Language,
  QuoteKind,
} from '../../../contract/vocabulary';
import { en, type NoticeName } from './en';
import { es } from './es';
import { pt } from './pt';

type Word =
  | keyof typeof en
  | 'books'
  | 'quotes'
  | `kinds.${QuoteKind}`
  | `roles.${CharacterRole}`
  | `notices.${NoticeName}.${'title' | 'advice'}`;

export type Translate = (word: Word, values?: Record<string, number>) => string;

const i18n = createInstance();
i18n.init({
  initAsync: false,
  resources: {
    en: { translation: en },
    es: { translation: es },
    pt: { translation: pt },
  },
});

// i18next's own key types are global, and belong to the app.
export const translatorFor = (language: Language) =>
  i18n.getFixedT(language) as unknown as Translate;
