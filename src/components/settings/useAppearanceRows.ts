import { useTranslation } from 'react-i18next';
import { useSetting, useSettingsStore } from '../../context/SettingsContext';
import { usePrompts } from '../../hooks/usePrompts';
import { useRun } from '../../hooks/useRun';
import { LANGUAGES } from '../../types/model';
import { THEME_CHOICES, type Settings } from '../../types/settings';
import type { Option, RowProps } from '../common';

/** Each in its own language, so that a reader can always find theirs. */
const LANGUAGE_NAMES = { es: 'Español', en: 'English', pt: 'Português' };
const THEME_ICONS = {
  dark: 'weather-night',
  light: 'white-balance-sunny',
  system: 'cellphone',
} as const;

export function useAppearanceRows(): RowProps[] {
  const { t } = useTranslation();
  const { choose } = usePrompts();
  const run = useRun();
  const settings = useSettingsStore();
  const current = {
    theme: useSetting('theme'),
    language: useSetting('language'),
  };

  function choiceRow(
    name: 'theme' | 'language',
    options: Option<Settings[typeof name]>[],
  ) {
    const title = t(`settings.${name}`);
    return {
      title,
      subtitle: options.find(option => option.value === current[name])?.title,
      async onPress() {
        const value = await choose(title, options, current[name]);
        if (value) {
          run(() => settings.update({ [name]: value }));
        }
      },
    };
  }

  const themes = THEME_CHOICES.map(value => ({
    value,
    title: t(`settings.themes.${value}`),
    icon: THEME_ICONS[value],
  }));
  const languages = LANGUAGES.map(value => ({
    value,
    title: LANGUAGE_NAMES[value],
  }));
  return [
    {
      icon: 'theme-light-dark',
      tone: 'vocabulary',
      ...choiceRow('theme', themes),
    },
    { icon: 'translate', tone: 'phrase', ...choiceRow('language', languages) },
  ];
}
