export const settings = {
  time: 'Time',
  sections: {
    appearance: 'Appearance',
    morning: 'Each morning',
    notebook: 'Notebook',
    data: 'Your data',
  },
  theme: 'Theme',
  themes: {
    dark: 'Dark',
    light: 'Light',
    system: 'System',
  },
  language: 'Language',
  reminder: 'Daily reminder',
  reminderTime: 'Reminder time',
  reminderRefused:
    'Notifications are turned off for Frasario, so the reminder stays off.',
  about: {
    title: 'About',
    version: 'Version {{version}}',
    tagline:
      'A private notebook for quotes from books. No account, no tracking, no ads.',
    leaves: 'What leaves your phone, and when',
    covers: {
      title: 'Cover searches',
      text: 'A book’s title goes to Open Library as you type it, or when you ask for its cover.',
    },
    links: {
      title: 'Links that you publish',
      text: 'Only what a link shows goes to the share server, and it is erased there when you delete the link.',
    },
    rest: {
      title: 'Nothing else',
      text: 'Dictation and reminders work on the phone. Images, exports and backups go only where you send them. The notebook is left out of cloud backups, so export one of your own now and then.',
    },
    credits: 'Credits',
    openLibrary:
      'Covers and synopses come from Open Library, a project of the Internet Archive.',
    fonts:
      'Set in Literata and Inter, by their project authors, under the SIL Open Font License 1.1. The icons are Material Design Icons by Pictogrammers, under the Apache License 2.0.',
  },
};
