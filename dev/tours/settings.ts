import { starting, type Tour } from './tour';

export const settingsTours: Record<string, Tour> = {
  settings: {
    notebook: 'sample',
    async walk({ t, tap, page, control, stop }) {
      await tap(t('common.tabs.settings'));
      await stop('settings');
      await tap(starting(t('settings.theme')));
      await stop('theme');
      await tap(t('common.close'), starting(t('settings.language')));
      await stop('language');
      await tap(t('common.close'), t('settings.reminder'));
      await page
        .getByLabel(t('settings.reminderTime'))
        .scrollIntoViewIfNeeded();
      await stop('reminder');
      await page.evaluate(() =>
        device.setPermission('notifications', 'refused'),
      );
      await control(t('common.openSettings')).scrollIntoViewIfNeeded();
      await stop('reminder-refused');
      await tap(t('settings.about.title'));
      await stop('about');
    },
  },

  damage: {
    notebook: 'sample',
    async walk({ t, tap, page, see, stop }) {
      await page.evaluate(() => device.damageFiles());
      await see(t('common.notOpened'));
      await stop('not-opened');
      await tap(t('storage.salvage.action'));
      await stop('salvage');
      await tap(t('storage.salvage.action'));
      await see(t('common.recovered'));
      await stop('recovered');
    },
  },
};
