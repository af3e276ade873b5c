import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useServices } from '../../context/ServicesContext';
import { useSetting, useSettingsStore } from '../../context/SettingsContext';
import { useTheme } from '../../context/ThemeContext';
import { useObserved } from '../../hooks/useObserved';
import { useRun } from '../../hooks/useRun';
import { Notice, Row, RowGroup, Section, SwitchRow } from '../common';

export function ReminderSettings() {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { TimePicker, permissions } = usePlatform();
  const { reminders } = useServices();
  const settings = useSettingsStore();
  const run = useRun();
  const on = useSetting('reminderOn');
  const refused = useObserved(reminders.permissionRefused);
  const timePicker = (
    <TimePicker
      value={useSetting('reminderTime')}
      language={useSetting('language')}
      dark={dark}
      accessibilityLabel={t('settings.reminderTime')}
      onChange={reminderTime => run(() => settings.update({ reminderTime }))}
    />
  );
  return (
    <Section title={t('settings.sections.morning')}>
      <RowGroup>
        <SwitchRow
          icon="bell-outline"
          tone="caution"
          title={t('settings.reminder')}
          on={on}
          onChange={wanted => run(() => reminders.setEnabled(wanted))}
        />
        {on && (
          <Row
            icon="clock-outline"
            tone="caution"
            title={t('settings.time')}
            trailing={timePicker}
          />
        )}
      </RowGroup>
      {refused && (
        <Notice
          icon="bell-off-outline"
          tone="caution"
          text={t('settings.reminderRefused')}
          action={{
            label: t('common.openSettings'),
            onPress: () => permissions.openSettings('notifications'),
          }}
        />
      )}
    </Section>
  );
}
