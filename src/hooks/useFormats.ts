import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import { useSetting } from '../context/SettingsContext';
import type { Day, Instant, Language } from '../types/model';

const LOCALES = { en: enUS, es, pt: ptBR };

function createFormats(language: Language) {
  const locale = LOCALES[language];
  const numbers = new Intl.NumberFormat(language);
  return {
    locale,
    /** The pattern is date-fns's. */
    date: (when: Date | Instant | Day, pattern = 'PP') =>
      format(typeof when === 'string' ? parseISO(when) : when, pattern, {
        locale,
      }),
    number: (value: number) => numbers.format(value),
  };
}

const formats: Partial<Record<Language, ReturnType<typeof createFormats>>> = {};

/** Dates and numbers as the interface language writes them. */
export function useFormats() {
  const language = useSetting('language');
  return (formats[language] ??= createFormats(language));
}
