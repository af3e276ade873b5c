import type { CharacterRole, Language, QuoteKind } from './vocabulary';

interface Names {
  kinds: Record<QuoteKind, string>;
  roles: Record<CharacterRole, string>;
}

/** The app and the shared page call each kind and role by the same name. */
export const NAMES: Record<Language, Names> = {
  en: {
    kinds: {
      phrase: 'Phrase',
      paragraph: 'Paragraph',
      dialogue: 'Dialogue',
      idea: 'Idea',
      vocabulary: 'Vocabulary',
      verse: 'Verse',
    },
    roles: {
      protagonist: 'Protagonist',
      antagonist: 'Antagonist',
      secondary: 'Secondary',
      mentioned: 'Mentioned',
      other: 'Other',
    },
  },
  es: {
    kinds: {
      phrase: 'Frase',
      paragraph: 'Párrafo',
      dialogue: 'Diálogo',
      idea: 'Idea',
      vocabulary: 'Vocabulario',
      verse: 'Verso',
    },
    roles: {
      protagonist: 'Protagonista',
      antagonist: 'Antagonista',
      secondary: 'Secundario',
      mentioned: 'Mencionado',
      other: 'Otro',
    },
  },
  pt: {
    kinds: {
      phrase: 'Frase',
      paragraph: 'Parágrafo',
      dialogue: 'Diálogo',
      idea: 'Ideia',
      vocabulary: 'Vocabulário',
      verse: 'Verso',
    },
    roles: {
      protagonist: 'Protagonista',
      antagonist: 'Antagonista',
      secondary: 'Secundário',
      mentioned: 'Mencionado',
      other: 'Outro',
    },
  },
};

/** Only such a page is shown after "p."; one typed as "p. 12" or "ch. 3" is shown as it is. */
export const isBarePage = (page: string) =>
  /^(\d[\d\s,–-]*|[ivxlc]+)$/i.test(page);
