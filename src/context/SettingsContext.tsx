import {
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18nFor } from '../i18n';
import { openSettings, type SettingsStore } from '../services/settings';
import type { Settings } from '../types/settings';
import { usePlatform } from './PlatformContext';
import { createRequiredContext } from './requiredContext';

const [SettingsContext, useSettingsStore] =
  createRequiredContext<SettingsStore>('SettingsProvider');

export { useSettingsStore };

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  const settings = useSettingsStore();
  return useSyncExternalStore(settings.subscribe, () => settings.get()[name]);
}

export function SettingsProvider({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const [settings, setSettings] = useState<SettingsStore>();
  useEffect(() => {
    openSettings(platform).then(setSettings);
  }, [platform]);
  return (
    settings && (
      <SettingsContext value={settings}>
        <Translated>{children}</Translated>
      </SettingsContext>
    )
  );
}

function Translated({ children }: PropsWithChildren) {
  const language = useSetting('language');
  return <I18nextProvider i18n={i18nFor(language)}>{children}</I18nextProvider>;
}
