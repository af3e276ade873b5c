import type { PropsWithChildren } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../constants/theme';
import { createRequiredContext } from './requiredContext';
import { useSetting } from './SettingsContext';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeProvider');

export { useTheme };

export function ThemeProvider({ children }: PropsWithChildren) {
  const choice = useSetting('theme');
  const system = useColorScheme();
  const theme =
    (choice === 'system' ? system : choice) === 'light'
      ? LIGHT_THEME
      : DARK_THEME;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

/** Makes a hook for a style sheet that is built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const sheets = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    if (!sheets.has(theme)) {
      sheets.set(theme, StyleSheet.create(build(theme)));
    }
    return sheets.get(theme)!;
  };
}
